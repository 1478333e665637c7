import type { HttpClient, KeyValueStorage } from '@/ports/tips';

import type { DeviceStore } from '../device-state';

/** Wraps `httpClient` so that its requests reject while the simulated phone is offline. */
export function injectNetworkFaults(httpClient: HttpClient, state: DeviceStore): HttpClient {
  return {
    async sendRequest(request) {
      if (!state.getState().isOnline) throw new Error('Simulated network failure');
      return httpClient.sendRequest(request);
    },
  };
}

/** Wraps `storage` so that its calls reject while `isStorageFailing` is set. */
export function injectKeyValueFaults(
  storage: KeyValueStorage,
  state: DeviceStore,
): KeyValueStorage {
  function getStorage(): KeyValueStorage {
    if (state.getState().isStorageFailing) throw new Error('Simulated key-value storage failure');
    return storage;
  }

  return {
    getItem: async (key) => getStorage().getItem(key),
    setItem: async (key, value) => getStorage().setItem(key, value),
    removeItem: async (key) => getStorage().removeItem(key),
  };
}
