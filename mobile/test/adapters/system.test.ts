import { File } from 'expo-file-system';
import { openApplication } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Alert, AppState } from 'react-native';

import { getDeviceLocale } from '@/adapters/device-locale';
import { nativeAppLauncher } from '@/adapters/native-app-launcher';
import { nativeDialogs } from '@/adapters/native-dialogs';
import { nativeFileSharing } from '@/adapters/native-file-sharing';
import { nativeLifecycle } from '@/adapters/native-lifecycle';
import { openSqliteDatabase } from '@/adapters/sqlite-database';
import { systemClock } from '@/adapters/system-clock';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ openApplication: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn((_directory, name) => ({
    uri: `file:///${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', measurementSystem: 'uk' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

afterEach(() => jest.useRealTimers());

it('opens the database file whose name releases depend on', async () => {
  await openSqliteDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('fivetill.db');
});

it('reads the currency, clock format and units of the phone', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'en-GB',
    currency: 'GBP',
    uses24HourClock: false,
    usesMetricUnits: false,
  });
});

it('passes a link to openURL unchanged', async () => {
  await nativeAppLauncher.openUrl('mypark://zone/7');

  expect(openURL).toHaveBeenCalledWith('mypark://zone/7');
});

it('turns the synchronous failure of openApplication into a rejection', async () => {
  openApplication.mockImplementationOnce(() => {
    throw new Error('Package not found');
  });

  await expect(nativeAppLauncher.openAndroidPackage('com.example')).rejects.toThrow(
    'Package not found',
  );
});

it('shares a written CSV file with its type', async () => {
  await nativeFileSharing.shareCsvFile('export.csv', 'a,b');

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith('file:///export.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it.each([
  ['destructive', true],
  ['cancel', false],
])('resolves a confirmation on its %s button to %s', async (style, expectedResult) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.style === style).onPress(),
    );
  const request = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Keep' };

  expect(await nativeDialogs.requestConfirmation(request)).toBe(expectedResult);
});

it.each([
  ['setForegroundHandler', 'active'],
  ['setBackgroundHandler', 'background'],
])('calls the handler of %s for the %s state only', (method, expectedState) => {
  const handler = jest.fn();
  nativeLifecycle[method](handler);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  const handledStates = ['inactive', 'background', 'active'].filter((state) => {
    handler.mockClear();
    emitState(state);
    return handler.mock.calls.length > 0;
  });

  expect(handledStates).toEqual([expectedState]);
});

it.each([
  ['active', 3],
  ['background', 0],
])('in the %s state the clock ticks %i times in 3 seconds', (state, expectedCount) => {
  jest.useFakeTimers();
  AppState.currentState = state;
  const listener = jest.fn();
  systemClock.subscribeToTicks(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
