import { getDefaultOvertimeType } from '../../src/payroll/attendance';
import {
  createDateKey,
  type DateKey,
  getDayOfMonth,
  getMonthKey,
  getYear,
  listDatesInMonth,
  listMonthsInYear,
  shiftMonth,
} from '../../src/payroll/dates';
import { toKurus } from '../../src/payroll/money';
import type { DayEntry } from '../../src/payroll/types';
import { type ChangeContext, EMPTY_RECORDS, type Records } from '../../src/records/records';
import {
  closeMonths,
  createAbsenceDay,
  createItem,
  createItemFields,
  createOvertimeDay,
  createProfile,
  createRecords,
} from './recordBuilders';

const ADVANCE = { kind: 'deduction', category: 'advance', amount: toKurus(5_000) } as const;

function createOvertimeOn(date: DateKey, hours: number, { tables }: ChangeContext): DayEntry {
  return createOvertimeDay(date, hours, getDefaultOvertimeType(createProfile(), tables, date));
}

/** A few entries of each kind in the current month, with the year's earlier months closed. */
function createTypicalRecords(context: ChangeContext): Records {
  const month = getMonthKey(context.today);
  const getDate = (dayOfMonth: number): DateKey => createDateKey(month, dayOfMonth);
  const records = createRecords({
    days: [
      createOvertimeOn(getDate(2), 3, context),
      createOvertimeOn(getDate(4), 2.5, context),
      createAbsenceDay(getDate(12), 'leave'),
      createAbsenceDay(getDate(13), 'leave'),
      createOvertimeOn(getDate(14), 6, context),
      createOvertimeOn(getDate(16), 4, context),
      createAbsenceDay(getDate(17), 'sick'),
      createOvertimeOn(getDate(22), 2.5, context),
    ],
    items: [createItem(1, month), createItem(2, month, ADVANCE)],
  });
  const earlierMonths = listMonthsInYear(getYear(month)).filter((candidate) => candidate < month);
  return closeMonths(records, earlierMonths, context);
}

function createDailyEntry(date: DateKey, context: ChangeContext): DayEntry {
  const dayOfMonth = getDayOfMonth(date);
  if (dayOfMonth === 12 || dayOfMonth === 17) {
    return createAbsenceDay(date, dayOfMonth === 12 ? 'leave' : 'sick');
  }
  const entry = createOvertimeOn(date, 0.5 + (dayOfMonth % 3) / 2, context);
  return dayOfMonth % 7 === 0 ? { ...entry, note: 'Sayım için geç çıkıldı' } : entry;
}

/** An entry on every day of the last `monthCount` months, all closed but the current one. */
function createDailyRecords(monthCount: number, context: ChangeContext): Records {
  const firstMonth = shiftMonth(getMonthKey(context.today), 1 - monthCount);
  const months = Array.from({ length: monthCount }, (_, index) => shiftMonth(firstMonth, index));
  const mealPay = createItemFields({
    category: 'meal',
    amount: toKurus(350),
    isDailyRate: true,
    hasMealExemption: true,
  });
  const records = createRecords({
    profile: { employmentStart: createDateKey(firstMonth, 1) },
    days: months.flatMap(listDatesInMonth).map((date) => createDailyEntry(date, context)),
    items: months.flatMap((month, index) => [
      createItem(2 * index + 1, month),
      createItem(2 * index + 2, month, ADVANCE),
    ]),
    recurringItems: [{ id: 1, startMonth: firstMonth, endMonth: null, ...mealPay }],
  });
  return closeMonths(records, months.slice(0, -1), context);
}

export const DEMO_RECORDS = {
  empty: () => EMPTY_RECORDS,
  salaryOnly: () => createRecords(),
  typical: createTypicalRecords,
  oneMonth: (context) => createDailyRecords(1, context),
  /** Needs the synthetic tables. */
  tenYears: (context) => createDailyRecords(120, context),
} satisfies Record<string, (context: ChangeContext) => Records>;
