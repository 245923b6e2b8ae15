import { screen } from '@testing-library/react-native';

import { SAMPLE_PAYSLIP_ROWS } from '../../../../dev/demo/samplePayslip';
import { createTextBoxes, openPayslipCheck, pickPdf, pickTextPdf } from '../../../../test/payslipSteps';
import { enterText, press } from '../../../../test/renderApp';
import { PayslipReadError } from '../../../services/payslipFile/PayslipReadError';

const FEBRUARY_ROWS = [
  ['Dönem', 'Şubat 2027'],
  ['Toplam Kazanç', '67.500,00'],
  ['SGK İşçi Payı', '9.450,00'],
  ['Net Ödenen', '54.060,70'],
];

const listFiles = (app) => [...app.services.files.contentByUri.keys()];

async function pickProtectedPdf() {
  const app = await openPayslipCheck();
  app.services.pdfReader.readPdf.mockImplementation(async ({ password }) => {
    if (password !== '123456') {
      throw new PayslipReadError(
        password === undefined ? 'passwordRequired' : 'passwordIncorrect',
        'password',
      );
    }
    return [{ kind: 'text', boxes: createTextBoxes() }];
  });
  await pickPdf(app);
  return app;
}

async function submitPassword(password) {
  await enterText('PDF password', password);
  await press('Open the PDF');
}

test('deletes the PDF copy once its lines are shown', async () => {
  const app = await openPayslipCheck();

  await pickTextPdf(app);

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('54,815.73');
  expect(listFiles(app)).toEqual([]);
});

test('says that a photo without text could not be read, and deletes it', async () => {
  const app = await openPayslipCheck();
  app.services.files.queuePickedFile('blank.jpg', new Uint8Array([1]));

  await press(/^Choose a photo/);

  expect(await screen.findByText('Could not read the payslip; try a clearer photo')).toBeOnTheScreen();
  expect(listFiles(app)).toEqual([]);
});

test.each([
  [new PayslipReadError('tooManyPages', 'pageCount'), 'The PDF has more than 5 pages'],
  [new PayslipReadError('invalidFile', 'header'), 'The file could not be opened'],
  [new Error('The WebView was terminated'), 'Reading stopped early'],
])('explains %s and deletes the PDF copy', async (error, message) => {
  const app = await openPayslipCheck();
  app.services.pdfReader.readPdf.mockRejectedValue(error);

  await pickPdf(app);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listFiles(app)).toEqual([]);
});

test('refuses and deletes a file above 20 MB', async () => {
  const app = await openPayslipCheck();

  await pickPdf(app, 21 * 1024 * 1024);

  expect(await screen.findByText('The file is larger than 20 MB')).toBeOnTheScreen();
  expect(listFiles(app)).toEqual([]);
});

test('stops reading and deletes the PDF copy on Cancel', async () => {
  const app = await openPayslipCheck();
  const { readPdf } = app.services.pdfReader;
  readPdf.mockReturnValue(new Promise(() => undefined));
  await pickPdf(app);

  await press('Cancel');

  expect(readPdf.mock.calls[0][1].signal.aborted).toBe(true);
  expect(listFiles(app)).toEqual([]);
});

test('shows which page is being read', async () => {
  const app = await openPayslipCheck();
  app.services.pdfReader.readPdf.mockImplementation(
    (_, { onPageStart }) => new Promise(() => onPageStart(1, 3)),
  );

  await pickPdf(app);

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});

test('opens a protected PDF after a wrong password', async () => {
  const app = await pickProtectedPdf();
  await submitPassword('000000');
  await screen.findByText('Wrong password. Try again.');

  await submitPassword('123456');

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('54,815.73');
  expect(listFiles(app)).toEqual([]);
});

test('deletes a protected PDF when the password prompt is left', async () => {
  const app = await pickProtectedPdf();
  await screen.findByLabelText('PDF password');

  await press('Back');

  expect(listFiles(app)).toEqual([]);
});

test('returns to the choice of payslips from the chosen one', async () => {
  await pickTextPdf(await openPayslipCheck(), [SAMPLE_PAYSLIP_ROWS, FEBRUARY_ROWS]);
  await press(/^February 2027/);

  await press('Back');

  expect(await screen.findByText(/^The file holds several payslips/)).toBeOnTheScreen();
});

test('lets the user choose among several payslips', async () => {
  await pickTextPdf(await openPayslipCheck(), [SAMPLE_PAYSLIP_ROWS, FEBRUARY_ROWS]);

  await press(/^February 2027/);

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('54,060.70');
});
