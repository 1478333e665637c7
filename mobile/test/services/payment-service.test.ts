import { PAY_BY_PHONE } from '../support/builders';
import { createTestDevice, launchServices, startSessionAtSpot } from '../support/test-device';

async function launchWithPaymentApp(paymentApp, deviceState) {
  const { device, services } = await launchServices(createTestDevice(deviceState));
  const session = await startSessionAtSpot(services, { paymentApp });
  return { device, services, openPaymentApp: () => services.payment.openPaymentApp(session.id) };
}

it.each([
  ['android', 'com.paybyphone'],
  ['ios', 'paybyphone://'],
])('on %s first opens %s', async (platform, expectedTarget) => {
  const { device, openPaymentApp } = await launchWithPaymentApp(PAY_BY_PHONE, { platform });

  await openPaymentApp();

  expect(device.appLauncher.openedTargets).toEqual([expectedTarget]);
});

it('tries the link, the store page and a store search after the package fails', async () => {
  const { device, openPaymentApp } = await launchWithPaymentApp(PAY_BY_PHONE, {
    platform: 'android',
    isPaymentAppInstalled: false,
    isStoreInstalled: false,
  });
  const openUrl = jest.spyOn(device.appLauncher, 'openUrl');

  await openPaymentApp();

  expect(openUrl.mock.calls.flat()).toEqual([
    'paybyphone://',
    'https://play.google.com/store/apps/details?id=com.paybyphone',
    'https://play.google.com/store/search?c=apps&q=PayByPhone',
  ]);
});

it('encodes the name in a store search', async () => {
  const app = { name: 'Park & Go #1', scheme: null, androidPackage: null, appStoreId: null };
  const { device, openPaymentApp } = await launchWithPaymentApp(app, { platform: 'android' });

  await openPaymentApp();

  expect(device.appLauncher.openedTargets[0]).toMatch(/&q=Park%20%26%20Go%20%231$/);
});

it('opens the default app for a spot without one', async () => {
  const { device, services, openPaymentApp } = await launchWithPaymentApp(null, {
    platform: 'ios',
  });
  await services.settings.updateSettings({ defaultPaymentApp: PAY_BY_PHONE });

  await openPaymentApp();

  expect(device.appLauncher.openedTargets).toEqual(['paybyphone://']);
});
