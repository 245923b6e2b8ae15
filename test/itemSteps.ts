import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRecords } from '../dev/demo/recordBuilders';
import { press, renderApp } from './renderApp';

/** Renders the app and opens the current month's Extras & Deductions. */
export async function openItems(records = createRecords(), options = {}) {
  const app = await renderApp({ records, ...options });
  await press(/^Extras & Deductions/);
  return app;
}

export async function setSwitch(name, value) {
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', value));
}
