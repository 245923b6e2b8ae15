import { createRecords } from '../../dev/demo/recordBuilders';
import { toKurus } from './money';
import { findNearestMonth, getSalaryPeriod, listSalaryPeriods } from './salaryHistory';

const records = createRecords({
  salaryChanges: [
    { effectiveMonth: '2027-01', salaryType: 'gross', monthlyAmount: toKurus(81_000) },
    { effectiveMonth: '2027-07', salaryType: 'net', monthlyAmount: toKurus(70_000) },
  ],
});

test('each salary lasts until the month before the next', () => {
  expect(listSalaryPeriods(records).map(({ lastMonth }) => lastMonth)).toEqual(['2026-12', '2027-06', null]);
});

test('only salaries of the same type have a change percentage', () => {
  expect(listSalaryPeriods(records).map(({ changePercent }) => changePercent)).toEqual([null, 20, null]);
});

test('a scheduled raise is not the current salary', () => {
  expect(getSalaryPeriod(records, '2027-06').effectiveMonth).toBe('2027-01');
});

test.each([
  [null, '2026-12'],
  ['2027-01', '2027-03'],
  ['2027-07', '2027-07'],
])('the month nearest to March 2027 at the salary of %s is %s', (effectiveMonth, expectedMonth) => {
  expect(findNearestMonth(records, effectiveMonth, '2027-03')).toBe(expectedMonth);
});

test('a salary replaced by the employment start has no month', () => {
  const laterHire = { ...records, profile: { ...records.profile, employmentStart: '2027-02-01' } };

  expect(findNearestMonth(laterHire, null, '2027-03')).toBeUndefined();
});
