import { screen, within } from '@testing-library/react-native';

import { createItemFields, createRecords } from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { toKurus } from '../../payroll/money';

const END_DATE = 'Last day of work';
const GROSS_SALARY = 'Last gross salary';
const EXTRAS = 'Regular monthly extras (gross)';
const CEILING = 'Current severance ceiling';

const HIGH_EARNER = { profile: { monthlyAmount: toKurus(120_000), employmentStart: '2026-03-23' } };
const JULY_RAISE = { effectiveMonth: '2027-07', salaryType: 'gross', monthlyAmount: toKurus(70_000) };

async function openSeverance(recordFields) {
  await renderApp({ records: createRecords(recordFields), pro: true });
  await press(/^Reports/, 'tab');
  await press(/^Severance/);
}

function getSection(testId) {
  return within(screen.getByTestId(testId));
}

test('shows the length of service up to today', async () => {
  await openSeverance();

  expect(screen.getByText('6 years 22 days')).toBeOnTheScreen();
});

test.each([
  ['severance-pay', '₺67,500.00 × 2,213 days ÷ 365', '₺406,147.19'],
  ['notice-pay', '₺67,500.00 ÷ 30 × 56 days', '₺103,237.41'],
])('shows the formula and the net amount of %s', async (testId, formula, net) => {
  await openSeverance();

  expect(getSection(testId).getByText(formula)).toBeOnTheScreen();
  expect(getSection(testId).getByText(net)).toBeOnTheScreen();
});

test('recalculates while the salary is typed', async () => {
  await openSeverance({ profile: { employmentStart: '2026-03-23' } });

  await enterText(GROSS_SALARY, '45.000 TL');

  expect(screen.getByTestId('termination-total')).toHaveTextContent('₺80,039.67');
});

test('prefills the extras from recurring items', async () => {
  const transport = createItemFields({ category: 'transport', amount: toKurus(2_500) });

  await openSeverance({ recurringItems: [{ id: 1, startMonth: '2027-01', endMonth: null, ...transport }] });

  expect(screen.getByLabelText(EXTRAS)).toHaveDisplayValue('2,500');
  expect(getSection('notice-pay').getByText('₺70,000.00 ÷ 30 × 56 days')).toBeOnTheScreen();
});

test('moves the prefilled salary with the end date, in both directions', async () => {
  await openSeverance({ salaryChanges: [JULY_RAISE] });

  await enterText(END_DATE, '2027-08-31');
  expect(getSection('notice-pay').getByText('₺70,000.00 ÷ 30 × 56 days')).toBeOnTheScreen();
  await enterText(END_DATE, '2027-06-30');
  expect(screen.getByLabelText(GROSS_SALARY)).toHaveDisplayValue('67,500');
});

test('keeps a typed salary when the end date changes', async () => {
  await openSeverance({ salaryChanges: [JULY_RAISE] });

  await enterText(GROSS_SALARY, '50000');
  await enterText(END_DATE, '2027-08-31');

  expect(screen.getByLabelText(GROSS_SALARY)).toHaveDisplayValue('50000');
});

test.each([
  [END_DATE, '2021-02-28', 'Cannot be before your start date, 1 March 2021.'],
  [END_DATE, '2023-12-31', 'The app has no ceiling or tax tables before 2024.'],
  [GROSS_SALARY, '-5', /negative/],
  [EXTRAS, '1.2.3', /amount/],
])('shows no result and an error at %s for %s', async (label, text, message) => {
  await openSeverance();

  await enterText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.queryByTestId('termination-total')).toBeNull();
});

test('marks a prefilled salary that is above the amount limit', async () => {
  await openSeverance({ profile: { salaryType: 'net', monthlyAmount: toKurus(9_000_000) } });

  expect(await screen.findByRole('alert')).toHaveTextContent(/10,000,000/);
});

test('names the day on which the first year is complete', async () => {
  await openSeverance({ profile: { employmentStart: '2026-09-01' } });

  expect(screen.getByText(/You complete it on 31 August 2027/)).toBeOnTheScreen();
  expect(screen.queryByTestId('severance-pay')).toBeNull();
});

test('says in the summary why there is no severance pay in the first year', async () => {
  await openSeverance({ profile: { employmentStart: '2026-09-01' } });

  expect(screen.getByText('Under a year')).toBeOnTheScreen();
});

test('starts on the start date of a job that has not begun', async () => {
  await openSeverance({ profile: { employmentStart: '2027-05-10' } });

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test('labels the result as a minimum above the last known ceiling', async () => {
  await openSeverance(HIGH_EARNER);

  expect(screen.getByText('At least')).toBeOnTheScreen();
});

test('asks for no ceiling below the last known one', async () => {
  await openSeverance();

  expect(screen.queryByLabelText(CEILING)).toBeNull();
});

test('applies an entered ceiling', async () => {
  await openSeverance(HIGH_EARNER);

  await enterText(CEILING, '80,000');

  expect(getSection('severance-pay').getByText('₺80,000.00 × 365 days ÷ 365')).toBeOnTheScreen();
  expect(screen.queryByText('At least')).toBeNull();
});

test('keeps the minimum when the entered ceiling is below the last known one', async () => {
  await openSeverance(HIGH_EARNER);

  await enterText(CEILING, '800');

  expect(screen.getByRole('alert')).toHaveTextContent(/₺73,729.87/);
  expect(screen.getByText('At least')).toBeOnTheScreen();
});

test('names the tables used in a year without tables', async () => {
  await openSeverance();

  await enterText(END_DATE, '2029-06-30');

  expect(
    screen.getByText('Tax tables for 2029 are not available; those of 2027 are used.'),
  ).toBeOnTheScreen();
});
