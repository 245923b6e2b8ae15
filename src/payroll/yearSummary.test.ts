import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { listDatesInMonth } from './dates';
import { Ledger } from './ledger';
import { sumBy, toKurus } from './money';
import { getOvertimeUsage, summarizeYear } from './yearSummary';

const { tables, today } = TEST_CONTEXT;

function summarizeTestYear(records, year = 2027) {
  return summarizeYear(new Ledger(records, tables), year, today);
}

const RECORDS = closeMonths(
  createRecords({
    days: [
      createOvertimeDay('2027-01-05', 2.5),
      createOvertimeDay('2027-03-02', 3),
      createOvertimeDay('2027-04-01', 4),
    ],
    items: [createItem(1, '2027-03'), createItem(2, '2027-03', { kind: 'deduction', category: 'advance' })],
  }),
  ['2027-01'],
  TEST_CONTEXT,
);

test('lists the months up to the current one with their states', () => {
  expect(summarizeTestYear(RECORDS).months.map(({ month, state }) => [month, state])).toEqual([
    ['2027-01', 'closed'],
    ['2027-02', 'estimated'],
    ['2027-03', 'open'],
  ]);
});

test('each total is the sum of its months', () => {
  const { months, totals } = summarizeTestYear(RECORDS);

  const sums = Object.keys(totals).map((key) => [key, sumBy(months, (month) => month.totals[key])]);
  expect(totals).toEqual(Object.fromEntries(sums));
});

test('the earnings add up to the gross total', () => {
  const { basePay, absenceCut, overtimePay, extras, grossTotal } = summarizeTestYear(RECORDS).totals;

  expect(basePay - absenceCut + overtimePay + extras).toBe(grossTotal);
});

test('the deductions are the statutory lines and the other deductions', () => {
  const { sgkWorker, unemployment, incomeTax, stampDuty, otherDeductions, deductions } =
    summarizeTestYear(RECORDS).totals;

  expect(sgkWorker + unemployment + incomeTax + stampDuty + otherDeductions).toBe(deductions);
});

test('counts a month without entries at the salary', () => {
  expect(summarizeTestYear(createRecords()).months[0].totals.net).toBe(toKurus(54_060.7));
});

test('keeps a closed month that precedes the employment start', () => {
  const records = { ...RECORDS, profile: { ...RECORDS.profile, employmentStart: '2027-03-01' } };

  expect(summarizeTestYear(records).months.map(({ month }) => month)).toEqual(['2027-01', '2027-03']);
});

test.each([
  [2028, 'future'],
  [2023, 'missingTables'],
  [2020, 'beforeEmployment'],
])('explains why %d has no months', (year, emptyReason) => {
  expect(summarizeTestYear(RECORDS, year)).toMatchObject({ months: [], emptyReason });
});

test('overtime usage excludes future months', () => {
  expect(getOvertimeUsage(new Ledger(RECORDS, tables), 2027, today)).toMatchObject({
    hours: 5.5,
    remainingHours: 264.5,
  });
});

test('overtime usage is reported above the limit in a year without tables', () => {
  const days = listDatesInMonth('2023-07').map((date) => createOvertimeDay(date, 9));

  expect(getOvertimeUsage(new Ledger(createRecords({ days }), tables), 2023, today).remainingHours).toBe(-9);
});
