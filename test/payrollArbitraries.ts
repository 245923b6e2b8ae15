import fc from 'fast-check';

import {
  createAbsenceDay,
  createItemFields,
  createOvertimeDay,
  createRecords,
} from '../dev/demo/recordBuilders';
import { listDatesInMonth, listMonthsInYear } from '../src/payroll/dates';
import {
  ABSENCE_DAY_BASES,
  AMOUNT_TYPES,
  DEDUCTION_CATEGORIES,
  EARNING_CATEGORIES,
  EXEMPTION_BASES,
  HOLIDAY_PAY_MODES,
  OVERTIME_TYPES,
  SICK_PAY_MODES,
} from '../src/payroll/types';

export const PROPERTY_SEED = 20270110;

/** The span crosses a year end and ends in the month of the test clock. */
export const SAMPLE_MONTHS = [...listMonthsInYear(2026).slice(7), ...listMonthsInYear(2027).slice(0, 3)];

export const monthArbitrary = fc.constantFrom(...SAMPLE_MONTHS);
export const dateArbitrary = fc.constantFrom(...SAMPLE_MONTHS.flatMap(listDatesInMonth));

/** Mostly ordinary amounts, and sometimes any amount up to the limit. */
export const amountArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: 2_000_000, max: 60_000_000 }), weight: 4 },
  { arbitrary: fc.integer({ min: 0, max: 1_000_000_000 }), weight: 1 },
);

const multiplierArbitrary = fc.integer({ min: 0, max: 1000 }).map((hundredths) => hundredths / 100);

export const profileArbitrary = fc.record({
  salaryType: fc.constantFrom(...AMOUNT_TYPES),
  monthlyAmount: amountArbitrary,
  employmentStart: fc.constantFrom('2015-01-01', '2026-03-01', '2026-08-17'),
  otMultWeekday: multiplierArbitrary,
  otMultRest: multiplierArbitrary,
  otMultHoliday: multiplierArbitrary,
  standardHours: fc.integer({ min: 1, max: 400 }),
  isRetired: fc.boolean(),
  disabilityDegree: fc.constantFrom(null, 1, 2, 3),
  pensionRate: fc.constantFrom(0, 0.03, 0.075),
  holidayPayMode: fc.constantFrom(...HOLIDAY_PAY_MODES),
  sickPayMode: fc.constantFrom(...SICK_PAY_MODES),
  absenceDayBasis: fc.constantFrom(...ABSENCE_DAY_BASES),
  netContractBasis: fc.constantFrom(...AMOUNT_TYPES),
  exemptionBasis: fc.constantFrom(...EXEMPTION_BASES),
});

export const dayArbitrary = fc.oneof(
  fc
    .tuple(dateArbitrary, fc.integer({ min: 1, max: 2400 }), fc.constantFrom(...OVERTIME_TYPES))
    .map(([date, hundredths, type]) => createOvertimeDay(date, hundredths / 100, type)),
  fc
    .tuple(dateArbitrary, fc.constantFrom('missing', 'sick', 'leave'))
    .map(([date, status]) => createAbsenceDay(date, status)),
);

export const itemFieldsArbitrary = fc
  .oneof(
    fc.record({
      category: fc.constantFrom(...EARNING_CATEGORIES),
      amount: amountArbitrary,
      amountType: fc.constantFrom(...AMOUNT_TYPES),
      taxable: fc.boolean(),
    }),
    fc.record({
      category: fc.constant('meal'),
      amount: fc.integer({ min: 0, max: 2_000_000 }),
      amountType: fc.constantFrom(...AMOUNT_TYPES),
      hasMealExemption: fc.constant(true),
      dayCount: fc.integer({ min: 0, max: 31 }),
    }),
    fc.record({
      kind: fc.constant('deduction'),
      category: fc.constantFrom(...DEDUCTION_CATEGORIES),
      amount: amountArbitrary,
    }),
  )
  .map(createItemFields);

export const openRecordsArbitrary = fc
  .record({
    profile: profileArbitrary,
    days: fc.uniqueArray(dayArbitrary, { selector: (day) => day.date, maxLength: 60, size: 'max' }),
    items: fc.array(fc.tuple(monthArbitrary, itemFieldsArbitrary), { maxLength: 12 }),
  })
  .map(({ profile, days, items }) =>
    createRecords({
      profile,
      days: days.sort((first, second) => first.date.localeCompare(second.date)),
      items: items.map(([month, fields], index) => ({ id: index + 1, month, ...fields })),
    }),
  );
