import {
  AudioModule,
  RecordingPresets,
  type AudioRecorder as ExpoAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import { clampToRange } from '@/domain/range';
import { SECOND_MS } from '@/domain/time';
import type { AudioRecorder, RecordedFile, RecordingRequest } from '@/ports/audio';

import { runInAudioSession } from './audio-session';
import { convertToRelativeUri } from './native-recording-files';
import { waitForEnd, type EndReason } from './wait-for-end';

const POLL_INTERVAL_MS = 100;
/** The input power, in dBFS, that counts as level 0. */
const SILENCE_DB = -60;

export const nativeAudioRecorder: AudioRecorder = {
  recordFile: (request) =>
    runInAudioSession('recording', async () => {
      const recorder = new AudioModule.AudioRecorder(buildRecordingOptions());
      try {
        return await captureFile(recorder, request);
      } finally {
        recorder.release();
      }
    }),
};

/** The native constructor reads the platform's options from the top level. */
function buildRecordingOptions(): RecordingOptions {
  const preset = RecordingPresets.HIGH_QUALITY;
  return {
    ...preset,
    ...(Platform.OS === 'ios' ? preset.ios : preset.android),
    numberOfChannels: 1,
    directory: 'document',
    isMeteringEnabled: true,
  };
}

async function captureFile(
  recorder: ExpoAudioRecorder,
  request: RecordingRequest,
): Promise<RecordedFile> {
  await recorder.prepareToRecordAsync();
  if (!recorder.uri) throw new Error('The prepared recorder has no uri');
  const fileUri = convertToRelativeUri(recorder.uri);

  const endReason = await recordUntilEnd(recorder, request);
  // A recorder that has stopped itself at the limit reports a duration of 0.
  const { canRecord: isBelowLimit, durationMillis } = recorder.getStatus();
  if (isBelowLimit) await recorder.stop();
  const { maxDurationMs } = request;
  const durationMs = isBelowLimit ? Math.min(durationMillis, maxDurationMs) : maxDurationMs;
  return { fileUri, durationMs, wasInterrupted: endReason === 'interrupted' };
}

function recordUntilEnd(
  recorder: ExpoAudioRecorder,
  { maxDurationMs, signal, onProgress }: RecordingRequest,
): Promise<EndReason> {
  return waitForEnd(signal, ({ onEnd, onError }) => {
    recorder.record({ forDuration: maxDurationMs / SECOND_MS });
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError) onError(new Error(`Recording failed: ${status.error}`));
      else if (status.mediaServicesDidReset) onEnd('interrupted');
      else if (status.isFinished) onEnd('completed');
    });
    const timer = setInterval(() => {
      const { canRecord, isRecording, durationMillis, metering } = recorder.getStatus();
      if (isRecording) {
        onProgress({ durationMs: durationMillis, level: convertToLevel(metering) });
      } else if (canRecord) {
        // A call pauses the recorder without an event.
        onEnd('interrupted');
      }
    }, POLL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  });
}

function convertToLevel(powerDb: number = SILENCE_DB): number {
  return clampToRange(1 - powerDb / SILENCE_DB, { min: 0, max: 1 });
}
