import { SAMPLE_PAYSLIP_ROWS } from '../dev/demo/samplePayslip';
import { fillField, tap } from './fixtures';

export async function openPayslipCheck(page, { t }) {
  await tap(page, new RegExp(`${t('month.calculate')}|${t('month.showResult')}`));
  await tap(page, t('monthResult.checkPayslip'));
  await page.getByText(t('payslip.start.heading')).waitFor();
}

/** Returns the sample payslip with the rows of `replacements`, which is keyed by the label to replace. */
export function replaceRows(replacements) {
  return SAMPLE_PAYSLIP_ROWS.map((row) => replacements[row[0]] ?? row);
}

/** Prints a PDF with Chromium, one page per element of `pages`. */
export async function printPayslipPdf(page, pages = [SAMPLE_PAYSLIP_ROWS]) {
  const renderRow = ([label, value]) => `<tr><td>${label}</td><td align="right">${value}</td></tr>`;
  const renderPage = (rows) =>
    `<section style="break-after: page; font: 14px sans-serif"><h2>ÜCRET BORDROSU</h2>
    <table width="420" cellpadding="5">${rows.map(renderRow).join('')}</table></section>`;
  const printPage = await page.context().newPage();
  await printPage.setContent(pages.map(renderPage).join(''));
  const buffer = await printPage.pdf();
  await printPage.close();
  return { name: 'bordro.pdf', mimeType: 'application/pdf', buffer };
}

/** `file` is a path or the result of `printPayslipPdf`. */
export async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function typeLines(page, { t }, textsByKey) {
  await tap(page, t('payslip.start.manual'));
  for (const [key, text] of Object.entries(textsByKey)) {
    await fillField(page, t(`payroll.lines.${key}`), text);
  }
}
