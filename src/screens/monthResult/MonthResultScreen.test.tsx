import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEMO_RECORDS } from '../../../dev/demo/demoRecords';
import { createItem, createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const TYPICAL_RECORDS = DEMO_RECORDS.typical(TEST_CONTEXT);

async function openResult(options) {
  const app = await renderApp({ records: TYPICAL_RECORDS, ...options });
  await press('Calculate and Finish');
  return app;
}

async function listClosedMonths(app) {
  return (await app.readRecords()).closedMonths.map(({ month }) => month);
}

test('shows each line of the month', async () => {
  const expectedAmounts = {
    basePay: '₺67,500.00',
    absenceCut: '−₺2,250.00',
    overtimeWeekday: '₺5,400.00',
    overtimeRest: '₺2,700.00',
    premium: '₺4,000.00',
    grossTotal: '₺77,350.00',
    sgkWorker: '−₺10,829.00',
    unemployment: '−₺773.50',
    taxBase: '₺65,747.50',
    cumulativeBaseEnd: '₺180,497.50',
    taxBeforeExemption: '₺9,862.13',
    minWageTaxExemption: '−₺5,478.17',
    incomeTax: '−₺4,383.96',
    stampDuty: '−₺260.98',
    advance: '−₺5,000.00',
    net: '₺56,102.56',
  };

  await openResult();

  for (const [key, amount] of Object.entries(expectedAmounts)) {
    expect(screen.getByTestId(`line-${key}`)).toHaveTextContent(amount, { exact: false });
  }
});

test.each([
  ['overtimeWeekday', '12 × ₺67,500.00 ÷ 225 × 1.5 = ₺5,400.00'],
  ['absenceCut', '₺67,500.00 ÷ 30 × 1 = ₺2,250.00'],
  ['sgkWorker', '₺77,350.00 × 14% = ₺10,829.00'],
  ['cumulativeBaseEnd', '₺114,750.00 + ₺65,747.50 = ₺180,497.50'],
  ['stampDuty', '₺77,350.00 × 0.759% − ₺326.11 = ₺260.98'],
])("shows the formula of %s with the user's numbers", async (key, formula) => {
  await openResult();

  fireEvent.press(screen.getByTestId(`line-${key}`));

  expect(screen.getByText(formula)).toBeOnTheScreen();
});

test('closes the month once on a double tap', async () => {
  const app = await openResult();
  const finishButton = screen.getByRole('button', { name: 'Finish' });

  await act(async () => [fireEvent.press(finishButton), fireEvent.press(finishButton)]);

  expect(await listClosedMonths(app)).toEqual(['2027-01', '2027-02', '2027-03']);
  expect(screen.getByTestId('toast')).toHaveTextContent(/March 2027 is closed/);
});

test('reopens a closed month', async () => {
  const app = await openResult();
  await press('Finish');

  await press('Reopen');

  expect(await listClosedMonths(app)).toEqual(['2027-01', '2027-02']);
});

test('does not let a future month be finished', async () => {
  await renderApp({ records: TYPICAL_RECORDS });
  await press('Next month');

  await press('View breakdown');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('shows a negative net with its reason', async () => {
  const items = [createItem(1, '2027-03', { kind: 'deduction', category: 'advance', amount: 6_000_000 })];

  await openResult({ records: createRecords({ items }) });

  expect(screen.getByTestId('result-net')).toHaveTextContent('−₺5,939.30');
  expect(screen.getByText(/negative because your deductions/)).toBeOnTheScreen();
});

test('shows a share that rounds to zero as less than 1%', async () => {
  const items = [createItem(1, '2027-03', { kind: 'deduction', category: 'advance', amount: 100 })];

  await openResult({ records: createRecords({ items }) });

  expect(screen.getByText('Other <1%')).toBeOnTheScreen();
});

test.each([true, false])('shows Check payslip only to a Pro user (pro: %s)', async (pro) => {
  await openResult({ pro });

  expect(screen.queryAllByRole('button', { name: 'Check payslip' })).toHaveLength(pro ? 1 : 0);
});
