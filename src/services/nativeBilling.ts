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

export function createNativeBilling(): Billing {
  const store = loadStoreBillingModule();

  return {
    async getProducts() {
      const productIds = Object.values(PRODUCT_IDS);
      const storeProducts = await store.getProducts(productIds).catch(throwBillingError);
      return productIds.flatMap((id) =>
        storeProducts.filter((product) => product.id === id).map((product) => ({ ...product, id })),
      );
    },
    async purchase(productId) {
      // After a downgrade the App Store returns the current product, which runs until its period ends.
      const purchase = findProPurchase([await store.purchase(productId).catch(throwBillingError)]);
      if (!purchase) throw new BillingError('refused');
      return purchase;
    },
    restore: () => store.restorePurchases().then(findProPurchase, throwBillingError),
    currentEntitlement: () => store.getActivePurchases().then(findProPurchase, throwBillingError),
    subscribeToChanges(listener) {
      const subscription = store.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? 'https://apps.apple.com/account/subscriptions'
          : 'https://play.google.com/store/account/subscriptions',
      ),
  };
}
