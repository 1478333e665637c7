import { encodeGeohash6 } from '@fivetill/contract';
import { GARAGE_POSITION, GARAGE_SSID } from '@fivetill/dev/fakes/device-state';
import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';
import { screen } from '@testing-library/react-native';

import { buildSpotDraft } from '../support/builders';
import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice, openAppAt } from '../support/test-device';
import { addServerTip, OWN_TIP_TEXT, setOnline } from '../tips/support';

it('check 8: in airplane mode a session starts and ends, and Tips shows the offline message', async () => {
  await renderApp({ device: createTestDevice({ isOnline: false }) });
  await pressControl('Start parking here');
  await fillField('Hourly rate', '2.00');

  await pressControl('Start session');
  expect(screen.getByLabelText(/^Parked for 0:00/)).toBeOnTheScreen();

  await pressControls('End', 'Done');
  expect(screen.getByRole('button', { name: /10:00.*\$2\.00/ })).toBeOnTheScreen();

  await pressControl('Tips');
  expect(screen.getByText('Tips unavailable offline')).toBeOnTheScreen();
});

it('check 9: without opt-in, Add tip shows the opt-in sheet and nothing is sent', async () => {
  const { device } = await renderApp();

  await pressControls('Tips', 'Add tip');

  expect(screen.getByText('Join community tips')).toBeOnTheScreen();
  expect(device.tips.server.requests).toEqual([]);
});

describe('the requests of a day of use', () => {
  /** Also records requests that fail while the phone is offline, and any direct use of fetch. */
  async function renderRecordedApp() {
    const device = createTestDevice();
    const nearbyTip = addServerTip(device);
    const sendRequest = jest.spyOn(device.tips.httpClient, 'sendRequest');
    const mockFetch = jest.fn();
    globalThis.fetch = mockFetch;
    const spotDraft = buildSpotDraft({ wifiSsid: GARAGE_SSID, btDeviceId: 'A4:C1:38:0F:22:9B' });
    await renderApp({ device, prepare: ({ spots }) => spots.createSpot(spotDraft) });

    const listRequests = () => [...sendRequest.mock.calls, ...mockFetch.mock.calls].flat();
    return { device, nearbyTip, listRequests };
  }

  async function parkForTheDay(device: FakeDevice) {
    await pressControls('Home', 'Start at Office garage');
    await runAndSettle(() =>
      device.state.setState({ wifi: { status: 'connected', ssid: GARAGE_SSID } }),
    );
    await runAndSettle(() => openAppAt(device, '12:55'));
    await pressControls('Spots', 'Tips', 'History', 'Settings', 'Home');
    await runAndSettle(() => setOnline(device, false));
    await runAndSettle(() => openAppAt(device, '17:30'));
    await runAndSettle(() => setOnline(device, true));
    await pressControls('End', 'Done', 'Home');
  }

  it('are none before the user asks for tips or opts in', async () => {
    const { device, listRequests } = await renderRecordedApp();

    await parkForTheDay(device);

    expect(listRequests()).toEqual([]);
  });

  it('hold no precise coordinate, SSID or device id after opt-in', async () => {
    const { device, nearbyTip, listRequests } = await renderRecordedApp();
    await pressControls('Tips', 'Add tip', 'Turn on community tips', 'Entrance');
    await fillField('Your tip', OWN_TIP_TEXT);
    await pressControls('Post tip', 'Report tip', 'Report');
    const [, ownTipId] = device.tips.server.tips.keys();

    await parkForTheDay(device);
    await pressControls('Tips', 'Delete tip', 'Delete');

    const geohash6 = encodeGeohash6(GARAGE_POSITION);
    const headers = { Authorization: 'Bearer token-1' };
    const newTip = {
      id: ownTipId,
      geohash6,
      lat: 37.784,
      lng: -122.407,
      category: 'entrance',
      text: OWN_TIP_TEXT,
    };
    expect(listRequests().filter(({ method }) => method === 'GET')).toEqual([
      { method: 'GET', path: `/tips?geohash6=${geohash6}`, headers: {} },
    ]);
    expect(listRequests().filter(({ method }) => method !== 'GET')).toEqual([
      { method: 'POST', path: '/auth/anonymous', headers: {} },
      {
        method: 'POST',
        path: '/tips',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(newTip),
      },
      { method: 'POST', path: `/tips/${nearbyTip.id}/report`, headers },
      { method: 'DELETE', path: `/tips/${ownTipId}`, headers },
    ]);
  });
});
