import { randomUUID } from 'node:crypto';

import { encodeGeohash6 } from '@fivetill/contract';
import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';
import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';

import type { TipDraft } from '@/domain/tips/outbox';
import type { TipService } from '@/services/tips/tip-service';

import { pressControl, renderApp } from '../support/render-app';
import { createTestDevice, flushPromises, launchServices } from '../support/test-device';

export const OWN_TIP_TEXT = 'The side gate opens at six.';
export const NEARBY_TIP_TEXT = 'Free after 19:00 on weekdays.';

export function buildTipDraft(overrides: Partial<TipDraft> = {}): TipDraft {
  return { ...GARAGE_POSITION, category: 'entrance', text: OWN_TIP_TEXT, ...overrides };
}

/** Stores another driver's tip on the fake server, 110 m from the phone by default. */
export function addServerTip(device: FakeDevice, overrides: Partial<TipDraft> = {}) {
  const draft: TipDraft = {
    lat: 37.785,
    lng: -122.407,
    category: 'free_hours',
    text: NEARBY_TIP_TEXT,
    ...overrides,
  };
  return device.tips.server.addTip({ ...draft, id: randomUUID(), geohash6: encodeGeohash6(draft) });
}

export function createDeviceWithTip() {
  const device = createTestDevice();
  addServerTip(device);
  return device;
}

export async function launchOptedIn(device = createTestDevice()) {
  const { services } = await launchServices(device);
  await services.tips.optIn();
  return { device, services, tips: services.tips, server: device.tips.server };
}

/** Renders the app, opted in, on the Tips tab. */
export async function renderTipsTab(device = createDeviceWithTip()) {
  const app = await renderApp({ device, prepare: ({ tips }) => tips.optIn() });
  await pressControl('Tips');
  return { ...app, tips: app.services.tips, server: device.tips.server };
}

/** Queues a tip and makes the first attempt, as Add tip does. Returns the tip's id. */
export async function postTip(tips: TipService, overrides: Partial<TipDraft> = {}) {
  const tipId = await tips.queueTip(buildTipDraft(overrides));
  await tips.sendEntry(tipId);
  return tipId;
}

export async function listQueuedTips(tips: TipService) {
  return (await tips.getOutboxSummary()).queuedTips;
}

export async function advanceClock(device: FakeDevice, durationMs: number) {
  device.clock.advanceBy(durationMs);
  await flushPromises();
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  device.state.setState({ isOnline });
  await flushPromises();
}
