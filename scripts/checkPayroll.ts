import path from 'node:path';

import { readCaseFile } from './payrollCases/caseFile';
import { checkCase } from './payrollCases/checkCase';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s check:payroll -- FILE...');
  process.exit(2);
}

const cases = filePaths.flatMap((filePath) =>
  readCaseFile(path.resolve(process.env.INIT_CWD ?? '.', filePath)),
);
let failedCount = 0;
for (const payrollCase of cases) {
  const mismatches = checkCase(payrollCase);
  mismatches.forEach((mismatch) => console.log(`${payrollCase.name}: ${mismatch}`));
  failedCount += mismatches.length > 0 ? 1 : 0;
}
console.log(`${cases.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
