import { screen } from '@testing-library/react-native';

import { pressControl, pressControls, renderApp, runAndSettle } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

async function openSettings({ outcome = 'success', isOnline = true } = {}) {
  const device = createTestDevice({ isOnline });
  device.billing.account.setState({ outcome });
  await renderApp({ device });
  await pressControl('Settings');
  return device;
}

function expectAdsToStay(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Ads removed')).toBeNull();
}

it('shows the price once the store answers', async () => {
  const device = await openSettings({ outcome: 'no response' });
  expect(screen.getByText('Getting the price…')).toBeOnTheScreen();

  await runAndSettle(() => device.billing.account.setState({ outcome: 'success' }));

  expect(screen.getByText('$2.99')).toBeOnTheScreen();
});

it('removes the ads after a purchase', async () => {
  await openSettings();

  await pressControl('Remove ads');

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

it.each([
  ['cancel', 'Canceled. You weren’t charged.'],
  ['pending', /^Your purchase is pending/],
  ['error', /^Couldn’t finish the purchase, so ads stay/],
])('keeps the ads and says why if the outcome is %s', async (outcome, expectedMessage) => {
  await openSettings({ outcome });

  await pressControl('Remove ads');

  expectAdsToStay(expectedMessage);
});

it('removes the ads when a pending purchase is approved', async () => {
  const device = await openSettings({ outcome: 'pending' });
  await pressControl('Remove ads');
  expect(screen.getByText('Purchase pending')).toBeOnTheScreen();

  await runAndSettle(() => device.billing.approvePurchase());

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

it.each([
  ['Remove ads', /^Couldn’t reach the store, so ads stay/],
  ['Restore purchase', /^Couldn’t restore your purchase, so ads stay/],
])('offline, "%s" says that the ads stay', async (label, expectedMessage) => {
  await openSettings({ isOnline: false });

  await pressControl(label);

  expectAdsToStay(expectedMessage);
});

it('loads the price, without buying, on a retry after the store was unavailable', async () => {
  const device = await openSettings({ isOnline: false });
  await runAndSettle(() => device.state.setState({ isOnline: true }));

  await pressControl('Remove ads, Store unavailable. Tap to try again.');

  expectAdsToStay('$2.99');
});

it('restores a purchase', async () => {
  const device = await openSettings();
  device.billing.account.setState({ ownership: 'owned' });

  await pressControl('Restore purchase');

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openSettings();

  await pressControl('Restore purchase');

  expectAdsToStay(/^Nothing to restore/);
});

it('sends one request for a double tap', async () => {
  const device = await openSettings({ outcome: 'no response' });
  const restore = jest.spyOn(device.billing, 'restore');

  await pressControls('Restore purchase', 'Restore purchase');

  expect(restore).toHaveBeenCalledTimes(1);
});
