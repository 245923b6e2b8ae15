import { type DateKey, getMonthKey } from '../payroll/dates';
import type { DayEntry } from '../payroll/types';
import { putRows, type RecordsChange, removeRows } from './records';
import { assertMonthOpen } from './refusal';

/** A worked day with no overtime and no note equals the default, so it is not stored. */
function isBlankDay({ status, otHours, note }: DayEntry): boolean {
  return status === 'worked' && otHours === 0 && note === null;
}

export function deleteDay(date: DateKey): RecordsChange {
  return (records) => {
    assertMonthOpen(records, getMonthKey(date));
    return removeRows(records, 'days', (day) => day.date === date);
  };
}

export function saveDay(day: DayEntry): RecordsChange {
  if (isBlankDay(day)) {
    return deleteDay(day.date);
  }
  return (records) => {
    assertMonthOpen(records, getMonthKey(day.date));
    return putRows(records, 'days', [day]);
  };
}
