import { DETECTION_SOURCES } from '@/domain/detection/availability';
import type { DetectionSource } from '@/domain/session';
import { setTimeOfDay } from '@/domain/time';

import {
  addSpot,
  selectUsUnits,
  setDevice,
  setPermission,
  setSettings,
  setTime,
  startAtSpot,
} from './actions';
import type { Scenario, ScenarioAction } from './scenario';
import { CAR_DEVICE, DEVICE_LISTS } from '../fakes/detection/fake-bluetooth-detector';
import { playArrival, playDrive } from '../fakes/detection/trips';
import { buildPermissionStatuses } from '../fakes/device-state';
import { GARAGE_SPOT } from '../sample-data';

const chooseCar = setSettings({ carDevice: CAR_DEVICE });
const trackOvernight = setSettings({ trackFrom: '22:00', trackTo: '06:00' });
const selectIos = setDevice({ platform: 'ios' });
const driveAway: ScenarioAction = ({ device }) => playDrive(device);
const openApp: ScenarioAction = ({ device }) => device.lifecycle.enterForeground();

const pauseChecks: ScenarioAction = ({ device, services }) =>
  services.settings.updateSettings({ pausedUntil: setTimeOfDay(device.clock.getNow(), '14:00') });

const failBluetooth: ScenarioAction = ({ device }) => {
  device.detectors.bluetooth.isFailing = true;
};

const confirmNotification: ScenarioAction = async ({ device: { notifications } }) => {
  const [notification] = notifications.delivered;
  if (!notification) throw new Error('The scenario has delivered no notification');
  await notifications.sendResponse(notification, 'confirm');
};

function arriveBy(source: DetectionSource): ScenarioAction {
  return (context) => playArrival(context, source, GARAGE_SPOT);
}

function setDeviceList(name: keyof typeof DEVICE_LISTS): ScenarioAction {
  return ({ device }) => device.detectors.bluetooth.setDeviceList(DEVICE_LISTS[name]);
}

const PARKED = [startAtSpot(), setTime('11:57')];
const OPEN_SETTINGS = ['Settings', { scrollTo: 'Detect parking' }];
const OPEN_PICKER = ['Settings', 'My car'];
const SHOW_SESSION_NOTICE = { scrollTo: 'Parked for' };

const LAYOUT_SCREENS: Scenario[] = [
  {
    name: 'prompt',
    setup: [addSpot({ name: 'Internationales Congress Centrum Parkway' })],
    steps: [arriveBy('wifi')],
  },
  { name: 'home-paused', setup: [pauseChecks] },
  {
    name: 'settings',
    setup: [setPermission('backgroundLocation', 'denied'), trackOvernight],
    steps: OPEN_SETTINGS,
  },
  { name: 'hours', setup: [trackOvernight], steps: ['Settings', 'Tracking hours'] },
  { name: 'picker', setup: [chooseCar], steps: OPEN_PICKER },
];

export const DETECTION_SCENARIOS: Scenario[] = [
  ...DETECTION_SOURCES.map((source) => ({
    name: `detection-prompt-${source}`,
    setup: [addSpot(), chooseCar],
    steps: [arriveBy(source)],
  })),
  {
    name: 'detection-prompt-unknown-spot',
    setup: [chooseCar],
    steps: [arriveBy('bluetooth')],
  },
  {
    name: 'detection-prompt-confirmed',
    setup: [addSpot()],
    steps: [arriveBy('geofence'), confirmNotification],
  },
  {
    name: 'detection-prompt-expired',
    setup: [addSpot()],
    steps: [arriveBy('geofence'), setTime('10:40'), confirmNotification],
  },
  {
    name: 'detection-home-pending',
    setup: [addSpot()],
    steps: [arriveBy('wifi'), confirmNotification, 'Close'],
  },
  { name: 'detection-home-paused', setup: [addSpot(), pauseChecks] },
  { name: 'detection-home-outside-hours', setup: [addSpot(), trackOvernight] },
  {
    name: 'detection-home-auto-ended',
    setup: PARKED,
    steps: [driveAway, { scrollTo: 'Ready to park' }],
  },
  { name: 'detection-summary-drive-away', setup: PARKED, steps: [driveAway, 'See summary'] },
  {
    name: 'detection-session-driving',
    setup: PARKED,
    steps: [({ device }) => device.detectors.motion.setActivity('driving'), SHOW_SESSION_NOTICE],
  },
  {
    name: 'detection-session-paused',
    setup: [...PARKED, pauseChecks],
    steps: [SHOW_SESSION_NOTICE],
  },
  {
    name: 'detection-settings-limited',
    setup: [setDevice({ permissions: buildPermissionStatuses('undetermined') })],
    steps: OPEN_SETTINGS,
  },
  {
    name: 'detection-settings-revoked',
    setup: [chooseCar],
    steps: [...OPEN_SETTINGS, setPermission('bluetooth', 'blocked'), openApp],
  },
  { name: 'detection-settings-failed', setup: [chooseCar, failBluetooth], steps: OPEN_SETTINGS },
  {
    name: 'detection-settings-overnight',
    setup: [trackOvernight],
    steps: [...OPEN_SETTINGS, 'Tracking hours'],
  },
  { name: 'detection-settings-paused', setup: [pauseChecks], steps: OPEN_SETTINGS },
  { name: 'detection-pause-sheet', setup: [pauseChecks], steps: ['Settings', 'Pause checks'] },
  { name: 'detection-capabilities-android', steps: ['Settings', 'What works on this phone'] },
  {
    name: 'detection-capabilities-ios',
    setup: [selectIos],
    steps: ['Settings', 'What works on this phone'],
  },
  { name: 'detection-picker-list', setup: [chooseCar], steps: OPEN_PICKER },
  {
    name: 'detection-picker-empty',
    setup: [selectIos, setDeviceList('empty')],
    steps: OPEN_PICKER,
  },
  {
    name: 'detection-picker-off',
    setup: [addSpot(), setDeviceList('off')],
    steps: ['Spots', GARAGE_SPOT.name, 'Bluetooth'],
  },
  {
    name: 'detection-picker-denied',
    setup: [setPermission('bluetooth', 'denied')],
    steps: OPEN_PICKER,
  },
  ...LAYOUT_SCREENS.flatMap(({ name, setup = [], steps }): Scenario[] => [
    { name: `small-detection-${name}`, display: 'small', setup: [selectUsUnits, ...setup], steps },
    { name: `large-text-detection-${name}`, display: 'large-text', setup, steps },
  ]),
];
