import { createAbsenceDay, createRecords } from '../../dev/demo/recordBuilders';
import { Ledger } from '../payroll/ledger';
import { toKurus } from '../payroll/money';
import { BUNDLED_TAX_TABLES } from '../payroll/taxTables';
import { compareLines, getVerdict, mergeContributions } from './comparison';

const RECORDS = createRecords({
  profile: { monthlyAmount: toKurus(60_000) },
  days: [createAbsenceDay('2027-03-17', 'missing')],
});
const MONTH = new Ledger(RECORDS, BUNDLED_TAX_TABLES).findCalculation('2027-03');

const findLine = (slip, key) => compareLines(MONTH.result, slip).find((line) => line.key === key);

test('compares base pay after the cut when the payslip prints no cut', () => {
  expect(findLine({ basePay: toKurus(58_000) }, 'basePay').diff).toBe(0);
});

test('compares base pay before the cut when the payslip prints the cut', () => {
  expect(findLine({ basePay: toKurus(60_000), absenceCut: toKurus(2_000) }, 'basePay').diff).toBe(0);
});

test('gives an absent line no difference', () => {
  expect(findLine({ net: 1 }, 'incomeTax')).toMatchObject({ slipValue: null, diff: null });
});

test.each([
  [100, { kind: 'matches' }],
  [101, { kind: 'over', amount: 101 }],
  [-101, { kind: 'short', amount: 101 }],
])('judges a net difference of %i kuruş', (difference, expected) => {
  expect(getVerdict(compareLines(MONTH.result, { net: MONTH.result.net + difference }))).toEqual(expected);
});

test('does not call a payslip matching when a line other than net pay differs', () => {
  expect(getVerdict(compareLines(MONTH.result, { net: MONTH.result.net, stampDuty: 0 })).kind).toBe(
    'linesDiffer',
  );
});

test('recognizes an SGK share of 15% as including the unemployment share', () => {
  const slip = mergeContributions({ sgkWorker: toKurus(8_700) }, MONTH, false);

  expect(findLine(slip, 'contributionTotal').diff).toBe(0);
});

test('keeps an SGK share of 14% apart when the unemployment share is not printed', () => {
  expect(mergeContributions({ sgkWorker: toKurus(8_120) }, MONTH, false)).toEqual({
    sgkWorker: toKurus(8_120),
  });
});
