import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createNativeTipAdapters } from '@/adapters/tips/create-native-tip-adapters';
import type { HttpRequest } from '@/ports/tips';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const REQUEST: HttpRequest = { method: 'GET', path: '/tips?geohash6=u09tun', headers: {} };
const mockFetch = jest.fn();

function sendRequest() {
  return createNativeTipAdapters().httpClient.sendRequest(REQUEST);
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

beforeEach(() => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_TIPS_API_URL = 'https://tips.test/api';
  globalThis.fetch = mockFetch.mockResolvedValue(new Response('[]'));
});

afterEach(() => {
  jest.useRealTimers();
});

it('requests the path under EXPO_PUBLIC_TIPS_API_URL, without cookies', async () => {
  await sendRequest();

  expect(mockFetch).toHaveBeenCalledWith(
    'https://tips.test/api/tips?geohash6=u09tun',
    expect.objectContaining({ method: 'GET', credentials: 'omit' }),
  );
});

it('has no HTTP client without EXPO_PUBLIC_TIPS_API_URL', () => {
  process.env.EXPO_PUBLIC_TIPS_API_URL = '';

  expect(createNativeTipAdapters().httpClient).toBeNull();
});

it('aborts a request after 8 s', async () => {
  mockFetch.mockImplementation(createPendingPromise);
  sendRequest().catch(() => undefined);
  const [[, { signal }]] = mockFetch.mock.calls;
  await jest.advanceTimersByTimeAsync(7999);
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);

  expect(signal.aborted).toBe(true);
});

it('rejects after 8 s if the response body never ends', async () => {
  mockFetch.mockResolvedValue({ status: 200, headers: new Headers(), text: createPendingPromise });
  const outcome = sendRequest().catch((error) => error);

  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toEqual(new Error('The request timed out after 8000 ms'));
});

it('uses a keychain item that stays on this device', async () => {
  const { secureStorage } = createNativeTipAdapters();
  const options = { keychainAccessible: 'after-first-unlock-this-device-only' };

  await secureStorage.setItem('key', 'value');
  await secureStorage.getItem('key');
  await secureStorage.removeItem('key');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('key', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', options);
});

it('keeps the outbox in AsyncStorage', async () => {
  await createNativeTipAdapters().storage.setItem('key', 'value');

  expect(await AsyncStorage.getItem('key')).toBe('value');
});
