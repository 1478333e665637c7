import type { Coordinates } from '@fivetill/contract';
import { CAR_DEVICE } from '@fivetill/dev/fakes/detection/fake-bluetooth-detector';
import { GARAGE_POSITION, GARAGE_SSID } from '@fivetill/dev/fakes/device-state';
import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';

import type { Settings } from '@/domain/settings';
import type { Spot, SpotDraft } from '@/domain/spot';
import type { WifiState } from '@/ports/network';
import type { NotificationAction, NotificationKind } from '@/ports/notifications';
import { deserializeSession, type SessionRow } from '@/repositories/session-row';
import type { Services } from '@/services/create-services';

import { buildSpotDraft } from '../support/builders';
import { createTestDevice, flushPromises, launchServices } from '../support/test-device';
import { formatTime, parseTime } from '../support/time';

export type Phone = { device: FakeDevice; services: Services; spot: Spot; isRestarting: boolean };
type Action = (phone: Phone) => unknown;
/** A time, and what happens then. */
export type Step = [string, ...Action[]];

/** With `isRestarting`, the services are rebuilt from the database before each action. */
export const PROCESS_MODES = [
  { name: 'in one process', isRestarting: false },
  { name: 'with a restart before each signal', isRestarting: true },
];

export function getPositionNorthOfGarage(distanceM: number) {
  return { ...GARAGE_POSITION, lat: GARAGE_POSITION.lat + distanceM / 111_319 };
}

export type PhoneOptions = {
  isRestarting?: boolean;
  spot?: Partial<SpotDraft>;
  settings?: Partial<Settings>;
};

/** At 09:00 the app is in the background, 2 km from a saved garage, with "My car" chosen. */
export async function launchPhone({ isRestarting = false, spot, settings }: PhoneOptions = {}) {
  const device = createTestDevice({ position: getPositionNorthOfGarage(2000) });
  device.clock.setNow(parseTime('09:00'));
  const { services } = await launchServices(device);
  const garage = await services.spots.createSpot(
    buildSpotDraft({ wifiSsid: GARAGE_SSID, ...spot }),
  );
  await services.settings.updateSettings({ carDevice: CAR_DEVICE, ...settings });
  await flushPromises();
  device.lifecycle.enterBackground();
  return { device, services, spot: garage, isRestarting };
}

export async function playSteps(phone: Phone, ...steps: Step[]) {
  for (const [time, ...actions] of steps) {
    phone.device.clock.setNow(parseTime(time));
    await flushPromises();
    for (const action of actions) {
      if (phone.isRestarting) await restartApp(phone);
      await action(phone);
      await flushPromises();
    }
  }
}

export async function restartApp(phone: Phone) {
  phone.services = (await launchServices(phone.device)).services;
  await flushPromises();
  await phone.device.detectors.geofence.replayStates();
}

export function moveTo(position: Coordinates | null): Action {
  return ({ device }) => device.detectors.geofence.moveTo(position);
}

export function setWifi(wifi: WifiState): Action {
  return ({ device }) => device.state.setState({ wifi });
}

export function changeSettings(changes: Partial<Settings>): Action {
  return ({ services }) => services.settings.updateSettings(changes);
}

/** Responds to the notification that was delivered last. */
export function sendResponse(action: NotificationAction): Action {
  return ({ device: { notifications } }) =>
    notifications.sendResponse(notifications.delivered.at(-1)!, action);
}

export const enterGarage = moveTo(GARAGE_POSITION);
export const leaveGarage = moveTo(getPositionNorthOfGarage(2000));
export const joinWifi = setWifi({ status: 'connected', ssid: GARAGE_SSID });
export const leaveWifi = setWifi({ status: 'disconnected' });
export const connectCar: Action = ({ device }) => device.detectors.bluetooth.setConnected(true);
export const disconnectCar: Action = ({ device }) => device.detectors.bluetooth.setConnected(false);
export const startDriving: Action = ({ device }) => device.detectors.motion.setActivity('driving');
export const stopDriving: Action = ({ device }) => device.detectors.motion.setActivity('still');
export const startWalking: Action = ({ device }) => device.detectors.motion.setActivity('walking');
export const openApp: Action = ({ device }) => device.lifecycle.enterForeground();
export const leaveApp: Action = ({ device }) => device.lifecycle.enterBackground();

export const startSession: Action = ({ device, services, spot }) =>
  services.sessions.startSession({ spot, terms: spot, arrivalAt: device.clock.getNow() });

export const endSession: Action = async ({ services: { sessions } }) =>
  sessions.endSession((await sessions.findActiveSession())!.id);

export function listDeliveries({ device }: Phone, kind: NotificationKind) {
  return device.notifications.delivered
    .filter(({ data }) => data.kind === kind)
    .map(({ at }) => formatTime(at));
}

export async function findPrompt({ services }: Phone) {
  return (await services.detection.getStatus()).prompt;
}

/** Reads every session row without running app code. */
export async function listSessions({ device }: Phone) {
  const database = await device.openDatabase();
  const rows = await database.getAllAsync<SessionRow>('SELECT * FROM sessions', []);
  return rows.map(deserializeSession);
}
