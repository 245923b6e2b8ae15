import { createTestServices } from '../../test/createTestServices';
import { PRODUCT_IDS } from '../services/billing';
import { createStore } from './createStore';
import { loadEntitlement, purchaseProduct, refreshEntitlement, selectIsPro } from './entitlementSlice';

const LAUNCH_TIME = '2027-03-10T12:00';

/** Returns whether a new launch at `time` ends up with Pro. */
async function launchAppAt(services, time) {
  services.clock.now = new Date(time);
  const store = createStore(services);
  await store.dispatch(loadEntitlement());
  await store.dispatch(refreshEntitlement());
  return selectIsPro(store.getState());
}

async function createOfflineProServices() {
  const services = createTestServices({ pro: true });
  await launchAppAt(services, LAUNCH_TIME);
  services.billing.setOutcome('offline');
  return services;
}

test('keeps Pro on the last minute of 7 days offline', async () => {
  const services = await createOfflineProServices();

  expect(await launchAppAt(services, '2027-03-17T11:59')).toBe(true);
});

test('falls back to free on the first minute after 7 days offline', async () => {
  const services = await createOfflineProServices();

  expect(await launchAppAt(services, '2027-03-17T12:01')).toBe(false);
});

test('does not restart the 7 days at an offline launch', async () => {
  const services = await createOfflineProServices();
  await launchAppAt(services, '2027-03-16T12:00');

  expect(await launchAppAt(services, '2027-03-18T12:00')).toBe(false);
});

test('detects a clock set back between launches', async () => {
  const services = await createOfflineProServices();
  await launchAppAt(services, '2027-03-16T12:00');

  expect(await launchAppAt(services, '2027-03-11T12:00')).toBe(false);
});

test('keeps Pro after a clock set back when the store confirms it', async () => {
  const services = createTestServices({ pro: true });
  await launchAppAt(services, LAUNCH_TIME);

  expect(await launchAppAt(services, '2027-01-01T12:00')).toBe(true);
});

test('restores lapsed Pro once the store is reachable', async () => {
  const services = await createOfflineProServices();
  await launchAppAt(services, '2027-03-20T12:00');
  services.billing.setOutcome('success');

  expect(await launchAppAt(services, '2027-03-21T12:00')).toBe(true);
});

test('does not let an earlier query overwrite a purchase', async () => {
  const services = createTestServices({});
  let resolveQuery;
  services.billing.currentEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
  const store = createStore(services);
  const refresh = store.dispatch(refreshEntitlement());

  await store.dispatch(purchaseProduct(PRODUCT_IDS.monthly));
  resolveQuery(null);
  await refresh;

  expect(selectIsPro(store.getState())).toBe(true);
});

test('unlocks Pro when the cache cannot be written', async () => {
  const services = createTestServices({});
  services.storage.setItem = () => Promise.reject(new Error('Disk full'));
  const store = createStore(services);

  await store.dispatch(purchaseProduct(PRODUCT_IDS.monthly));

  expect(selectIsPro(store.getState())).toBe(true);
});
