import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openHarness } from './checkPayslips/openHarness';
import { payslipCaseSchema, scoreCase } from './checkPayslips/scoreCase';

/** Prints each field that is not correct and the totals, and returns whether the directory passes. */
async function checkDirectory(directory: string): Promise<boolean> {
  const expectedJson: unknown = JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));
  const cases = payslipCaseSchema.array().parse(expectedJson);
  const textLayer = { correct: 0, wrong: 0, missing: 0 };
  const ocr = { correct: 0, wrong: 0, missing: 0 };
  let errorMismatchCount = 0;

  const harness = await openHarness();
  try {
    for (const payslipCase of cases) {
      const { file, password, error } = payslipCase;
      const { pages, payslips, errorCode } = await harness.readFile(path.resolve(directory, file), password);
      if (errorCode !== error) {
        console.log(`${file}: expected error ${error ?? 'none'}, received ${errorCode ?? 'none'}`);
        errorMismatchCount += error === undefined ? 0 : 1;
      }
      const isOcr = !/\.pdf$/i.test(file) || pages.some((page) => page.source === 'ocr');
      const payslip = payslips.find(({ month }) => month === payslipCase.month) ?? payslips[0];
      for (const { outcome, description } of scoreCase(payslipCase, payslip)) {
        (isOcr ? ocr : textLayer)[outcome] += 1;
        if (outcome !== 'correct') {
          console.log(`${file}: ${outcome} ${description}`);
        }
      }
    }
  } finally {
    await harness.close();
  }

  for (const [name, { correct, wrong, missing }] of Object.entries({ 'text layer': textLayer, ocr })) {
    console.log(`${name}: ${correct} correct, ${wrong} wrong, ${missing} missing`);
  }
  return errorMismatchCount + textLayer.wrong + textLayer.missing + ocr.wrong === 0;
}

const directoryArgument = process.argv[2];
if (directoryArgument === undefined) {
  console.error('Usage: npm run -s check:payslips -- DIRECTORY');
  process.exit(2);
}

void checkDirectory(path.resolve(process.env.INIT_CWD ?? '.', directoryArgument)).then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
