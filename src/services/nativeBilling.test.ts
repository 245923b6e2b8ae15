import { loadStoreBillingModule } from '../../modules/store-billing';
import { PRODUCT_IDS } from './billing';
import { nativeBilling } from './nativeBilling';

jest.mock('../../modules/store-billing');

function createBilling(storeModule) {
  jest.mocked(loadStoreBillingModule).mockReturnValue(storeModule);
  return nativeBilling;
}

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
}

test('orders products as yearly, monthly, lifetime', async () => {
  const storeProducts = [PRODUCT_IDS.lifetime, PRODUCT_IDS.monthly, PRODUCT_IDS.yearly].map((id) => ({
    id,
    title: 'Pro',
    price: '₺1,00',
  }));
  const billing = createBilling({ getProducts: async () => storeProducts });

  const products = await billing.getProducts();

  expect(products.map(({ id }) => id)).toEqual([
    PRODUCT_IDS.yearly,
    PRODUCT_IDS.monthly,
    PRODUCT_IDS.lifetime,
  ]);
});

test('converts the App Store expiry to an ISO timestamp', async () => {
  const billing = createBilling({
    purchase: async (productId) => ({ productId, expiresAtMs: Date.UTC(2027, 3, 15) }),
  });

  expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual({
    productId: PRODUCT_IDS.monthly,
    expiresAt: '2027-04-15T00:00:00.000Z',
  });
});

test('gives a Play subscription a null expiry', async () => {
  const billing = createBilling({ getActivePurchases: async () => [{ productId: PRODUCT_IDS.yearly }] });

  expect(await billing.currentEntitlement()).toEqual({ productId: PRODUCT_IDS.yearly, expiresAt: null });
});

test('reports the running product after a deferred downgrade', async () => {
  const billing = createBilling({ purchase: async () => ({ productId: PRODUCT_IDS.yearly }) });

  expect(await billing.purchase(PRODUCT_IDS.monthly)).toMatchObject({ productId: PRODUCT_IDS.yearly });
});

test('prefers the lifetime purchase to a subscription', async () => {
  const billing = createBilling({
    restorePurchases: async () => [{ productId: PRODUCT_IDS.monthly }, { productId: PRODUCT_IDS.lifetime }],
  });

  expect(await billing.restore()).toMatchObject({ productId: PRODUCT_IDS.lifetime });
});

test('grants no entitlement for an unknown product', async () => {
  const billing = createBilling({ getActivePurchases: async () => [{ productId: 'other.product' }] });

  expect(await billing.currentEntitlement()).toBeNull();
});

test.each([
  ['ERR_BILLING_CANCELLED', 'cancelled'],
  ['ERR_BILLING_PENDING', 'pending'],
  ['ERR_BILLING_UNREACHABLE', 'unreachable'],
  ['ERR_BILLING_REFUSED', 'refused'],
  ['ERR_UNEXPECTED', 'refused'],
])('maps the purchase error %s to %s', async (code, failure) => {
  const billing = createBilling({ purchase: rejectWithCode(code) });

  await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ failure });
});

test('rejects an offline entitlement query instead of reporting no entitlement', async () => {
  const billing = createBilling({ getActivePurchases: rejectWithCode('ERR_BILLING_UNREACHABLE') });

  await expect(billing.currentEntitlement()).rejects.toMatchObject({ failure: 'unreachable' });
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const billing = createBilling({ addListener: () => ({ remove }) });

  const unsubscribe = billing.subscribeToChanges(() => {});
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
