import { screen } from '@testing-library/react-native';

import { SAMPLE_PAYSLIP_ROWS } from '../../../../dev/demo/samplePayslip';
import {
  compareTypedLines,
  createTextBoxes,
  openPayslipCheck,
  pickTextPdf,
} from '../../../../test/payslipSteps';
import { enterText, press } from '../../../../test/renderApp';

const replaceRow = (label, newRow) => SAMPLE_PAYSLIP_ROWS.map((row) => (row[0] === label ? newRow : row));
const UNKNOWN_LABEL_ROWS = replaceRow('Fazla Mesai', ['Vardiya Telafisi', '6.300,00']);

async function pickMisreadPhoto() {
  const { services } = await openPayslipCheck();
  services.textRecognizer.recognizeText.mockResolvedValue(
    createTextBoxes(replaceRow('Net Ödenen', ['Net Ödenen', '51.815,73'])),
  );
  services.files.queuePickedFile('bordro.jpg', new Uint8Array([1]));
  await press(/^Choose a photo/);
}

async function mapUnknownLabel() {
  const app = await openPayslipCheck();
  await pickTextPdf(app, [UNKNOWN_LABEL_ROWS]);
  await press(/^Vardiya Telafisi/);
  await press('Overtime', 'radio');
  return app;
}

test('leaves an unconfirmed amount out of the comparison', async () => {
  await pickMisreadPhoto();

  await press('Compare');

  expect(await screen.findByTestId('comparison-grossTotal')).toBeOnTheScreen();
  expect(screen.queryByTestId('comparison-net')).toBeNull();
});

test('compares an uncertain amount once it is confirmed', async () => {
  await pickMisreadPhoto();
  await press('Confirm Net take-home');

  await press('Compare');

  expect(await screen.findByTestId('comparison-net')).toHaveTextContent(/Payslip ₺51,815.73/);
});

test('compares an uncertain amount once it is corrected', async () => {
  await pickMisreadPhoto();
  await enterText('Net take-home', '54.815,73 TL');

  await press('Compare');

  expect(await screen.findByTestId('comparison-net')).toHaveTextContent(/Payslip ₺54,815.73/);
});

test('fills the line that an unmatched label is mapped to', async () => {
  await mapUnknownLabel();

  expect(screen.getByLabelText('Overtime')).toHaveDisplayValue('6,300.00');
});

test('applies a mapping to the next payslip', async () => {
  const app = await mapUnknownLabel();
  await press('Compare');
  await press('Save');

  await pickTextPdf(app, [UNKNOWN_LABEL_ROWS]);

  expect(await screen.findByLabelText('Overtime')).toHaveDisplayValue('6,300.00');
});

test('forgets the mappings on request', async () => {
  const app = await mapUnknownLabel();
  await press('Compare');
  await press('Save');

  await press('Forget matched labels');

  expect((await app.readRecords()).labelMappings).toEqual([]);
});

test('compares with the payslip’s own month after the offer is accepted', async () => {
  await pickTextPdf(await openPayslipCheck(), [replaceRow('Dönem', ['Dönem', 'Şubat 2027'])]);
  await press('Compare with February 2027');

  await press('Compare');

  expect(await screen.findByTestId('comparison-net')).toHaveTextContent(/App ₺54,060.70/);
});

test('names the fault of an unreadable amount at its field', async () => {
  await openPayslipCheck();

  await compareTypedLines({ 'Income tax': '12,34,5' });

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('Line by line')).toBeNull();
});

test('compares a negative net amount', async () => {
  await openPayslipCheck();

  await compareTypedLines({ 'Net take-home': '-1.250,50' });

  expect(await screen.findByTestId('comparison-net')).toHaveTextContent(/Payslip −₺1,250.50/);
});

test('rejects a negative amount on a line other than the net', async () => {
  await openPayslipCheck();

  await compareTypedLines({ 'Income tax': '-500' });

  expect(screen.getByRole('alert')).toHaveTextContent(/negative/);
});

test('asks for an amount when every field is empty', async () => {
  await openPayslipCheck();

  await compareTypedLines({});

  expect(await screen.findByText('Type or confirm at least one amount to compare.')).toBeOnTheScreen();
});

test('keeps typed amounts when the user declines to discard them', async () => {
  const { services } = await openPayslipCheck();
  services.dialogs.confirm.mockResolvedValue(false);
  await press(/^Type it in/);
  await enterText('Net take-home', '50000');

  await press('Back');

  expect(screen.getByLabelText('Net take-home')).toHaveDisplayValue('50000');
});
