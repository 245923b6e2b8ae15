import { DEMO_RECORDS } from '../dev/demo/demoRecords';
import { SAMPLE_PAYSLIP_ROWS } from '../dev/demo/samplePayslip';
import { enterText, press, renderApp } from './renderApp';
import { TEST_CONTEXT } from './testContext';

export const TYPICAL_RECORDS = DEMO_RECORDS.typical(TEST_CONTEXT);

/** Lays out each row as a label with its value to the right. */
export function createTextBoxes(rows = SAMPLE_PAYSLIP_ROWS) {
  return rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const width = text.length * 6;
      const x = columnIndex === 0 ? 40 + width / 2 : 400 - width / 2;
      return { text, x, y: 60 + rowIndex * 24, width, height: 12 };
    }),
  );
}

async function navigateToPayslipCheck() {
  await press(/Calculate and Finish|View breakdown/);
  await press('Check payslip');
}

export async function openPayslipCheck(options = {}) {
  const app = await renderApp({ records: TYPICAL_RECORDS, pro: true, ...options });
  await navigateToPayslipCheck();
  return app;
}

export async function pickPdf({ services }, size?) {
  services.files.queuePickedFile('bordro.pdf', new Uint8Array([1]), size);
  await press(/^Choose a PDF/);
}

/** Picks a PDF with one page of text per element of `pages`. */
export async function pickTextPdf(app, pages = [SAMPLE_PAYSLIP_ROWS]) {
  app.services.pdfReader.readPdf.mockResolvedValue(
    pages.map((rows) => ({ kind: 'text', boxes: createTextBoxes(rows) })),
  );
  await pickPdf(app);
}

export async function compareTypedLines(textsByLabel) {
  await press(/^Type it in/);
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
  await press('Compare');
}
