import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Billing, BillingResult } from '@/ports/billing';

/** The non-consumable product, as named in App Store Connect and the Play Console. */
const PRODUCT_ID = 'app.fivetill.remove_ads';

type PurchaseStatus = 'owned' | 'not_owned' | 'pending' | 'canceled';

/** Implemented in modules/store-billing. */
type StoreBillingModule = {
  getDisplayPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<PurchaseStatus>;
  restorePurchases(productId: string): Promise<PurchaseStatus>;
  syncPurchases(productId: string): Promise<PurchaseStatus>;
  addListener(eventName: 'onPurchasesUpdated', listener: () => void): unknown;
};

export function createNativeBilling(): Billing {
  let nativeModule: StoreBillingModule | null = null;
  let updateHandler: (() => Promise<void>) | null = null;
  // StoreKit reports a pending purchase once, as the result of the purchase, and never lists it.
  let isAwaitingApproval = false;

  /** Loads on first use, so that a missing module rejects a request and cannot stop the launch. */
  function getModule(): StoreBillingModule {
    if (!nativeModule) {
      nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');
      nativeModule.addListener('onPurchasesUpdated', () => void updateHandler?.());
    }
    return nativeModule;
  }

  function convertToResult(status: PurchaseStatus): BillingResult {
    if (status === 'owned') return { adsRemoved: true };
    const isStillPending = status === 'not_owned' && isAwaitingApproval;
    return { adsRemoved: false, reason: isStillPending ? 'pending' : status };
  }

  return {
    getProduct: async () => ({ displayPrice: await getModule().getDisplayPrice(PRODUCT_ID) }),
    async purchase() {
      const status = await getModule().purchaseProduct(PRODUCT_ID);
      if (status === 'pending' && Platform.OS === 'ios') isAwaitingApproval = true;
      return convertToResult(status);
    },
    restore: async () => convertToResult(await getModule().restorePurchases(PRODUCT_ID)),
    syncPurchases: async () => convertToResult(await getModule().syncPurchases(PRODUCT_ID)),
    setUpdateHandler(handler) {
      updateHandler = handler;
    },
  };
}
