import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TipAdapters } from '@/ports/tips';

import { createFetchHttpClient } from './fetch-http-client';
import { nativeSecureStorage } from './native-secure-storage';

export function createNativeTipAdapters(): TipAdapters {
  const baseUrl = process.env.EXPO_PUBLIC_TIPS_API_URL;
  return {
    httpClient: baseUrl ? createFetchHttpClient(baseUrl) : null,
    storage: AsyncStorage,
    secureStorage: nativeSecureStorage,
  };
}
