import { randomUUID } from 'node:crypto';

import { buildPermissionStatuses, type DeviceState } from '@fivetill/dev/fakes/device-state';
import { createFakeDevice, type FakeDevice } from '@fivetill/dev/fakes/fake-device';
import { openInMemoryDatabase } from '@fivetill/dev/fakes/in-memory-database';
import { Platform } from 'react-native';

import type { SessionDraft } from '@/domain/session';
import type { SpotDraft } from '@/domain/spot';
import { connectServices } from '@/services/connect-services';
import { createServices, type Services } from '@/services/create-services';

import { buildSpotDraft, buildTerms } from './builders';
import { formatTime, parseTime } from './time';

/** A phone with an empty database and every permission, whose clock stands at 10:00. */
export function createTestDevice(state: Partial<DeviceState> = {}) {
  const device = createFakeDevice({
    getBaseTime: () => parseTime('10:00'),
    generateId: randomUUID,
    database: openInMemoryDatabase(),
    logger: { logError: jest.fn() },
  });
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  device.state.setState({ platform, permissions: buildPermissionStatuses('granted'), ...state });
  return device;
}

/** Launches the app without a React tree. Launching on the same device again is a restart. */
export async function launchServices(device: FakeDevice = createTestDevice()) {
  device.network.removeAllListeners();
  const services = createServices(device);
  await connectServices(device, services);
  return { device, services };
}

/** Starts a session that arrived at 10:00 and costs 2.00 an hour. */
export function startTestSession(services: Services, overrides: Partial<SessionDraft> = {}) {
  const draft = { terms: buildTerms(), arrivalAt: parseTime('10:00'), ...overrides };
  return services.sessions.startSession(draft);
}

/** Saves "Office garage" with `overrides` and starts a session there. */
export async function startSessionAtSpot(services: Services, overrides: Partial<SpotDraft> = {}) {
  const spot = await services.spots.createSpot(buildSpotDraft(overrides));
  return startTestSession(services, { spot, terms: spot });
}

export async function launchWithSession(overrides: Partial<SessionDraft> = {}) {
  const { device, services } = await launchServices();
  const session = await startTestSession(services, overrides);
  await flushPromises();
  return { device, services, session };
}

/** Moves the clock to `time` with the app in the background, so that no app code runs. */
export function advanceInBackground(device: FakeDevice, time: string) {
  device.lifecycle.enterBackground();
  device.clock.setNow(parseTime(time));
}

export async function openAppAt(device: FakeDevice, time: string) {
  advanceInBackground(device, time);
  await device.lifecycle.enterForeground();
}

export function listPendingTimes(device: FakeDevice) {
  return device.notifications.listPending().map(({ at }) => formatTime(at));
}

export function listDeliveredTimes(device: FakeDevice) {
  return device.notifications.delivered.map(({ at }) => formatTime(at));
}

/** Waits for work that the app started without awaiting. The fakes use no timers. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
