import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { registerNotificationTypes } from '@/adapters/notifications/notification-types';
import type { PermissionKind, PermissionStatus } from '@/domain/permission';
import type { Permissions } from '@/ports/permissions';

import { bluetoothPermission } from './bluetooth-permission';
import type { PermissionAdapter } from './permission-adapter';

const PERMISSION_ADAPTERS: Record<PermissionKind, PermissionAdapter> = {
  notifications: wrapExpoPermission(Notifications.getPermissionsAsync, requestNotifications),
  exactAlarms: wrapExpoPermission(
    Notifications.getExactAlarmPermissionsAsync,
    Notifications.requestExactAlarmPermissionsAsync,
  ),
  location: wrapExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  preciseLocation: wrapExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
    convertToPrecisionStatus,
  ),
  backgroundLocation: wrapExpoPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),
  motion: wrapExpoPermission(
    Location.getMotionActivityPermissionsAsync,
    Location.requestMotionActivityPermissionsAsync,
  ),
  microphone: wrapExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  bluetooth: bluetoothPermission,
};

export const nativePermissions: Permissions = {
  getStatus: (kind) => PERMISSION_ADAPTERS[kind].getStatus(),
  requestPermission: (kind) => PERMISSION_ADAPTERS[kind].requestPermission(),
  openSystemSettings: () => openSettings(),
};

function wrapExpoPermission<Response extends PermissionResponse>(
  getResponse: () => Promise<Response>,
  requestResponse: () => Promise<Response>,
  convertResponse: (response: Response) => PermissionStatus = convertToStatus,
): PermissionAdapter {
  return {
    getStatus: async () => convertResponse(await getResponse()),
    requestPermission: async () => convertResponse(await requestResponse()),
  };
}

async function requestNotifications(): Promise<Notifications.NotificationPermissionsStatus> {
  // Android shows the prompt only once a channel exists.
  await registerNotificationTypes();
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

function convertToStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function convertToPrecisionStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  if (!response.granted) return convertToStatus(response);
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  // The system settings are the one place where both platforms always offer the upgrade.
  return isApproximate ? 'blocked' : 'granted';
}
