import { screen } from '@testing-library/react-native';

import { createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { createTestDatabase, failStatement, storeRecords } from '../../../test/testDatabase';
import { BUNDLED_TAX_TABLES } from '../../payroll/taxTables';

test('offers a retry when the database cannot be opened, and then shows the same records', async () => {
  const database = await createTestDatabase();
  await storeRecords(database, createRecords());
  failStatement(database, 0);
  await renderApp({ database });
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();

  await press('Try again');

  expect(await screen.findByTestId('month-net')).toHaveTextContent('₺54,060.70');
});

test('shows the retry screen, not Onboarding, for a file that is not a database', async () => {
  const database = await createTestDatabase(new TextEncoder().encode('not a database'.repeat(100)));

  await renderApp({ database });

  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
});

test('starts with the default preferences when key-value storage fails', async () => {
  const storage = { getItem: () => Promise.reject(new Error('I/O error')), setItem: async () => undefined };

  await renderApp({ records: createRecords(), services: { storage } });

  expect(screen.getByTestId('month-net')).toBeOnTheScreen();
});

test('shows the error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const taxTables = { 2027: { ...BUNDLED_TAX_TABLES[2027], sgkCeiling: [] } };

  await renderApp({ records: createRecords(), services: { taxTables } });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
