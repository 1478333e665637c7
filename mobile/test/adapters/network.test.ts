import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from '@/adapters/native-network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it('turns off the reachability request', () => {
  createNativeNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('asks for the SSID', () => {
  createNativeNetwork();

  expect(NetInfo.configure.mock.lastCall[0].shouldFetchWiFiSSID).toBe(true);
});

it('is online while connected, whatever isInternetReachable says', async () => {
  NetInfo.refresh.mockResolvedValueOnce({
    type: 'cellular',
    isConnected: true,
    isInternetReachable: false,
  });

  expect((await createNativeNetwork().getState()).isOnline).toBe(true);
});

it.each([
  [
    { type: 'wifi', details: { ssid: 'Garage-B2' } },
    { status: 'connected', ssid: 'Garage-B2' },
  ],
  [{ type: 'wifi', details: { ssid: null } }, { status: 'unknown' }],
  [{ type: 'vpn' }, { status: 'unknown' }],
  [{ type: 'cellular' }, { status: 'disconnected' }],
])('reads %j as Wi-Fi state %j', async (state, expectedWifi) => {
  NetInfo.refresh.mockResolvedValueOnce(state);

  expect((await createNativeNetwork().getState()).wifi).toEqual(expectedWifi);
});
