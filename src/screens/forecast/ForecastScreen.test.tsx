import { screen, within } from '@testing-library/react-native';

import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const RECORDS_WITH_HISTORY = closeMonths(
  createRecords({ days: [createOvertimeDay('2027-01-05', 9)], items: [createItem(1, '2027-02')] }),
  ['2027-01', '2027-02'],
  TEST_CONTEXT,
);

async function openForecast(records = createRecords()) {
  const app = await renderApp({ records, pro: true });
  await press(/^Reports/, 'tab');
  await press(/^Forecast/);
  return app;
}

async function openScenario(records) {
  const app = await openForecast(records);
  await press('Try a raise or overtime');
  return app;
}

function getRow(month) {
  return within(screen.getByTestId(`forecast-${month}`));
}

test('labels a forecast without closed months "no history"', async () => {
  await openForecast();

  expect(screen.getByText('no history')).toBeOnTheScreen();
});

test('shows the averages of the closed months', async () => {
  await openForecast(RECORDS_WITH_HISTORY);

  const averages = within(screen.getByTestId('forecast-averages'));
  expect(averages.getByText('4.5 hours')).toBeOnTheScreen();
  expect(averages.getByText('₺2,000.00')).toBeOnTheScreen();
});

test('gives the chart a text equivalent', async () => {
  await openForecast();

  expect(screen.getByRole('img', { name: /April 2027: ₺54,060.70; May 2027/ })).toBeOnTheScreen();
});

test('says why net pay moves in the row of that month', async () => {
  await openForecast();

  expect(getRow('2027-05').getByText('Your cumulative base enters the 20% bracket.')).toBeOnTheScreen();
});

test('labels the months that use the latest tables', async () => {
  await openForecast();

  expect(getRow('2028-01').getByText(/On 2027 tables/)).toBeOnTheScreen();
});

test('shortens the forecast down to one month', async () => {
  await openForecast();

  for (let monthCount = 12; monthCount > 1; monthCount -= 1) {
    await press('One month fewer');
  }

  expect(screen.getByTestId('forecast-total')).toHaveTextContent('₺54,060.70');
  expect(screen.getByRole('button', { name: 'One month fewer' })).toBeDisabled();
});

test('applies a tried raise from the chosen month', async () => {
  await openScenario();

  await enterText('Raise', '%20');
  await press('Next month');

  expect(getRow('2027-04').getByText('Total gross ₺67,500')).toBeOnTheScreen();
  expect(getRow('2027-05').getByText('Total gross ₺81,000')).toBeOnTheScreen();
});

test('applies tried overtime hours in place of the average', async () => {
  await openScenario(RECORDS_WITH_HISTORY);

  await enterText('Weekday', '10');

  expect(getRow('2027-04').getByText('Total gross ₺74,000')).toBeOnTheScreen();
});

test('shows what a tried raise adds in total', async () => {
  await openScenario(createRecords({ profile: { salaryType: 'net' } }));

  await enterText('Raise', '10');

  expect(screen.getByTestId('scenario-difference')).toHaveTextContent(/\+₺81,000.00/);
});

test('saves nothing that is tried', async () => {
  const app = await openScenario();

  await enterText('Raise', '20');

  expect(await app.readRecords()).toEqual(createRecords());
});

test('returns to the saved salary when the scenario is closed', async () => {
  await openScenario();
  await enterText('Raise', '20');

  await press('Close the scenario');

  expect(getRow('2027-04').getByText('Total gross ₺67,500')).toBeOnTheScreen();
});

test('shows an error at the field and no difference for hours out of range', async () => {
  await openScenario();

  await enterText('Holiday', '900');

  expect(screen.getByRole('alert')).toHaveTextContent(/744/);
  expect(screen.getByTestId('scenario-difference')).toHaveTextContent(/Correct the marked field/);
});
