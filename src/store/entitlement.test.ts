import { PRODUCT_IDS } from '../services/billing';
import { applyOfflineLimit, createEntitlement } from './entitlement';

const VERIFIED_ENTITLEMENT = createEntitlement(
  { productId: PRODUCT_IDS.monthly, expiresAt: '2027-03-14T12:00:00.000Z' },
  new Date('2027-03-10T12:00:00Z'),
);

function applyClockReadings(...timestamps) {
  return timestamps.reduce(
    (entitlement, timestamp) => applyOfflineLimit(entitlement, new Date(timestamp)),
    VERIFIED_ENTITLEMENT,
  );
}

test('keeps Pro at exactly 7 days offline', () => {
  expect(applyClockReadings('2027-03-17T12:00:00.000Z').isPro).toBe(true);
});

test('ends Pro one millisecond after 7 days offline', () => {
  expect(applyClockReadings('2027-03-17T12:00:00.001Z').isPro).toBe(false);
});

test('keeps Pro offline across the renewal date', () => {
  expect(applyClockReadings('2027-03-15T12:00:00Z').isPro).toBe(true);
});

test('ends Pro when the clock is set back within the 7 days', () => {
  expect(applyClockReadings('2027-03-16T12:00:00Z', '2027-03-11T12:00:00Z').isPro).toBe(false);
});

test('does not restore lapsed Pro when the clock is set back', () => {
  expect(applyClockReadings('2027-03-17T12:10:00Z', '2027-03-17T11:50:00Z').isPro).toBe(false);
});

test('tolerates a small clock correction', () => {
  expect(applyClockReadings('2027-03-12T12:00:00Z', '2027-03-12T11:55:00Z').isPro).toBe(true);
});

test('does not let small clock corrections accumulate', () => {
  const entitlement = applyClockReadings(
    '2027-03-12T12:00:00Z',
    '2027-03-12T11:20:00Z',
    '2027-03-12T10:40:00Z',
  );

  expect(entitlement.isPro).toBe(false);
});
