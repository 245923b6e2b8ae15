import { createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { Ledger } from './ledger';
import { toKurus } from './money';
import {
  calculateDecemberAfterMidYearHire,
  calculateLongMonthAbsenceEffect,
  calculateMealPayExample,
  calculateNetContractGain,
  calculateSickReportEffect,
  createExampleContext,
} from './ruleExamples';
import { BUNDLED_TAX_TABLES } from './taxTables';

function createContext(rule, month = '2027-02', records = createRecords()) {
  return createExampleContext(new Ledger(records, BUNDLED_TAX_TABLES), month, rule);
}

test("an example ignores the month's own entries and items", () => {
  const records = createRecords({
    days: [createOvertimeDay('2027-02-02', 3)],
    items: [createItem(1, '2027-02')],
  });

  expect(createContext({}, '2027-02', records).sample.result.grossTotal).toBe(toKurus(67_500));
});

test('an example before the employment start uses a full month of hire', () => {
  const { input, result } = createContext({ employmentStart: '2027-05-20' }).sample;

  expect([input.month, result.paidDayCount]).toEqual(['2027-05', 30]);
});

test('a year without tables has no example', () => {
  expect(createContext({}, '2028-02')).toBeUndefined();
});

test.each([
  ['unpaid', 3],
  ['firstTwoDaysPaid', 1],
  ['paid', 0],
])('a three-day sick report under %s costs %i net daily wages', (sickPayMode, unpaidDayCount) => {
  const netDailyWage = toKurus(1_608.55);

  expect(-calculateSickReportEffect(createContext({ sickPayMode })) / netDailyWage).toBeCloseTo(
    unpaidDayCount,
  );
});

test('the absence example uses a 31-day month in February too', () => {
  expect(calculateLongMonthAbsenceEffect(createContext({ absenceDayBasis: 'calendar' }))).toBe(0);
});

test('the net contract example converts a gross salary to its net', () => {
  // 10 × (54,060.70 ÷ 225) × 1.5
  expect(calculateNetContractGain(createContext({ netContractBasis: 'net' }))).toBe(toKurus(3_604.05));
});

test('the exemption example is lower when counted from the month of hire', () => {
  const getExemption = (exemptionBasis) =>
    calculateDecemberAfterMidYearHire(createContext({ exemptionBasis })).minWageTaxExemption;

  expect(getExemption('hireMonth')).toBeLessThan(getExemption('calendarYear'));
});

test.each([
  [6, 24],
  [5, 20],
])('a %i-day week has %i meal days in February 2027', (weeklyWorkDayCount, expectedDayCount) => {
  expect(calculateMealPayExample(createContext({ weeklyWorkDayCount })).dayCount).toBe(expectedDayCount);
});
