import type { Clock } from '@/ports/clock';

import type { DeviceStore } from '../device-state';

export type FakeTipAdapters = object;

export function createFakeTipAdapters(_state: DeviceStore, _clock: Clock): FakeTipAdapters {
  return {};
}
