import { isStatutoryDayOff } from '../payroll/attendance';
import { type DateKey, getMonthKey, listDatesInRange } from '../payroll/dates';
import type { TaxTables } from '../payroll/taxTables';
import type { DayEntry, PayrollRecords } from '../payroll/types';
import { putRows, type Records, type RecordsChange, removeRows } from './records';
import { assertMonthOpen } from './refusal';

export const RANGE_STATUSES = ['leave', 'sick', 'missing'] as const;

/** Long enough for maternity leave, and short enough to catch a wrong year. */
export const MAX_RANGE_DAY_COUNT = 200;

export interface DayRange {
  firstDate: DateKey;
  lastDate: DateKey;
  status: (typeof RANGE_STATUSES)[number];
}

export interface DayRangePlan {
  /** The entries to store. Each keeps the note of the entry that it replaces. */
  entries: DayEntry[];
  /** The weekly rest days and full public holidays of a leave range. */
  skippedDates: DateKey[];
  /** The stored entries on the dates of `entries`. */
  previousEntries: DayEntry[];
  /** Those of `previousEntries` that have another status. */
  replacedEntries: DayEntry[];
}

export function planDayRange(
  { profile, days }: Pick<PayrollRecords, 'profile' | 'days'>,
  tables: TaxTables,
  { firstDate, lastDate, status }: DayRange,
): DayRangePlan {
  const dates = listDatesInRange(firstDate, lastDate);
  const skippedDates =
    status === 'leave' ? dates.filter((date) => isStatutoryDayOff(profile, tables, date)) : [];
  const markedDates = new Set(dates.filter((date) => !skippedDates.includes(date)));
  const previousEntries = days.filter((day) => markedDates.has(day.date));
  const entries = [...markedDates].map((date): DayEntry => {
    const note = previousEntries.find((day) => day.date === date)?.note ?? null;
    return { date, status, otHours: 0, otType: null, note };
  });
  const replacedEntries = previousEntries.filter((day) => day.status !== status);
  return { entries, skippedDates, previousEntries, replacedEntries };
}

function replaceDays(records: Records, { entries }: DayRangePlan, newEntries: DayEntry[]): Records {
  const dates = new Set(entries.map((entry) => entry.date));
  dates.forEach((date) => assertMonthOpen(records, getMonthKey(date)));
  return putRows(
    removeRows(records, 'days', (day) => dates.has(day.date)),
    'days',
    newEntries,
  );
}

export function applyDayRange(plan: DayRangePlan): RecordsChange {
  return (records) => replaceDays(records, plan, plan.entries);
}

export function revertDayRange(plan: DayRangePlan): RecordsChange {
  return (records) => replaceDays(records, plan, plan.previousEntries);
}
