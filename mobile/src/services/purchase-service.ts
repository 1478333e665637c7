import type { Adapters } from '@/ports/adapters';
import type { BillingResult, Product } from '@/ports/billing';
import type { Repositories } from '@/repositories/create-repositories';

import type { Store } from './store';

export class PurchaseService {
  private isPending = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  connectToDevice(): void {
    const { billing, logger } = this.adapters;
    billing.setUpdateHandler(() =>
      this.syncPurchases().catch((error: unknown) =>
        logger.logError('Handling a purchase update failed', error),
      ),
    );
  }

  /** Also runs for a buyer, to retry an acknowledgment that failed. */
  async handleWake(): Promise<void> {
    // A launch for a background task must not open a store connection.
    if (this.adapters.lifecycle.isInForeground()) await this.syncPurchases();
  }

  getProduct(): Promise<Product> {
    return this.adapters.billing.getProduct();
  }

  isPurchasePending(): boolean {
    return this.isPending;
  }

  async purchaseAdRemoval(): Promise<BillingResult> {
    return this.applyResult(await this.adapters.billing.purchase());
  }

  async restorePurchase(): Promise<BillingResult> {
    const result = await this.applyResult(await this.adapters.billing.restore());
    // Offline, Google Play answers from a cache that may lack the purchase.
    if (!result.adsRemoved && !(await this.adapters.network.getState()).isOnline) {
      throw new Error('restore() found no purchase while the device was offline');
    }
    return result;
  }

  private async syncPurchases(): Promise<void> {
    await this.applyResult(await this.adapters.billing.syncPurchases());
  }

  /** Never clears `adsRemoved`: an offline or signed-out store also reports no purchase. */
  private async applyResult(result: BillingResult): Promise<BillingResult> {
    if (result.adsRemoved) {
      await this.saveAdsRemoved();
      this.setPending(false);
    } else if (result.reason !== 'canceled') {
      this.setPending(result.reason === 'pending');
    }
    return result;
  }

  private async saveAdsRemoved(): Promise<void> {
    const { settings } = this.repositories;
    if ((await settings.getSettings()).adsRemoved) return;
    await this.store.commitChange(() => settings.updateSettings({ adsRemoved: true }));
  }

  private setPending(isPending: boolean): void {
    if (isPending === this.isPending) return;
    this.isPending = isPending;
    this.store.changed.emit();
  }
}
