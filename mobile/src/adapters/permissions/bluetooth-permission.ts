import { PermissionsAndroid, Platform } from 'react-native';

import type { PermissionAdapter } from './permission-adapter';

const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';

export const bluetoothPermission: PermissionAdapter = {
  async getStatus() {
    if (Platform.OS !== 'android') return 'blocked';
    if (Platform.Version < 31) return 'granted';
    return (await PermissionsAndroid.check(BLUETOOTH_CONNECT)) ? 'granted' : 'undetermined';
  },

  async requestPermission() {
    const result = await PermissionsAndroid.request(BLUETOOTH_CONNECT);
    return result === 'never_ask_again' ? 'blocked' : result;
  },
};
