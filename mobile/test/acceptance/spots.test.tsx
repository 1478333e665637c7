import { screen } from '@testing-library/react-native';

import { PAY_BY_PHONE } from '../support/builders';
import { pressControl, renderApp } from '../support/render-app';
import { createTestDevice, startSessionAtSpot } from '../support/test-device';

const STORE_PAGES = {
  ios: 'https://apps.apple.com/app/id448474183',
  android: 'https://play.google.com/store/apps/details?id=com.paybyphone',
};

it('check 10: Pay opens the store page of a payment app that is not installed', async () => {
  const { device } = await renderApp({
    device: createTestDevice({ isPaymentAppInstalled: false }),
    prepare: (services) => startSessionAtSpot(services, { paymentApp: PAY_BY_PHONE }),
  });

  await pressControl('Pay');

  expect(device.appLauncher.openedTargets).toEqual([STORE_PAGES[device.platform]]);
});

it.each([
  ['Spots', 'No saved spots yet', 'Add a spot'],
  ['History', 'No sessions yet', 'Start parking'],
])(
  'check 11: on a fresh install %s shows an empty state with a create hint',
  async (tab, title, hint) => {
    await renderApp();

    await pressControl(tab);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: hint })).toBeOnTheScreen();
  },
);
