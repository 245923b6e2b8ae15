import { createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { listDatesInMonth } from './dates';
import { Ledger } from './ledger';
import { toKurus } from './money';
import { listMonthNotices } from './notices';
import { BUNDLED_TAX_TABLES } from './taxTables';

function listMarchNotices(fields) {
  const ledger = new Ledger(createRecords(fields), BUNDLED_TAX_TABLES);
  return listMonthNotices(ledger, ledger.findCalculation('2027-03'));
}

function createDeduction(category, lira) {
  return createItem(1, '2027-03', { kind: 'deduction', category, amount: toKurus(lira) });
}

const DAYS_WITH_270_HOURS = listDatesInMonth('2027-01')
  .slice(0, 27)
  .map((date) => createOvertimeDay(date, 10));

test('has no notice at exactly 270 overtime hours in the year', () => {
  expect(listMarchNotices({ days: DAYS_WITH_270_HOURS })).toEqual([]);
});

test('notices overtime above 270 hours in the year', () => {
  const days = [...DAYS_WITH_270_HOURS, createOvertimeDay('2027-03-01', 0.5)];

  expect(listMarchNotices({ days })).toEqual([{ type: 'overtimeLimit', hours: 270.5 }]);
});

test('notices a garnishment above a quarter of net pay', () => {
  expect(listMarchNotices({ items: [createDeduction('garnishment', 14_000)] })).toEqual([
    { type: 'garnishmentLimit', limit: toKurus(13_515.18) },
  ]);
});

test('compares a net salary with the net minimum wage', () => {
  const profile = { salaryType: 'net', monthlyAmount: toKurus(30_000) };

  expect(listMarchNotices({ profile })).toEqual([
    { type: 'belowMinWage', minWage: toKurus(36_521.1), salaryType: 'net' },
  ]);
});

test('names deductions as the cause of a negative net', () => {
  expect(listMarchNotices({ items: [createDeduction('advance', 60_000)] })).toEqual([
    { type: 'negativeNet', cause: 'deductions' },
  ]);
});

test('names SGK carry-over as the cause of a negative net', () => {
  const fields = {
    profile: { monthlyAmount: toKurus(43_000) },
    items: [createItem(1, '2027-02', { amount: toKurus(2_000_000) })],
  };

  expect(listMarchNotices(fields)).toEqual([{ type: 'negativeNet', cause: 'sgkCarryOver' }]);
});
