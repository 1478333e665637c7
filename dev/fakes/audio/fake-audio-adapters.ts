import type { Signal } from '@/lib/signal';
import type { Clock } from '@/ports/clock';

export type FakeAudioAdapters = object;

export function createFakeAudioAdapters(
  _clock: Clock,
  _systemEvents: Signal<string>,
): FakeAudioAdapters {
  return {};
}
