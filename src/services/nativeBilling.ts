import { Linking, Platform } from 'react-native';

import { loadStoreBillingModule, type StorePurchase } from '../../modules/store-billing';
import {
  type Billing,
  BillingError,
  type BillingFailure,
  PRODUCT_IDS,
  type ProductId,
  type Purchase,
} from './billing';

/** A lifetime purchase takes precedence over a subscription that is still running. */
const PRODUCT_IDS_BY_PRECEDENCE = [PRODUCT_IDS.lifetime, PRODUCT_IDS.yearly, PRODUCT_IDS.monthly];

const FAILURES_BY_CODE: Record<string, BillingFailure> = {
  ERR_BILLING_CANCELLED: 'cancelled',
  ERR_BILLING_PENDING: 'pending',
  ERR_BILLING_UNREACHABLE: 'unreachable',
};

function throwBillingError(cause: { code?: string }): never {
  throw new BillingError(FAILURES_BY_CODE[cause.code ?? ''] ?? 'refused', { cause });
}

function toPurchase(productId: ProductId, { expiresAtMs }: StorePurchase): Purchase {
  return { productId, expiresAt: expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString() };
}

function findProPurchase(storePurchases: StorePurchase[]): Purchase | null {
  for (const productId of PRODUCT_IDS_BY_PRECEDENCE) {
    const storePurchase = storePurchases.find((candidate) => candidate.productId === productId);
    if (storePurchase) return toPurchase(productId, storePurchase);
  }
  return null;
}

export const nativeBilling: Billing = {
  async getProducts() {
    const productIds = Object.values(PRODUCT_IDS);
    const storeProducts = await loadStoreBillingModule().getProducts(productIds).catch(throwBillingError);
    return productIds.flatMap((id) =>
      storeProducts.filter((product) => product.id === id).map((product) => ({ ...product, id })),
    );
  },
  async purchase(productId) {
    const storePurchase = await loadStoreBillingModule().purchase(productId).catch(throwBillingError);
    // After a downgrade the App Store returns the current product, which runs until its period ends.
    const purchase = findProPurchase([storePurchase]);
    if (!purchase) throw new BillingError('refused');
    return purchase;
  },
  restore: () => loadStoreBillingModule().restorePurchases().then(findProPurchase, throwBillingError),
  currentEntitlement: () =>
    loadStoreBillingModule().getActivePurchases().then(findProPurchase, throwBillingError),
  subscribeToChanges(listener) {
    const subscription = loadStoreBillingModule().addListener('onPurchasesChange', listener);
    return () => subscription.remove();
  },
  openSubscriptionSettings: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    ),
};
