import { requireNativeModule } from 'expo';
import { createAudioPlayer, type AudioPlayer as ExpoAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioPlayer, PlaybackRequest } from '@/ports/audio';

import { runInAudioSession } from './audio-session';
import { resolveFile } from './native-recording-files';
import { waitForEnd } from './wait-for-end';

const STATUS_INTERVAL_MS = 100;

/** Implemented in modules/media-volume. */
type MediaVolumeModule = { isAudible(): boolean };

export const nativeAudioPlayer: AudioPlayer = {
  isAudible: () => requireNativeModule<MediaVolumeModule>('MediaVolume').isAudible(),

  playFile: (fileUri, request) =>
    runInAudioSession('playback', async () => {
      const source = { uri: resolveFile(fileUri).uri };
      const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
      try {
        await playUntilEnd(player, request);
      } finally {
        player.release();
      }
    }),

  speakText: (text, request) => runInAudioSession('playback', () => speakUntilEnd(text, request)),
};

async function playUntilEnd(player: ExpoAudioPlayer, request: PlaybackRequest): Promise<void> {
  let hasStarted = false;
  await waitForEnd(request.signal, ({ onEnd, onError }) => {
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        onError(new Error(`Playback failed: ${status.error}`));
      } else if (status.didJustFinish) {
        onEnd('completed');
      } else if (hasStarted && !status.playing && !status.isBuffering) {
        onEnd('interrupted');
      } else if (!hasStarted && status.playing && status.isLoaded) {
        hasStarted = true;
        request.onStart?.();
      }
    });
    player.play();
    return () => subscription.remove();
  });
}

async function speakUntilEnd(text: string, { signal, onStart }: PlaybackRequest): Promise<void> {
  const endReason = await waitForEnd(signal, ({ onEnd, onError }) =>
    Speech.speak(text, {
      // Android queues text until its engine is ready, and `stop` does not empty that queue.
      onStart: () => (signal.aborted ? void Speech.stop() : onStart?.()),
      onDone: () => onEnd('completed'),
      onStopped: () => onEnd('interrupted'),
      onError,
    }),
  );
  if (endReason !== 'completed') await Speech.stop();
}
