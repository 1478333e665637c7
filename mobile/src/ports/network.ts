import type { Unsubscribe } from '@/lib/signal';

/** `unknown` is a connection whose SSID the OS withholds. It does not mean that Wi-Fi was left. */
export type WifiState =
  { status: 'connected'; ssid: string } | { status: 'disconnected' | 'unknown' };

export type NetworkState = { isOnline: boolean; wifi: WifiState };

export type Network = {
  /** Asks the OS afresh and sends no request. */
  getState(): Promise<NetworkState>;
  /** `listener` may also be called with a state that has not changed. */
  subscribeToState(listener: (state: NetworkState) => void): Unsubscribe;
};
