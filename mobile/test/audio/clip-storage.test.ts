import { buildSpeechContent } from '@/domain/audio-clip';

import { recordDraft, saveRecording, startRecording } from './recording-helpers';
import { launchServices } from '../support/test-device';

let app;
let audio;
let files;

beforeEach(async () => {
  app = await launchServices();
  audio = app.services.audio;
  files = app.device.audio.files;
});

it('keeps a saved recording across a restart', async () => {
  const fileUri = await saveRecording(app);

  const { services } = await launchServices(app.device);

  expect(await services.audio.listClips()).toMatchObject([
    { purpose: 'pay_alert', type: 'recording', fileUri, durationMs: 3000, isFileMissing: false },
  ]);
});

it('ends a recording at 10 seconds', async () => {
  const { result } = await startRecording(app, 12_000);

  expect(await result).toMatchObject({ draft: { durationMs: 10_000 } });
});

it('refuses a recording of less than half a second and deletes its file', async () => {
  const { result } = await startRecording(app, 400);

  audio.stopRecording();

  expect(await result).toEqual({ error: 'too_short' });
  expect(files.listFiles()).toEqual([]);
});

it('accepts 120 code points of text', async () => {
  await audio.saveClip('pay_alert', buildSpeechContent('🚗'.repeat(120)));

  expect(await audio.listClips()).toMatchObject([{ ttsText: '🚗'.repeat(120) }]);
});

it.each([
  ['blank text', '  ', 0],
  ['121 characters', 'a'.repeat(121), 121],
])('refuses %s', async (_name, text, length) => {
  await expect(audio.saveClip('pay_alert', buildSpeechContent(text))).rejects.toThrow(
    `ttsText length must be an integer from 1 to 120, received ${length}`,
  );
});

it('keeps the file of an active recording on a wake', async () => {
  await startRecording(app);

  await audio.handleWake();

  expect(files.listFiles()).toHaveLength(1);
});

it('keeps an unsaved draft on a wake', async () => {
  const draft = await recordDraft(app);

  await audio.handleWake();

  expect(files.listFiles()).toEqual([draft.fileUri]);
});

it('keeps the file if the draft is discarded while it is being saved', async () => {
  const draft = await recordDraft(app);

  await Promise.all([audio.handleWake(), audio.saveClip('pay_alert', draft), audio.discardDraft()]);

  expect(files.listFiles()).toEqual([draft.fileUri]);
});

describe('with a saved recording', () => {
  let oldFileUri;

  beforeEach(async () => {
    oldFileUri = await saveRecording(app);
  });

  async function expectOnlyOldClip() {
    expect(await audio.listClips()).toMatchObject([{ fileUri: oldFileUri }]);
    expect(files.listFiles()).toEqual([oldFileUri]);
  }

  it('replacing it with a recording deletes its file', async () => {
    const newFileUri = await saveRecording(app);

    expect(files.listFiles()).toEqual([newFileUri]);
  });

  it('replacing it with text deletes its file', async () => {
    await audio.saveClip('pay_alert', buildSpeechContent('Pay now'));

    expect(files.listFiles()).toEqual([]);
  });

  it('saving the other purpose keeps its file', async () => {
    await audio.saveClip('park_prompt', buildSpeechContent('Parked?'));

    expect(files.listFiles()).toEqual([oldFileUri]);
  });

  it.each([
    ['deleting it', () => audio.deleteClip('pay_alert')],
    ['erasing all data', () => app.services.erasure.eraseAllData()],
  ])('%s removes the clip and its file', async (_name, removeClip) => {
    await removeClip();

    expect(await audio.listClips()).toEqual([]);
    expect(files.listFiles()).toEqual([]);
  });

  it('a file that could not be deleted is deleted on the next wake', async () => {
    jest.spyOn(files, 'deleteFile').mockImplementationOnce(() => {
      throw new Error('The file is locked');
    });
    await audio.deleteClip('pay_alert');

    await audio.handleWake();

    expect(files.listFiles()).toEqual([]);
  });

  it('a failed save keeps both the old file and the draft', async () => {
    const draft = await recordDraft(app);
    app.device.state.setState({ isStorageFailing: true });

    await expect(audio.saveClip('pay_alert', draft)).rejects.toThrow('storage failure');

    expect(files.listFiles()).toEqual([oldFileUri, draft.fileUri]);
  });

  it.each([
    ['a call', () => app.device.audio.recorder.interruptRecording()],
    ['closing the recorder', () => audio.discardDraft()],
    ['an alert', () => audio.playClipForNotification('pre_charge')],
  ])('%s during a new recording leaves only the old clip', async (_name, interruptRecording) => {
    const { result } = await startRecording(app);

    await interruptRecording();

    expect(await result).toEqual({ error: 'interrupted' });
    await expectOnlyOldClip();
  });

  it('a failed recording leaves only the old clip', async () => {
    app.device.audio.recorder.isFailing = true;

    await expect(audio.recordDraft(jest.fn())).rejects.toThrow('recording failure');

    await expectOnlyOldClip();
  });

  it('a restart during a new recording leaves only the old clip', async () => {
    await startRecording(app);

    await launchServices(app.device);

    await expectOnlyOldClip();
  });
});
