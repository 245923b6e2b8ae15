import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { press, renderApp } from '../../test/renderApp';

async function expectPro() {
  await press('Settings', 'tab');
  expect(screen.getByText('Every feature is unlocked')).toBeOnTheScreen();
}

async function expectFreeTier() {
  await press('Settings', 'tab');
  expect(screen.getByText('Payslip check, severance and more')).toBeOnTheScreen();
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('starts as Pro from the cache while the store has not answered', async () => {
  const app = await renderApp({ records: createRecords(), pro: true });
  app.services.billing.currentEntitlement = () => new Promise(() => {});

  await app.restart();

  await expectPro();
});

test('recovers from a corrupt cache by querying the store', async () => {
  const app = await renderApp({ records: createRecords(), pro: true });
  await app.services.storage.setItem('entitlement', '{"isPro":');

  await app.restart();

  await expectPro();
});

test('queries the store on return to the foreground', async () => {
  const { services } = await renderApp({ records: createRecords(), pro: true });
  services.billing.currentEntitlement = async () => null;

  await returnToForeground();

  await expectFreeTier();
});

test('applies the offline limit on return to the foreground', async () => {
  const { services } = await renderApp({ records: createRecords(), pro: true });
  services.billing.setOutcome('offline');
  services.clock.now = new Date('2027-03-30T10:00');

  await returnToForeground();

  await expectFreeTier();
});

test('deletes no record when Pro lapses', async () => {
  const records = createRecords({ days: [createOvertimeDay('2027-03-02', 3)] });
  const app = await renderApp({ records, pro: true });

  await act(async () => app.services.billing.setOwnedProduct(null));

  expect(await app.readRecords()).toEqual(records);
});

test('keeps Pro offline after Delete all data', async () => {
  const app = await renderApp({ records: createRecords(), pro: true });
  app.services.billing.setOutcome('offline');
  await press('Settings', 'tab');
  await press(/^Delete all data/);

  await app.restart();
  await press('Restore from backup');

  expect(screen.getByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
});
