import { createStore } from 'zustand/vanilla';

import type { Billing, BillingResult, Product } from '@/ports/billing';

import type { DeviceStore } from './device-state';

export const BILLING_OUTCOMES = ['success', 'pending', 'cancel', 'error', 'no response'] as const;

export type StoreAccount = {
  /** How the store answers the next requests. */
  outcome: (typeof BILLING_OUTCOMES)[number];
  ownership: 'not_owned' | 'pending' | 'owned';
};

export class FakeBilling implements Billing {
  readonly account = createStore<StoreAccount>(() => ({
    outcome: 'success',
    ownership: 'not_owned',
  }));
  private updateHandler: (() => Promise<void>) | null = null;

  constructor(private readonly state: DeviceStore) {}

  async getProduct(): Promise<Product> {
    await this.connectToStore();
    return { displayPrice: '$2.99' };
  }

  purchase(): Promise<BillingResult> {
    return this.answerRequest(({ outcome, ownership }) =>
      outcome === 'pending' && ownership !== 'owned' ? 'pending' : 'owned',
    );
  }

  restore(): Promise<BillingResult> {
    return this.answerRequest(({ ownership }) => ownership);
  }

  /** Works offline, because both stores answer from a cache on the phone. */
  async syncPurchases(): Promise<BillingResult> {
    const { ownership } = this.account.getState();
    return ownership === 'owned' ? { adsRemoved: true } : { adsRemoved: false, reason: ownership };
  }

  setUpdateHandler(handler: () => Promise<void>): void {
    this.updateHandler = handler;
  }

  /** Completes a purchase outside the app, as a late payment or a parent's approval does. */
  async approvePurchase(): Promise<void> {
    this.account.setState({ ownership: 'owned' });
    await this.updateHandler?.();
  }

  private async answerRequest(
    getNextOwnership: (account: StoreAccount) => StoreAccount['ownership'],
  ): Promise<BillingResult> {
    await this.connectToStore();
    const account = this.account.getState();
    if (account.outcome === 'error') throw new Error('Simulated billing failure');
    if (account.outcome === 'cancel') return { adsRemoved: false, reason: 'canceled' };
    this.account.setState({ ownership: getNextOwnership(account) });
    return this.syncPurchases();
  }

  private async connectToStore(): Promise<void> {
    const { isOnline, isStoreInstalled } = this.state.getState();
    if (!isOnline || !isStoreInstalled) throw new Error('Simulated store connection failure');
    while (this.account.getState().outcome === 'no response') await this.waitForAccountChange();
  }

  private waitForAccountChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.account.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
