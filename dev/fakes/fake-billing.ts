import type { DeviceStore } from './device-state';

export class FakeBilling {
  constructor(private readonly state: DeviceStore) {}
}
