import { createFakeUi } from '@fivetill/dev/fakes/ui/fake-ui';
import { screen } from '@testing-library/react-native';

import { HouseAdSlot } from '@/adapters/ads/house-ad-slot';

import { buildSpotDraft } from '../support/builders';
import { storeEndedSession } from '../support/history';
import { advanceTo, pressControls, renderApp, runAndSettle } from '../support/render-app';
import { startTestSession } from '../support/test-device';
import { createDeviceWithTip } from '../tips/support';

const AD_TITLE = 'Fivetill without ads';
const AD_TABS = ['History', 'Tips'];

function renderWithAds(settings = {}) {
  return renderApp({
    device: createDeviceWithTip(),
    ui: { ...createFakeUi(), AdSlot: HouseAdSlot },
    async prepare(services, device) {
      await storeEndedSession(device, { arrival: '08:00' });
      await services.settings.updateSettings({ communityOptIn: true, ...settings });
    },
  });
}

function expectNoAdRendered() {
  expect(screen.queryByText(AD_TITLE, { includeHiddenElements: true })).toBeNull();
}

it.each(AD_TABS)('shows an ad on %s', async (tab) => {
  await renderWithAds();

  await pressControls(tab);

  expect(screen.getByText(AD_TITLE)).toBeOnTheScreen();
});

it.each(AD_TABS)('shows a buyer no ad on %s', async (tab) => {
  await renderWithAds({ adsRemoved: true });

  await pressControls(tab);

  expectNoAdRendered();
});

it.each(['Home', 'Start parking here', 'Spots', 'Settings'])(
  'shows no ad after pressing "%s"',
  async (label) => {
    await renderWithAds();

    await pressControls(label);

    expectNoAdRendered();
  },
);

it.each([
  ['open', 'Parked since 10:00'],
  ['pay', 'PayByPhone'],
  ['end', 'Estimated total'],
])('renders no ad on the path of the alert action %s', async (action, expectedText) => {
  const { device, services } = await renderWithAds();
  await runAndSettle(() => startTestSession(services));
  await advanceTo(device, '10:55');
  const [alert] = device.notifications.delivered;

  await runAndSettle(() => device.notifications.sendResponse(alert, action));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expectNoAdRendered();
});

it('renders no ad with the park prompt', async () => {
  const { device, services } = await renderWithAds();
  await runAndSettle(() => services.spots.createSpot(buildSpotDraft({ wifiSsid: 'B2' })));
  await runAndSettle(() => device.state.setState({ wifi: { status: 'connected', ssid: 'B2' } }));

  await advanceTo(device, '10:03');

  expect(screen.getByText('Did you just park?')).toBeOnTheScreen();
  expectNoAdRendered();
});

it('removes the ad and its offer after a purchase from the ad', async () => {
  await renderWithAds();

  await pressControls('History', AD_TITLE, 'Remove ads');

  expectNoAdRendered();
});
