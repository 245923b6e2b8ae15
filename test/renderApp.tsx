import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { createTestDatabase, readStoredRecords, storeRecords } from './testDatabase';

async function mountApp(services) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
}

/**
 * Renders the whole app on real SQLite, in English, on 22 March 2027. `records` seeds the database, `services`
 * replaces test services, and the remaining options go to `createTestServices`.
 */
export async function renderApp({ records, services: serviceOverrides, ...options } = {}) {
  const database = options.database ?? (await createTestDatabase());
  if (records !== undefined) {
    await storeRecords(database, records);
  }
  const services = { ...createTestServices({ ...options, database }), ...serviceOverrides };
  await mountApp(services);
  return {
    services,
    database,
    readRecords: () => readStoredRecords(database),
    async restart() {
      screen.unmount();
      await mountApp(services);
    },
  };
}

/** Presses a control and waits for the writes that it starts. */
export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function enterText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}
