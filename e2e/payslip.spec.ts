import { closeMonths, createRecords } from '../dev/demo/recordBuilders';
import { createTranslator } from '../src/locales/translator';
import { TEST_CONTEXT } from '../test/testContext';
import { expect, openApp, tap, test } from './fixtures';
import { openPayslipCheck, pickFile, printPayslipPdf } from './payslipSteps';

const TURKISH = createTranslator('tr');

/** The app's income tax for this month is 3,128.08 TRY. */
const HIGH_TAX_ROWS = [
  ['Dönem', 'Mart 2027'],
  ['Normal Kazanç', '67.500,00'],
  ['Toplam Kazanç', '67.500,00'],
  ['SGK İşçi Payı', '9.450,00'],
  ['İşsizlik Primi', '675,00'],
  ['Gelir Vergisi Matrahı', '57.375,00'],
  ['Kümülatif Matrah', '172.125,00'],
  ['Gelir Vergisi', '3.228,08'],
  ['Damga Vergisi', '186,22'],
  ['Net Ödenen', '53.960,70'],
];

test('acceptance 8: a PDF with 100 TRY more income tax highlights the tax row with +100.00', async ({
  page,
}) => {
  await openApp(page, { records: closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT), pro: 'yes' });
  await openPayslipCheck(page, TURKISH);

  await pickFile(page, 'PDF seç', await printPayslipPdf(page, [HIGH_TAX_ROWS]));
  await tap(page, 'Karşılaştır');

  await expect(page.getByTestId('comparison-incomeTax')).toContainText('+₺100,00');
  await expect(page.getByTestId('comparison-incomeTax')).toHaveCSS('background-color', 'rgb(253, 233, 231)');
  await expect(page.getByTestId('comparison-stampDuty')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('acceptance 11: the photo and file pickers work with camera permission denied', async ({ page }) => {
  await openApp(page, { demo: 'typical', pro: 'yes', camera: 'denied' });
  await openPayslipCheck(page, TURKISH);
  await expect(page.getByRole('button', { name: 'Telefon ayarlarını aç' })).toBeVisible();

  await pickFile(page, 'Galeriden seç', []);
  await pickFile(page, 'PDF seç', await printPayslipPdf(page));

  await expect(page.getByRole('textbox', { name: 'Net ele geçen' })).toHaveValue('54.815,73');
});

test('a camera photo is recognized and reveals unpaid overtime', async ({ page }) => {
  await openApp(page, { demo: 'typical', pro: 'yes' });
  await openPayslipCheck(page, TURKISH);

  await tap(page, 'Fotoğraf çek');
  await tap(page, 'Fotoğrafı çek');
  await tap(page, 'Kullan');
  await page.getByRole('button', { name: 'Karşılaştır' }).click({ timeout: 90_000 });

  await expect(page.getByText('4 saat mesai ödenmemiş olabilir')).toBeVisible();
});
