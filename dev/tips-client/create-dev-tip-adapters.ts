import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFetchHttpClient } from '@/adapters/tips/fetch-http-client';

import type { FakeTipAdapters } from '../fakes/tips/fake-tip-adapters';
import { injectKeyValueFaults, injectNetworkFaults } from '../fakes/tips/inject-faults';

const TIPS_SERVER_PORT = 8082;

/** Connects the simulated phone to `dev/tips-server`, with storage that survives a reload. */
export function createDevTipAdapters(fakes: FakeTipAdapters): FakeTipAdapters {
  const httpClient = createFetchHttpClient(`http://${getBundlerHostname()}:${TIPS_SERVER_PORT}`);
  return {
    ...fakes,
    httpClient: injectNetworkFaults(httpClient, fakes.deviceState),
    storage: injectKeyValueFaults(AsyncStorage, fakes.deviceState),
    // A browser has no keychain, and these tokens are valid only on the development server.
    secureStorage: AsyncStorage,
  };
}

function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}
