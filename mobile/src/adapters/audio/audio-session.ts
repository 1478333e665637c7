import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';

/** iOS refuses both recording and ducking unless `playsInSilentMode` is set. */
const COMMON_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsBackgroundRecording: false,
};

const AUDIO_MODES = {
  recording: { ...COMMON_MODE, allowsRecording: true, interruptionMode: 'doNotMix' },
  playback: { ...COMMON_MODE, allowsRecording: false, interruptionMode: 'duckOthers' },
} satisfies Record<string, Partial<AudioMode>>;

/** Holds the audio session during `operation`, then releases it so that other apps resume. */
export async function runInAudioSession<Result>(
  modeName: keyof typeof AUDIO_MODES,
  operation: () => Promise<Result>,
): Promise<Result> {
  await setAudioModeAsync(AUDIO_MODES[modeName]);
  await setIsAudioActiveAsync(true);
  try {
    return await operation();
  } finally {
    // iOS reports "busy" while output is still draining, and deactivates the session regardless.
    await setIsAudioActiveAsync(false).catch(() => undefined);
  }
}
