import { buildSpeechContent } from '@/domain/audio-clip';
import { ALERT_START_TIMEOUT_MS } from '@/services/audio/clip-player';

import { saveRecording, startRecording } from './recording-helpers';
import { buildSpotDraft } from '../support/builders';
import { flushPromises, launchWithSession } from '../support/test-device';
import { parseTime } from '../support/time';

let app;
let device;
let audio;

beforeEach(async () => {
  // The start timeout must not depend on the speed of the machine.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  app = await launchWithSession();
  device = app.device;
  audio = app.services.audio;
});

afterEach(() => jest.useRealTimers());

async function deliverPayAlert() {
  device.clock.setNow(parseTime('10:55'));
  await flushPromises();
}

function expectOnlyNotificationSound() {
  expect(device.notifications.deliveredWithSound).toHaveLength(1);
  expect(device.audio.player.currentSource).toBeNull();
}

it('plays the clip instead of the notification sound in the foreground', async () => {
  const fileUri = await saveRecording(app);

  await deliverPayAlert();

  expect(device.audio.player.currentSource).toBe(fileUri);
  expect(device.notifications.deliveredWithSound).toEqual([]);
});

it.each([
  ['park_prompt', 'Parked?'],
  ['pre_charge', 'Pay now'],
  ['plan_leave', 'Pay now'],
  ['time_limit', 'Pay now'],
  ['auto_end', null],
])('for a %s notification plays %s', async (kind, expectedText) => {
  await audio.saveClip('park_prompt', buildSpeechContent('Parked?'));
  await audio.saveClip('pay_alert', buildSpeechContent('Pay now'));

  await audio.playClipForNotification(kind);

  expect(device.audio.player.currentSource).toBe(expectedText);
});

it.each([
  ['the clip was deleted', () => audio.deleteClip('pay_alert')],
  ['the app is in the background', () => device.lifecycle.enterBackground()],
  ['the file is missing', (fileUri) => device.audio.files.deleteFile(fileUri)],
  ['the player fails', () => (device.audio.player.behavior = 'fail')],
  ['the media volume is zero', () => (device.audio.player.isVolumeZero = true)],
  ['the database fails', () => device.state.setState({ isStorageFailing: true })],
])('uses the notification sound if %s', async (_name, arrangeCondition) => {
  await arrangeCondition(await saveRecording(app));

  await deliverPayAlert();

  expectOnlyNotificationSound();
});

it('uses the notification sound and aborts a clip that does not start in time', async () => {
  await saveRecording(app);
  device.audio.player.behavior = 'stall';
  const playFile = jest.spyOn(device.audio.player, 'playFile');
  await deliverPayAlert();

  await jest.advanceTimersByTimeAsync(ALERT_START_TIMEOUT_MS);

  expectOnlyNotificationSound();
  expect(playFile.mock.lastCall[1].signal.aborted).toBe(true);
});

it('plays the park prompt when parking is detected', async () => {
  await app.services.sessions.endSession(app.session.id);
  await app.services.spots.createSpot(buildSpotDraft({ wifiSsid: 'B2' }));
  await audio.saveClip('park_prompt', buildSpeechContent('Parked?'));
  device.clock.setNow(parseTime('12:00'));
  device.state.setState({ wifi: { status: 'connected', ssid: 'B2' } });
  await flushPromises();

  device.clock.setNow(parseTime('12:03'));

  await flushPromises();
  expect(device.audio.player.currentSource).toBe('Parked?');
});

it('releases the microphone for the notification sound', async () => {
  await startRecording(app);

  const hasStarted = await audio.playClipForNotification('pre_charge');

  expect(hasStarted).toBe(false);
  expect(device.audio.recorder.isRecording).toBe(false);
});

it('ends a preview for an alert', async () => {
  const fileUri = await saveRecording(app);
  const preview = audio.player.playPreview(buildSpeechContent('A preview'));
  await flushPromises();

  await audio.playClipForNotification('pre_charge');

  await preview;
  expect(device.audio.player.currentSource).toBe(fileUri);
});

it('does not stop an alert when a preview is closed', async () => {
  const fileUri = await saveRecording(app);
  await deliverPayAlert();

  audio.player.stopPreview();

  await flushPromises();
  expect(device.audio.player.currentSource).toBe(fileUri);
});
