import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist, withXcodeProject } from 'expo/config-plugins';

import PAYMENT_APPS from './src/constants/payment-apps.json';

const APPLICATION_ID = 'app.fivetill';
const BRAND_COLOR = '#5E6AD2';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const USAGE_DESCRIPTIONS = {
  location:
    'Fivetill uses your location to offer saved spots nearby and to show how far away your car is.',
  backgroundLocation:
    'Fivetill notices when you park, even when it isn’t open. Your location stays on this phone.',
  motion: 'Fivetill tells driving from walking to notice when you park and when you leave.',
  bluetooth: 'Fivetill notices that you’ve parked when your car’s Bluetooth disconnects.',
  microphone: 'Fivetill uses the microphone only while you record your own reminder.',
};

/** The project template and the libraries' manifests add these. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // react-native-ble-plx scans only on iOS.
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.BLUETOOTH_SCAN',
  // expo-secure-store: the token needs no biometric check.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: no remote push, install referrer or launcher badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Fivetill',
  slug: 'fivetill',
  scheme: 'fivetill',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  extra: {
    hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.networking.wifi-info': true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: '#EEF1F6',
        dark: { backgroundColor: '#010102' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.backgroundLocation,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: USAGE_DESCRIPTIONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        isAndroidMotionActivityEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: USAGE_DESCRIPTIONS.motion }],
    [
      'expo-audio',
      { microphonePermission: USAGE_DESCRIPTIONS.microphone, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-ble-plx',
      { modes: ['central'], bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
};

/** Android 11 and later hide any other app that the manifest does not list. */
function withPaymentAppQueries(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const packages = PAYMENT_APPS.map((app) => ({ $: { 'android:name': app.androidPackage } }));
    const { manifest } = manifestConfig.modResults;
    manifest.queries = [{ ...manifest.queries[0], package: packages }];
    return manifestConfig;
  });
}

/** expo-task-manager always adds this mode, but location tasks do not use it. */
function withoutBackgroundFetch(baseConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(baseConfig, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/** Hermes leaves 1 MB of debug tables out of the bundle when it writes a source map. */
function withIosSourceMap(baseConfig: ExpoConfig): ExpoConfig {
  return withXcodeProject(baseConfig, (projectConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return projectConfig;
  });
}

export default withIosSourceMap(withoutBackgroundFetch(withPaymentAppQueries(config)));
