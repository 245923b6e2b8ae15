import fc from 'fast-check';

import {
  closeMonths,
  createAbsenceDay,
  createItemFields,
  createOvertimeDay,
  createProfile,
} from '../dev/demo/recordBuilders';
import { shiftDate, shiftMonth } from '../src/payroll/dates';
import { MAX_AMOUNT } from '../src/payroll/money';
import { AMOUNT_TYPES, DEDUCTION_CATEGORIES, EARNING_CATEGORIES, OVERTIME_TYPES } from '../src/payroll/types';
import { PAYSLIP_LINE_KEYS } from '../src/payslip/types';
import { EMPTY_RECORDS, LIST_NAMES, putRows } from '../src/records/records';
import { TEST_CONTEXT } from './testContext';

const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const pick = (values) => fc.constantFrom(...values);

const id = fc.integer({ min: 1, max: 1000 });
const amount = fc.integer({ min: 0, max: MAX_AMOUNT });
const hundredths = (max) => fc.integer({ min: 1, max: max * 100 }).map((value) => value / 100);
const month = fc.nat(23).map((offset) => shiftMonth('2026-01', offset));
const date = fc.nat(729).map((offset) => shiftDate('2026-01-01', offset));
const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }),
  pick([`'); DROP TABLE days; --`, '"\\\n', 'İıŞşĞğ', '__proto__']),
);
const salary = { salaryType: pick(AMOUNT_TYPES), monthlyAmount: amount };

const itemFields = fc
  .oneof(
    createRecord({
      kind: pick(['earning']),
      category: pick(EARNING_CATEGORIES),
      taxable: fc.boolean(),
      amount,
      label: fc.option(text),
    }),
    createRecord({
      kind: pick(['deduction']),
      category: pick(DEDUCTION_CATEGORIES),
      amount,
      label: fc.option(text),
    }),
  )
  .map(createItemFields);

const withItemFields = (model) =>
  fc.tuple(itemFields, createRecord(model)).map(([fields, row]) => ({ ...fields, ...row }));

const day = fc.oneof(
  fc.tuple(date, hundredths(24), pick(OVERTIME_TYPES)).map((values) => createOvertimeDay(...values)),
  fc.tuple(date, pick(['leave', 'sick', 'missing'])).map((values) => createAbsenceDay(...values)),
);

const comparisonLine = createRecord({
  key: pick(PAYSLIP_LINE_KEYS),
  appValue: amount,
  slipValue: fc.option(amount),
  diff: fc.option(fc.integer()),
});

const unsortedRecords = createRecord({
  profile: createRecord({ ...salary, otMultHoliday: hundredths(10), isRetired: fc.boolean() }).map(
    createProfile,
  ),
  salaryChanges: fc.array(createRecord({ ...salary, effectiveMonth: month })),
  openingTaxBases: fc.array(createRecord({ month, amount })),
  days: fc.array(
    fc.tuple(day, fc.option(text)).map(([entry, note]) => ({ ...entry, note })),
    { maxLength: 60, size: 'max' },
  ),
  items: fc.array(withItemFields({ id, month })),
  recurringItems: fc.array(withItemFields({ id, startMonth: month, endMonth: pick([null, '2027-12']) }), {
    minLength: 1,
  }),
  recurringItemOverrides: fc.array(withItemFields({ month, isSkipped: fc.boolean() })),
  closedMonths: fc.subarray(['2026-12', '2027-01', '2027-02']),
  payslipComparisons: fc.array(
    createRecord({
      id,
      month,
      source: pick(['photo', 'pdf', 'manual']),
      lines: fc.array(comparisonLine),
      createdAt: pick([TEST_CONTEXT.timestamp]),
    }),
  ),
  labelMappings: fc.array(
    createRecord({ normalizedLabel: fc.string({ minLength: 1 }), lineKey: pick(PAYSLIP_LINE_KEYS) }),
  ),
});

/** Valid records with a profile and arbitrary rows in every table. */
export const recordsArbitrary = unsortedRecords.map(({ profile, closedMonths, ...lists }) => {
  const recurringItemId = lists.recurringItems[0].id;
  const recurringItemOverrides = lists.recurringItemOverrides.map((override) => ({
    ...override,
    recurringItemId,
  }));
  const rowsByName = { ...lists, recurringItemOverrides, closedMonths: [] };
  const records = LIST_NAMES.reduce((sorted, name) => putRows(sorted, name, rowsByName[name]), {
    ...EMPTY_RECORDS,
    profile,
  });
  return closeMonths(records, closedMonths, TEST_CONTEXT);
});
