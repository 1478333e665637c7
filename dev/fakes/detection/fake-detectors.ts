import type { Clock } from '@/ports/clock';
import type { Detectors } from '@/ports/detection';

import { FakeBluetoothDetector } from './fake-bluetooth-detector';
import { FakeGeofenceDetector } from './fake-geofence-detector';
import { FakeMotionDetector } from './fake-motion-detector';
import type { DeviceStore } from '../device-state';

export type FakeDetectors = Detectors & {
  geofence: FakeGeofenceDetector;
  bluetooth: FakeBluetoothDetector;
  motion: FakeMotionDetector;
};

export function createFakeDetectors(state: DeviceStore, clock: Clock): FakeDetectors {
  return {
    geofence: new FakeGeofenceDetector(state, clock),
    bluetooth: new FakeBluetoothDetector(clock),
    motion: new FakeMotionDetector(clock),
  };
}
