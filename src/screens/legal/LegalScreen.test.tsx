import { screen } from '@testing-library/react-native';

import { createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';

test.each([
  /independent of any government body/,
  /for reference only/,
  /gib\.gov\.tr/,
  /not legal or financial advice/i,
])('the disclaimer states %s', async (expectedText) => {
  await renderApp({ records: createRecords() });
  await press('Settings', 'tab');

  await press(/^Disclaimer/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
