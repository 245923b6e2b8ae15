/** The product IDs registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  yearly: 'elegecen.pro.yearly',
  monthly: 'elegecen.pro.monthly',
  lifetime: 'elegecen.pro.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;
export type ProductId = (typeof PRODUCT_IDS)[Plan];

export const PLANS = Object.keys(PRODUCT_IDS) as Plan[];

export interface Product {
  id: ProductId;
  title: string;
  /** Formatted by the store in the account's currency. */
  price: string;
}

export interface Purchase {
  productId: ProductId;
  /** ISO 8601 end of the paid period. Null for the lifetime product and for every purchase on Google Play. */
  expiresAt: string | null;
}

export type BillingFailure = 'cancelled' | 'pending' | 'unreachable' | 'refused';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    options?: ErrorOptions,
  ) {
    super(`Billing request did not complete: ${failure}`, options);
    this.name = 'BillingError';
  }
}

/** The app store's billing. Store requests reject with a `BillingError`, and never answer while offline. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Purchase>;
  restore(): Promise<Purchase | null>;
  currentEntitlement(): Promise<Purchase | null>;
  /** Calls `listener` after a change outside `purchase`, such as a refund. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
  /** Opens the store's page on which the user changes or cancels a subscription. */
  openSubscriptionSettings(): Promise<void>;
}
