import { Signal } from '@/lib/signal';
import type { Adapters } from '@/ports/adapters';
import type { Database } from '@/ports/database';
import type { Logger } from '@/ports/logger';

import { createFakeAudioAdapters, type FakeAudioAdapters } from './audio/fake-audio-adapters';
import { createFakeDetectors, type FakeDetectors } from './detection/fake-detectors';
import { createDeviceStore, type DeviceStore } from './device-state';
import { FakeAppLauncher } from './fake-app-launcher';
import { FakeBilling } from './fake-billing';
import { FakeClock } from './fake-clock';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeNetwork } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakePermissions } from './fake-permissions';
import { injectStorageFaults } from './faulty-database';
import { createFakeTipAdapters, type FakeTipAdapters } from './tips/fake-tip-adapters';

export type FakeDeviceOptions = {
  getBaseTime: () => number;
  generateId: () => string;
  database: Promise<Database>;
  logger: Logger;
};

/** A simulated phone. It outlives the app, so building the services on it again is a restart. */
export type FakeDevice = Adapters & {
  state: DeviceStore;
  /** Describes what the OS would show outside the app, such as another app opening. */
  systemEvents: Signal<string>;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  notifications: FakeNotifications;
  network: FakeNetwork;
  appLauncher: FakeAppLauncher;
  fileSharing: FakeFileSharing;
  detectors: FakeDetectors;
  tips: FakeTipAdapters;
  audio: FakeAudioAdapters;
  billing: FakeBilling;
};

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const state = createDeviceStore();
  const systemEvents = new Signal<string>();
  const clock = new FakeClock(state, options.getBaseTime);
  const notifications = new FakeNotifications(state, clock);

  return {
    state,
    systemEvents,
    clock,
    notifications,
    get platform() {
      return state.getState().platform;
    },
    lifecycle: new FakeLifecycle(state),
    logger: options.logger,
    generateId: options.generateId,
    getLocale: () => state.getState().locale,
    openDatabase: async () => injectStorageFaults(await options.database, state),
    permissions: new FakePermissions(state, systemEvents),
    alertScheduler: notifications,
    notificationEvents: notifications,
    location: {
      async getPosition() {
        const { permissions, position } = state.getState();
        return permissions.location === 'granted' ? position : null;
      },
    },
    network: new FakeNetwork(state),
    appLauncher: new FakeAppLauncher(state, systemEvents),
    fileSharing: new FakeFileSharing(state, systemEvents),
    detectors: createFakeDetectors(state, clock),
    tips: createFakeTipAdapters(state, clock),
    audio: createFakeAudioAdapters(clock, systemEvents),
    billing: new FakeBilling(state),
  };
}
