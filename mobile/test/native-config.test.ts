import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import PAYMENT_APPS from '@/constants/payment-apps.json';

import { dependencies } from '../package.json';

type ManifestElement = { $: Record<string, string> };

const APP_DIRECTORY = path.join(__dirname, '..');

const configJson = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { cwd: APP_DIRECTORY, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
);
const { android, ios } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;

function listNames(elements: ManifestElement[]) {
  return elements.map(({ $ }) => $['android:name']!);
}

function listLibraryPermissions(packageName: string) {
  const packageDirectory = path.join(APP_DIRECTORY, '../node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name!);
}

/** Merges as Gradle does, except for the manifests of Maven artifacts, which are not on disk. */
function listMergedPermissions() {
  const elements: ManifestElement[] = manifest['uses-permission'];
  const removedNames = listNames(elements.filter(({ $ }) => $['tools:node'] === 'remove'));
  const libraryNames = Object.keys(dependencies).flatMap(listLibraryPermissions);
  return [...new Set([...listNames(elements), ...libraryNames])]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace(/^android\.permission\./, ''))
    .sort();
}

describe('Android', () => {
  it('requests exact alarms and only the other permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  it('turns backups off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('can see every listed payment app', () => {
    expect(listNames(manifest.queries[0].package)).toEqual(
      PAYMENT_APPS.map(({ androidPackage }) => androidPackage),
    );
  });
});

describe('iOS', () => {
  // expo-dev-launcher removes its local network description from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('has the time-sensitive and Wi-Fi entitlements, and none for push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.networking.wifi-info': true,
    });
  });

  it('runs in the background only for location and Bluetooth', () => {
    expect(new Set(ios.infoPlist.UIBackgroundModes)).toEqual(
      new Set(['location', 'bluetooth-central']),
    );
  });

  it('describes only the permissions that the app requests', () => {
    expect(usageKeys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it.each(usageKeys)('replaces the default text of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Fivetill /);
  });
});
