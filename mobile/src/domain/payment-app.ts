export type PaymentApp = {
  name: string;
  /** The link that opens the app, such as `paybyphone://`. */
  scheme: string | null;
  androidPackage: string | null;
  appStoreId: string | null;
};
