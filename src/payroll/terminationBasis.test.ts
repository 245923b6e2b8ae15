import {
  createAbsenceDay,
  createItem,
  createOverride,
  createRecords,
  createRecurringItem,
} from '../../dev/demo/recordBuilders';
import { Ledger } from './ledger';
import { toKurus } from './money';
import { BUNDLED_TAX_TABLES } from './taxTables';
import { suggestBasis } from './terminationBasis';

function suggestTestBasis(recordFields, endDate = '2027-02-15') {
  return suggestBasis(new Ledger(createRecords(recordFields), BUNDLED_TAX_TABLES), endDate);
}

test('suggests the salary in force in the end month', () => {
  const salaryChanges = [{ effectiveMonth: '2027-07', salaryType: 'gross', monthlyAmount: toKurus(80_000) }];

  expect(suggestTestBasis({ salaryChanges }, '2027-07-01').grossSalary).toBe(toKurus(80_000));
});

test('solves the gross salary of a net contract', () => {
  const profile = { salaryType: 'net', monthlyAmount: toKurus(54_060.7) };

  expect(Math.abs(suggestTestBasis({ profile }).grossSalary - toKurus(67_500))).toBeLessThanOrEqual(1);
});

test('suggests recurring earnings, and neither deductions nor one-off items', () => {
  const recurringItems = [
    createRecurringItem(1, '2026-01', { category: 'transport', amount: toKurus(2_000) }),
    createRecurringItem(2, '2026-01', { kind: 'deduction', category: 'advance' }),
  ];

  const suggestion = suggestTestBasis({ recurringItems, items: [createItem(1, '2027-02')] });

  expect(suggestion.regularExtrasAmount).toBe(toKurus(2_000));
});

test('leaves out a recurring item that has ended', () => {
  const recurringItems = [createRecurringItem(1, '2026-01', { endMonth: '2027-01' })];

  expect(suggestTestBasis({ recurringItems }).regularExtrasAmount).toBe(0);
});

test('keeps a recurring item that the end month skips', () => {
  const override = createOverride(1, '2027-02', { isSkipped: true });

  const suggestion = suggestTestBasis({
    recurringItems: [createRecurringItem(1, '2026-01')],
    recurringItemOverrides: [override],
  });

  expect(suggestion.regularExtrasAmount).toBe(toKurus(4_000));
});

test('counts a daily rate over every work day, whatever was logged', () => {
  const recurringItems = [
    createRecurringItem(1, '2026-01', { category: 'meal', amount: toKurus(300), isDailyRate: true }),
  ];

  const suggestion = suggestTestBasis({ recurringItems, days: [createAbsenceDay('2027-02-02', 'leave')] });

  expect(suggestion.regularExtrasAmount).toBe(toKurus(24 * 300));
});

test('grosses up an extra promised as net', () => {
  const recurringItems = [createRecurringItem(1, '2026-01', { amount: toKurus(714.91), amountType: 'net' })];

  expect(
    Math.abs(suggestTestBasis({ recurringItems }).regularExtrasAmount - toKurus(1_000)),
  ).toBeLessThanOrEqual(2);
});
