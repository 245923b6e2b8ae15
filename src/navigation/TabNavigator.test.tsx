import { screen } from '@testing-library/react-native';

import { createRecords } from '../../dev/demo/recordBuilders';
import { press, renderApp } from '../../test/renderApp';

function querySettingsContent() {
  return screen.queryByText('Delete all data', { includeHiddenElements: true });
}

test('renders only the Month tab at launch', async () => {
  await renderApp({ records: createRecords() });

  expect(querySettingsContent()).toBeNull();
});

test('renders the other tabs, hidden, after launch', async () => {
  const { services } = await renderApp({ records: createRecords() });

  await services.runDeferredTasks();

  expect(querySettingsContent()).not.toBeVisible();
});

test('shows a save in a tab that was rendered before it', async () => {
  const { services } = await renderApp({ records: createRecords() });
  await services.runDeferredTasks();
  await press('Log today');
  await press('Leave', 'radio');
  await press('Save');

  await press('Reference', 'tab');

  expect(screen.getByLabelText('Used: 1')).toBeOnTheScreen();
});
