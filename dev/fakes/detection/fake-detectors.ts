import type { Clock } from '@/ports/clock';

import type { DeviceStore } from '../device-state';

export type FakeDetectors = object;

export function createFakeDetectors(_state: DeviceStore, _clock: Clock): FakeDetectors {
  return {};
}
