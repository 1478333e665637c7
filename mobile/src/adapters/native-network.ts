import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network, NetworkState, WifiState } from '@/ports/network';

export function createNativeNetwork(): Network {
  // The default reachability check requests a Google URL every minute on iOS.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    // fetch() would return a cached state.
    getState: async () => convertState(await NetInfo.refresh()),
    subscribeToState: (listener) =>
      NetInfo.addEventListener((state) => listener(convertState(state))),
  };
}

function convertState(state: NetInfoState): NetworkState {
  return { isOnline: state.isConnected !== false, wifi: convertWifiState(state) };
}

function convertWifiState(state: NetInfoState): WifiState {
  if (state.type === 'wifi' && state.details.ssid) {
    return { status: 'connected', ssid: state.details.ssid };
  }
  // A VPN can hide the transport beneath it.
  const mayBeOnWifi = ['wifi', 'vpn', 'unknown'].includes(state.type);
  return { status: mayBeOnWifi ? 'unknown' : 'disconnected' };
}
