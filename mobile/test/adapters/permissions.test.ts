import * as Audio from 'expo-audio';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { registerNotificationTypes } from '@/adapters/notifications/notification-types';
import { nativePermissions } from '@/adapters/permissions/native-permissions';

jest.mock('@/adapters/notifications/notification-types', () => ({
  registerNotificationTypes: jest.fn(),
}));
jest.mock('@/adapters/permissions/bluetooth-permission', () => ({ bluetoothPermission: {} }));
jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestExactAlarmPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestMotionActivityPermissionsAsync: jest.fn(),
}));

it.each([
  ['notifications', Notifications.requestPermissionsAsync],
  ['exactAlarms', Notifications.requestExactAlarmPermissionsAsync],
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['motion', Location.requestMotionActivityPermissionsAsync],
  ['microphone', Audio.requestRecordingPermissionsAsync],
])('requests %s from its library', async (kind, requestFromLibrary) => {
  requestFromLibrary.mockResolvedValueOnce({ granted: true });

  expect(await nativePermissions.requestPermission(kind)).toBe('granted');
});

it.each([
  ['location', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['location', { status: 'denied', canAskAgain: true }, 'denied'],
  ['location', { status: 'denied', canAskAgain: false }, 'blocked'],
  ['preciseLocation', { granted: true, android: { accuracy: 'fine' } }, 'granted'],
  ['preciseLocation', { granted: true, android: { accuracy: 'coarse' } }, 'blocked'],
  ['preciseLocation', { granted: true, ios: { accuracy: 'reduced' } }, 'blocked'],
])('reads %s with the response %j as %s', async (kind, response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(response);

  expect(await nativePermissions.getStatus(kind)).toBe(expectedStatus);
});

it('creates the channels before the notification prompt', async () => {
  await nativePermissions.requestPermission('notifications');

  const [registrationOrder] = registerNotificationTypes.mock.invocationCallOrder;
  const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(registrationOrder).toBeLessThan(promptOrder);
});
