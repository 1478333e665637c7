import type { AudioAdapters } from '@/ports/audio';

import { nativeAudioPlayer } from './native-audio-player';
import { nativeAudioRecorder } from './native-audio-recorder';
import { nativeRecordingFiles } from './native-recording-files';

export function createNativeAudioAdapters(): AudioAdapters {
  return { recorder: nativeAudioRecorder, player: nativeAudioPlayer, files: nativeRecordingFiles };
}
