import path from 'node:path';

import { readCaseFile } from './caseFile';
import { checkCase } from './checkCase';

describe.each(['payroll-published.json', 'payroll-rules.json', 'termination.json'])('%s', (fileName) => {
  test.each(readCaseFile(path.join(__dirname, '../../test/cases', fileName)))('$name', (payrollCase) => {
    expect(checkCase(payrollCase)).toEqual([]);
  });
});

test('reports a line that misses its expected value by one kuruş', () => {
  const payrollCase = {
    name: 'wrong net',
    profile: { salaryType: 'gross', monthlyAmount: 40_000 },
    expected: { '2027-01': { net: 34_000.01 } },
  };

  expect(checkCase(payrollCase)).toEqual(['2027-01 net: expected 34000.01, received 34000']);
});
