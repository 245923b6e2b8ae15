import { addMonths } from 'date-fns/addMonths';

import {
  type Billing,
  BillingError,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type Purchase,
} from '../src/services/billing';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'timeout', 'offline', 'refused', 'pending'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const TIMEOUT_MS = 10_000;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.yearly, title: 'Elegeçen Pro (yearly)', price: '₺399,99' },
  { id: PRODUCT_IDS.monthly, title: 'Elegeçen Pro (monthly)', price: '₺49,99' },
  { id: PRODUCT_IDS.lifetime, title: 'Elegeçen Pro (lifetime)', price: '₺899,99' },
];

export interface FakeBilling extends Billing {
  /** Sets the result of later purchases and restores. Only `offline` also fails the queries. */
  setOutcome(outcome: BillingOutcome): void;
  /** Completes the purchase that is pending or still waiting for its timeout. */
  completePurchase(): void;
  /** Changes the purchase outside the app, as a refund (null) or a purchase on another device does. */
  setOwnedProduct(productId: ProductId | null): void;
}

interface FakeBillingOptions {
  outcome?: BillingOutcome;
  ownedProductId?: ProductId | null;
  getNow(): Date;
}

export function createFakeBilling({
  outcome = 'success',
  ownedProductId = null,
  getNow,
}: FakeBillingOptions): FakeBilling {
  const listeners = new Set<() => void>();
  let ownedPurchase = ownedProductId && createPurchase(ownedProductId);
  let completeDeferredRequest: (() => void) | undefined;

  function createPurchase(productId: ProductId): Purchase {
    if (productId === PRODUCT_IDS.lifetime) return { productId, expiresAt: null };
    const monthCount = productId === PRODUCT_IDS.yearly ? 12 : 1;
    return { productId, expiresAt: addMonths(getNow(), monthCount).toISOString() };
  }

  function setOwnedProduct(productId: ProductId | null): void {
    ownedPurchase = productId && createPurchase(productId);
    listeners.forEach((listener) => listener());
  }

  function throwIfOffline(): void {
    if (outcome === 'offline') throw new BillingError('unreachable');
  }

  function waitForCompletionOrTimeout(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new BillingError('unreachable')), TIMEOUT_MS);
      completeDeferredRequest = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function applyOutcome(): Promise<void> {
    throwIfOffline();
    if (outcome === 'cancelled' || outcome === 'refused') throw new BillingError(outcome);
    if (outcome === 'timeout') await waitForCompletionOrTimeout();
  }

  return {
    async getProducts() {
      throwIfOffline();
      return PRODUCTS;
    },
    async purchase(productId) {
      if (outcome === 'pending') {
        completeDeferredRequest = () => setOwnedProduct(productId);
        throw new BillingError('pending');
      }
      await applyOutcome();
      ownedPurchase = createPurchase(productId);
      return ownedPurchase;
    },
    async restore() {
      await applyOutcome();
      return ownedPurchase;
    },
    async currentEntitlement() {
      throwIfOffline();
      return ownedPurchase;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // The fake store has no settings page, so opening it stands for cancelling the subscription.
    async openSubscriptionSettings() {
      if (ownedPurchase?.productId !== PRODUCT_IDS.lifetime) setOwnedProduct(null);
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    completePurchase: () => completeDeferredRequest?.(),
    setOwnedProduct,
  };
}
