import { act, screen } from '@testing-library/react-native';

import { createRecords } from '../../dev/demo/recordBuilders';
import { press, renderApp } from '../../test/renderApp';
import { PRODUCT_IDS } from '../services/billing';

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Elegeçen Pro' });
}

async function openForecast() {
  await press('Reports', 'tab');
  await press(/^Forecast/);
}

test('acceptance 9: a free user who taps Forecast gets the Paywall and no forecast', async () => {
  await renderApp({ records: createRecords() });

  await openForecast();

  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.queryByTestId('forecast-total', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Severance', 'Reports', /^Severance/],
  ['Backup', 'Settings', /^Backup/],
])('shows a free user the Paywall instead of %s', async (_routeName, tabName, buttonName) => {
  await renderApp({ records: createRecords() });
  await press(tabName, 'tab');

  await press(buttonName);

  expect(queryPaywall()).toBeOnTheScreen();
});

test('shows a free user the Paywall instead of PayslipCheck', async () => {
  await renderApp({ records: createRecords() });
  await press(/^Calculate and Finish/i);

  await press(/^Is your payslip right/);

  expect(queryPaywall()).toBeOnTheScreen();
});

test('continues to the requested screen after a purchase', async () => {
  await renderApp({ records: createRecords() });
  await openForecast();

  await press(/^Buy Monthly/);

  expect(screen.getByTestId('forecast-total')).toBeOnTheScreen();
});

test('continues to Backup after a restore during Onboarding', async () => {
  const { services } = await renderApp();
  await press('Restore from backup');
  services.billing.restore = async () => ({ productId: PRODUCT_IDS.lifetime, expiresAt: null });

  await press('Restore purchases');

  expect(screen.getByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
});

test('returns to the previous screen when the Paywall is closed', async () => {
  await renderApp({ records: createRecords() });
  await openForecast();

  await press('Close');

  expect(screen.getByRole('tab', { name: 'Reports' })).toBeSelected();
});

test('locks an open Pro screen after a refund', async () => {
  const { services } = await renderApp({ records: createRecords(), pro: true });
  await openForecast();

  await act(async () => services.billing.setOwnedProduct(null));

  expect(queryPaywall()).toBeOnTheScreen();
});
