import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Logger } from '@/ports/logger';
import type { Services } from '@/services/create-services';
import { createApp } from '@/start-app';

import { createFakeDevice, type FakeDevice } from './fakes/fake-device';
import { createFakeUi, type FakeUi } from './fakes/ui/fake-ui';
import { createDevTipAdapters } from './tips-client/create-dev-tip-adapters';

const DEVICE_STATE_KEY = 'simulator.deviceState';

/** One running instance of the app on a simulated phone. */
export type Runtime = {
  id: string;
  device: FakeDevice;
  ui: FakeUi;
  services: Services;
  App: ComponentType;
};

export const runtimeStore = createStore<Runtime | null>(() => null);

/** Warnings, because an error would cover the app with the development overlay. */
export const consoleLogger: Logger = { logError: (message, error) => console.warn(message, error) };

/** Starts the app with the database and the simulator settings of the previous run. */
export async function launchSavedRuntime(): Promise<void> {
  const device = createFakeDevice({
    getBaseTime: Date.now,
    generateId: randomUUID,
    database: openDatabaseAsync('fivetill-dev.db'),
    logger: consoleLogger,
  });
  device.tips = createDevTipAdapters(device.tips);

  const savedState = await AsyncStorage.getItem(DEVICE_STATE_KEY);
  if (savedState) device.state.setState({ ...JSON.parse(savedState), isInForeground: true });
  device.state.subscribe((state) => AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

  launchRuntime(device, createFakeUi());
}

export function launchRuntime(device: FakeDevice, ui: FakeUi): Runtime {
  const runtime = { id: randomUUID(), device, ui, ...createApp(device, ui) };
  runtimeStore.setState(runtime, true);
  return runtime;
}
