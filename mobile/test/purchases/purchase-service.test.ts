import { createTestDevice, launchServices } from '../support/test-device';

const NOT_OWNED = { adsRemoved: false, reason: 'not_owned' };

async function getAdsRemoved(services) {
  return (await services.settings.getSettings()).adsRemoved;
}

async function launchAndPurchase(outcome = 'success') {
  const app = await launchServices();
  app.device.billing.account.setState({ outcome });
  await app.services.purchases.purchaseAdRemoval();
  return app;
}

it('picks up at launch a purchase that completed while the app was closed', async () => {
  const { device } = await launchAndPurchase('pending');
  device.billing.account.setState({ ownership: 'owned' });

  const { services } = await launchServices(device);

  expect(await getAdsRemoved(services)).toBe(true);
});

it('clears a pending purchase that the store has dropped', async () => {
  const { device, services } = await launchAndPurchase('pending');
  device.billing.account.setState({ ownership: 'not_owned' });

  await device.lifecycle.enterForeground();

  expect(services.purchases.isPurchasePending()).toBe(false);
});

it.each([
  ['fails', () => Promise.reject(new Error('The store is unreachable'))],
  ['reports no purchase', async () => NOT_OWNED],
])('keeps ads removed for a buyer if the store %s at launch', async (_name, syncPurchases) => {
  const { device } = await launchAndPurchase();
  jest.spyOn(device.billing, 'syncPurchases').mockImplementation(syncPurchases);

  const { services } = await launchServices(device);

  expect(await getAdsRemoved(services)).toBe(true);
});

it('syncs for a buyer too, so that a failed acknowledgment is retried', async () => {
  const { device } = await launchAndPurchase();
  const syncPurchases = jest.spyOn(device.billing, 'syncPurchases');

  await device.lifecycle.enterForeground();

  expect(syncPurchases).toHaveBeenCalledTimes(1);
});

it('does not contact the store on a launch in the background', async () => {
  const device = createTestDevice({ isInForeground: false });
  const syncPurchases = jest.spyOn(device.billing, 'syncPurchases');

  await launchServices(device);

  expect(syncPurchases).not.toHaveBeenCalled();
});

it('recovers on the next wake a purchase that could not be saved', async () => {
  const { device, services } = await launchServices();
  device.state.setState({ isStorageFailing: true });
  await expect(services.purchases.purchaseAdRemoval()).rejects.toThrow('storage failure');
  device.state.setState({ isStorageFailing: false });

  await device.lifecycle.enterForeground();

  expect(await getAdsRemoved(services)).toBe(true);
});

it('does not claim that there is nothing to restore while offline', async () => {
  const { device, services } = await launchServices(createTestDevice({ isOnline: false }));
  jest.spyOn(device.billing, 'restore').mockResolvedValue(NOT_OWNED);

  await expect(services.purchases.restorePurchase()).rejects.toThrow('offline');
});
