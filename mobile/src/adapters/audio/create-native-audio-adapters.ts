import type { AudioAdapters } from '@/ports/audio';

export function createNativeAudioAdapters(): AudioAdapters {
  return {};
}
