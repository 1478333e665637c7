import { AudioModule, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { createNativeAudioAdapters } from '@/adapters/audio/create-native-audio-adapters';

jest.mock('expo-speech', () => ({}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4' },
    },
  },
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));

const DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });
const FILE_URI = `${DIRECTORY_NAME}/recording-1.m4a`;
const { recorder, files } = createNativeAudioAdapters();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRecording() {
  const status = { canRecord: true, isRecording: true, durationMillis: 2500, metering: -15 };
  const nativeRecorder = {
    uri: new File(Paths.document, FILE_URI).uri,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: () => status,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = recorder.recordFile({
    maxDurationMs: 10_000,
    signal: controller.signal,
    onProgress,
  });
  await jest.advanceTimersByTimeAsync(0);
  const emitStatus = nativeRecorder.addListener.mock.lastCall[1];
  return { nativeRecorder, status, controller, onProgress, result, emitStatus };
}

it('records in the platform’s format into the document directory, with metering', async () => {
  await startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    directory: 'document',
    isMeteringEnabled: true,
    outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
  });
});

it('sets the audio mode that iOS requires for recording', async () => {
  await startRecording();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

it('passes the limit in seconds', async () => {
  const { nativeRecorder } = await startRecording();

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 10 });
});

it.each([
  [0, 1],
  [-15, 0.75],
  [-160, 0],
  [undefined, 0],
])('reports %s dBFS as level %s', async (metering, level) => {
  const { status, onProgress } = await startRecording();
  status.metering = metering;

  jest.advanceTimersByTime(100);

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 2500, level });
});

it('stops on abort and returns a relative fileUri', async () => {
  const { nativeRecorder, controller, result } = await startRecording();

  controller.abort();

  expect(await result).toEqual({ fileUri: FILE_URI, durationMs: 2500, wasInterrupted: false });
  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
});

it('returns the limit as the duration when the recorder stops itself', async () => {
  const { status, emitStatus, result } = await startRecording();
  Object.assign(status, { canRecord: false, isRecording: false, durationMillis: 0 });

  emitStatus({ isFinished: true });

  expect(await result).toMatchObject({ durationMs: 10_000, wasInterrupted: false });
});

it('reports a pause by the system as an interruption', async () => {
  const { status, result } = await startRecording();

  status.isRecording = false;
  jest.advanceTimersByTime(100);

  expect(await result).toMatchObject({ wasInterrupted: true });
});

it('reports a move to the background as an interruption', async () => {
  const { result } = await startRecording();

  AppState.addEventListener.mock.lastCall[1]('background');

  expect(await result).toMatchObject({ wasInterrupted: true });
});

it('releases the recorder and the audio session after an error', async () => {
  const { nativeRecorder, emitStatus, result } = await startRecording();

  emitStatus({ isFinished: true, hasError: true, error: 'Disk full' });

  await expect(result).rejects.toThrow('Recording failed: Disk full');
  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

it('keeps the recording if releasing the audio session fails', async () => {
  const { controller, result } = await startRecording();
  setIsAudioActiveAsync.mockRejectedValueOnce(new Error('The session is busy'));

  controller.abort();

  expect(await result).toMatchObject({ fileUri: FILE_URI });
});

it('lists no files before the first recording', () => {
  expect(files.listFiles()).toEqual([]);
});

describe('with a recorded file', () => {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  beforeEach(() => {
    directory.create();
    new File(Paths.document, FILE_URI).create();
  });
  afterEach(() => directory.delete());

  it('lists it by its relative fileUri', () => {
    expect(files.listFiles()).toEqual([FILE_URI]);
  });

  it('deletes it by its relative fileUri', () => {
    expect(files.hasFile(FILE_URI)).toBe(true);

    files.deleteFile(FILE_URI);

    expect(files.hasFile(FILE_URI)).toBe(false);
  });
});
