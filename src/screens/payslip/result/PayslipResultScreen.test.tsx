import { screen } from '@testing-library/react-native';

import { closeMonths } from '../../../../dev/demo/recordBuilders';
import { SAMPLE_PAYSLIP_ROWS } from '../../../../dev/demo/samplePayslip';
import {
  compareTypedLines,
  openPayslipCheck,
  pickTextPdf,
  TYPICAL_RECORDS,
} from '../../../../test/payslipSteps';
import { press } from '../../../../test/renderApp';
import { TEST_CONTEXT } from '../../../../test/testContext';
import { failWrites } from '../../../../test/testDatabase';

const PERSONAL_ROWS = [
  ['Adı Soyadı', 'Ayşe Yılmaz'],
  ['T.C. Kimlik No', '12345678950'],
];

const createSavedRecords = (month, appValue) => ({
  ...TYPICAL_RECORDS,
  payslipComparisons: [
    {
      id: 1,
      month,
      source: 'manual',
      lines: [{ key: 'net', appValue, slipValue: 5_610_256, diff: 5_610_256 - appValue }],
      createdAt: TEST_CONTEXT.timestamp,
    },
  ],
});

async function compareSamplePayslip() {
  const app = await openPayslipCheck();
  await pickTextPdf(app, [[...PERSONAL_ROWS, ...SAMPLE_PAYSLIP_ROWS]]);
  await press('Compare');
  return app;
}

test('shows the shortfall and its cause', async () => {
  await compareSamplePayslip();

  expect(await screen.findByTestId('payslip-verdict-amount')).toHaveTextContent('₺1,286.83');
  expect(screen.getByText('4 hours of overtime may be unpaid')).toBeOnTheScreen();
});

test('discloses another explanation that fits', async () => {
  await compareSamplePayslip();

  await press('1 other explanation fits too');

  expect(screen.getByText('The overtime multiplier may be 1')).toBeOnTheScreen();
});

test('says so when nothing explains the difference', async () => {
  await openPayslipCheck();

  await compareTypedLines({ 'Net take-home': '54868' });

  expect(await screen.findByText('No cause was found')).toBeOnTheScreen();
});

test('matches after the payslip’s cumulative base is adopted for a closed month', async () => {
  await openPayslipCheck({ records: closeMonths(TYPICAL_RECORDS, ['2027-03'], TEST_CONTEXT) });
  await compareTypedLines({ 'Cumulative base': '190000', 'Net take-home': '56102.56' });

  await press('Use the payslip’s value');

  expect(await screen.findByText('Your payslip matches')).toBeOnTheScreen();
});

test('saves nothing of the payslip but amounts', async () => {
  const app = await compareSamplePayslip();

  await press('Save');

  const records = await app.readRecords();
  expect(records.payslipComparisons).toMatchObject([{ month: '2027-03', source: 'pdf' }]);
  expect(JSON.stringify(records)).not.toMatch(/Yılmaz|12345678950|Ödenen/);
});

test('saves typed amounts without asking to discard them', async () => {
  const { services } = await openPayslipCheck();
  await compareTypedLines({ 'Net take-home': '56102.56' });

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Matches' })).toBeOnTheScreen();
  expect(services.dialogs.confirm).not.toHaveBeenCalled();
});

test('keeps the result on screen when saving fails', async () => {
  const app = await compareSamplePayslip();
  failWrites(app.database);

  await press('Save');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('Line by line')).toBeOnTheScreen();
});

test('shares a PDF with the cause', async () => {
  const { services } = await compareSamplePayslip();

  await press('Share');

  expect(services.exporter.sharedFiles).toMatchObject([
    {
      fileName: 'payslip-comparison-2027-03.pdf',
      content: expect.stringContaining('4 hours of overtime may be unpaid'),
    },
  ]);
});

test('reopens a check against the current figures and says that they changed', async () => {
  await openPayslipCheck({ records: createSavedRecords('2027-03', 5_000_000) });

  await press(/^March 2027/);

  expect(await screen.findByText('Your payslip matches')).toBeOnTheScreen();
  expect(screen.getByText(/^This month has changed since you saved/)).toBeOnTheScreen();
});

test('reopens a check as saved when its month cannot be calculated', async () => {
  await openPayslipCheck({ records: createSavedRecords('2019-05', 5_620_256) });

  await press(/^May 2019/);

  expect(await screen.findByTestId('payslip-verdict-amount')).toHaveTextContent('₺100.00');
});

test('returns to the typed amounts to edit them', async () => {
  await openPayslipCheck();
  await compareTypedLines({ 'Net take-home': '54868' });

  await press('Edit the amounts');

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('54868');
});

test('starts a new check from the amounts of a saved one', async () => {
  await openPayslipCheck({ records: createSavedRecords('2027-03', 5_610_256) });
  await press(/^March 2027/);

  await press('Edit as a new check');

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('56,102.56');
});

test('deletes a saved check', async () => {
  const app = await openPayslipCheck({ records: createSavedRecords('2027-03', 5_610_256) });
  await press(/^March 2027/);

  await press('Delete');

  expect((await app.readRecords()).payslipComparisons).toEqual([]);
});
