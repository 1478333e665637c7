import type { Clock } from '@/ports/clock';
import type { TipAdapters } from '@/ports/tips';

import { FakeKeyValueStorage } from './fake-key-value-storage';
import { FakeTipsServer } from './fake-tips-server';
import { injectKeyValueFaults, injectNetworkFaults } from './inject-faults';
import type { DeviceStore } from '../device-state';

export type FakeTipAdapters = TipAdapters & { server: FakeTipsServer; deviceState: DeviceStore };

export function createFakeTipAdapters(state: DeviceStore, clock: Clock): FakeTipAdapters {
  const server = new FakeTipsServer(clock);
  return {
    server,
    deviceState: state,
    httpClient: injectNetworkFaults(server, state),
    storage: injectKeyValueFaults(new FakeKeyValueStorage(), state),
    secureStorage: new FakeKeyValueStorage(),
  };
}
