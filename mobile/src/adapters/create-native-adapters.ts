import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Adapters } from '@/ports/adapters';

import { createNativeAudioAdapters } from './audio/create-native-audio-adapters';
import { createNativeBilling } from './billing/create-native-billing';
import { createNativeDetectors } from './detection/create-native-detectors';
import { getDeviceLocale } from './device-locale';
import { nativeAppLauncher } from './native-app-launcher';
import { nativeFileSharing } from './native-file-sharing';
import { nativeLifecycle } from './native-lifecycle';
import { nativeLocation } from './native-location';
import { createNativeNetwork } from './native-network';
import { createNativeAlertScheduler } from './notifications/native-alert-scheduler';
import { nativeNotificationEvents } from './notifications/native-notification-events';
import { nativePermissions } from './permissions/native-permissions';
import { openSqliteDatabase } from './sqlite-database';
import { systemClock } from './system-clock';
import { createNativeTipAdapters } from './tips/create-native-tip-adapters';

export function createNativeAdapters(): Adapters {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock: systemClock,
    lifecycle: nativeLifecycle,
    logger: { logError: (message, error) => console.error(message, error) },
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    openDatabase: openSqliteDatabase,
    permissions: nativePermissions,
    alertScheduler: createNativeAlertScheduler(),
    notificationEvents: nativeNotificationEvents,
    location: nativeLocation,
    network: createNativeNetwork(),
    appLauncher: nativeAppLauncher,
    fileSharing: nativeFileSharing,
    detectors: createNativeDetectors(),
    tips: createNativeTipAdapters(),
    audio: createNativeAudioAdapters(),
    billing: createNativeBilling(),
  };
}
