export interface Product {
  id: string;
  title: string;
  /** Localized by the store, for example "$29.99 a year". */
  priceText: string;
}

export interface Entitlements {
  planName: string;
  /** What the user can buy. When empty, the app offers neither Purchase nor Restore. */
  availableProducts: Product[];
}

export type BillingResult =
  { status: 'completed'; entitlements: Entitlements } | { status: 'refused' | 'timeout' };

export interface Billing {
  getEntitlements(): Promise<Entitlements>;
  purchase(productId: string): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
