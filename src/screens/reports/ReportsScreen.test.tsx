import { screen } from '@testing-library/react-native';

import { closeMonths, createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';
import { listDatesInMonth } from '../../payroll/dates';

const RECORDS = closeMonths(
  createRecords({ days: [createOvertimeDay('2027-03-02', 3)] }),
  ['2027-01'],
  TEST_CONTEXT,
);

async function openReports(options = {}) {
  await renderApp({ records: RECORDS, ...options });
  await press('Reports', 'tab');
}

test('names the state of each started month', async () => {
  await openReports();

  const [march, february, january, ...otherRows] = screen.getAllByTestId(/^report-month-/);
  expect(march).toHaveTextContent(/^March.*Open/);
  expect(february).toHaveTextContent(/^February.*Estimated/);
  expect(january).toHaveTextContent(/^January.*Closed/);
  expect(otherRows).toEqual([]);
});

test('shows the net, gross, deductions and overtime totals', async () => {
  await openReports();

  expect(screen.getByTestId('report-total')).toHaveTextContent(
    'Total₺163,147.23Gross ₺203,850 · Deductions ₺40,7033 hours of overtime',
  );
});

test('opens the month of a row', async () => {
  await openReports();

  await press(/February/);

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

test('describes the chart to screen readers', async () => {
  await openReports();

  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    'Take-home pay by month. January: ₺54,060.70; February: ₺54,060.70; March: ₺55,025.83',
  );
});

test('warns above the annual overtime limit', async () => {
  const days = listDatesInMonth('2027-01').map((date) => createOvertimeDay(date, 9));
  await openReports({ records: createRecords({ days }) });

  expect(screen.getByTestId('overtime-limit')).toHaveTextContent(/279 \/ 270.*9 hours over the legal limit/);
});

test('shows all twelve months of an earlier year', async () => {
  await openReports();

  await press('Previous year');

  expect(screen.getAllByTestId(/^report-month-2026-/)).toHaveLength(12);
});

test('leads from a year before the employment start to the year of hire', async () => {
  await openReports({ records: createRecords({ profile: { employmentStart: '2027-02-10' } }) });
  await press('Previous year');

  await press('Show 2027');

  expect(screen.getAllByTestId(/^report-month-2027-/)).toHaveLength(2);
});

test('asks for an update in a year without tax tables', async () => {
  await openReports({ now: '2028-01-05T10:00' });

  expect(
    screen.getByRole('heading', { name: 'Tax tables for 2028 are not available; update the app' }),
  ).toBeOnTheScreen();
});

test('disables the export of a future year', async () => {
  await openReports();

  await press('Next year');

  expect(screen.getByRole('button', { name: 'Export the year' })).toBeDisabled();
});

test.each([
  [false, 2],
  [true, 0],
])('with pro %s shows %d Pro badges', async (pro, badgeCount) => {
  await openReports({ pro });

  expect(screen.queryAllByText('Pro')).toHaveLength(badgeCount);
});
