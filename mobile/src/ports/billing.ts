export type Product = {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
};

/** `pending` is a purchase that awaits payment or a parent's approval. */
export type BillingResult =
  { adsRemoved: true } | { adsRemoved: false; reason: 'not_owned' | 'pending' | 'canceled' };

/** The store's side of "Remove ads". A request rejects if the store fails or cannot be reached. */
export type Billing = {
  getProduct(): Promise<Product>;
  purchase(): Promise<BillingResult>;
  /** Can ask the user to sign in to the store. */
  restore(): Promise<BillingResult>;
  /** Reads the ownership without a prompt, and acknowledges a purchase that still needs it. */
  syncPurchases(): Promise<BillingResult>;
  /** Calls `handler` when a purchase changes outside `purchase`. Opens no store connection. */
  setUpdateHandler(handler: () => Promise<void>): void;
};
