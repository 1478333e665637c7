import { requireNativeModule } from 'expo';
import { PermissionsAndroid, Platform } from 'react-native';

import { waitForBleState } from '@/adapters/detection/ble-manager';
import type { PermissionStatus } from '@/domain/permission';

import type { PermissionAdapter } from './permission-adapter';

const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';

/** Implemented in modules/bluetooth-authorization. ble-plx cannot read it without prompting. */
type BluetoothAuthorizationModule = { getStatus(): PermissionStatus };

/** Android reveals that it no longer prompts only in the result of a request. */
let isAndroidPermissionBlocked = false;

export const androidPermission: PermissionAdapter = {
  async getStatus() {
    if (Number(Platform.Version) < 31) return 'granted';
    if (await PermissionsAndroid.check(BLUETOOTH_CONNECT)) return 'granted';
    return isAndroidPermissionBlocked ? 'blocked' : 'undetermined';
  },

  async requestPermission() {
    const result = await PermissionsAndroid.request(BLUETOOTH_CONNECT);
    isAndroidPermissionBlocked = result === 'never_ask_again';
    return result === 'never_ask_again' ? 'blocked' : result;
  },
};

export const iosPermission: PermissionAdapter = {
  getStatus: async () =>
    requireNativeModule<BluetoothAuthorizationModule>('BluetoothAuthorization').getStatus(),

  async requestPermission() {
    await waitForBleState();
    return iosPermission.getStatus();
  },
};

export const bluetoothPermission = Platform.OS === 'ios' ? iosPermission : androidPermission;
