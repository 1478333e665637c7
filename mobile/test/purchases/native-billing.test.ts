import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNativeBilling } from '@/adapters/billing/create-native-billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => mockModule) }));

const PRODUCT_ID = 'app.fivetill.remove_ads';
const mockModule = {
  getDisplayPrice: jest.fn(async () => '2,99 €'),
  purchaseProduct: jest.fn(),
  restorePurchases: jest.fn(),
  syncPurchases: jest.fn(async () => 'not_owned'),
  addListener: jest.fn(),
};

it('returns the price as the store formats it', async () => {
  const product = await createNativeBilling().getProduct();

  expect(mockModule.getDisplayPrice).toHaveBeenCalledWith(PRODUCT_ID);
  expect(product).toEqual({ displayPrice: '2,99 €' });
});

it.each([
  ['purchase', 'purchaseProduct'],
  ['restore', 'restorePurchases'],
  ['syncPurchases', 'syncPurchases'],
])('%s passes the product ID to %s', async (methodName, nativeMethodName) => {
  mockModule[nativeMethodName].mockResolvedValueOnce('owned');

  const result = await createNativeBilling()[methodName]();

  expect(mockModule[nativeMethodName]).toHaveBeenCalledWith(PRODUCT_ID);
  expect(result).toEqual({ adsRemoved: true });
});

it.each(['pending', 'canceled', 'not_owned'])('keeps the ads for status %s', async (status) => {
  mockModule.purchaseProduct.mockResolvedValueOnce(status);

  expect(await createNativeBilling().purchase()).toEqual({ adsRemoved: false, reason: status });
});

it('keeps a pending purchase that the store does not list on iOS only', async () => {
  const billing = createNativeBilling();
  mockModule.purchaseProduct.mockResolvedValueOnce('pending');
  await billing.purchase();

  const { reason } = await billing.syncPurchases();

  expect(reason).toBe(Platform.select({ ios: 'pending', android: 'not_owned' }));
});

it('does not load the module to set the update handler', () => {
  createNativeBilling().setUpdateHandler(jest.fn());

  expect(requireNativeModule).not.toHaveBeenCalled();
});

it('forwards purchase updates through one listener', async () => {
  const billing = createNativeBilling();
  const handler = jest.fn();
  billing.setUpdateHandler(handler);
  await billing.syncPurchases();
  await billing.getProduct();

  mockModule.addListener.mock.lastCall[1]();

  expect(mockModule.addListener.mock.calls).toEqual([['onPurchasesUpdated', expect.any(Function)]]);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('rejects a request if the module is missing', async () => {
  requireNativeModule.mockImplementationOnce((name) => {
    throw new Error(`Cannot find native module '${name}'`);
  });

  await expect(createNativeBilling().syncPurchases()).rejects.toThrow("'StoreBilling'");
});
