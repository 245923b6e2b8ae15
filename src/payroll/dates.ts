import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type DateKey = string;

/** A calendar month, as `YYYY-MM`. String order is chronological order. */
export type MonthKey = string;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDateKey(instant: Date): DateKey {
  return createDateKey(createMonthKey(instant.getFullYear(), instant.getMonth() + 1), instant.getDate());
}

/** Returns local noon of `date`, which no daylight saving shift moves to another day. */
export function toLocalDate(date: DateKey): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date), 12);
}

/** `monthNumber` is 1 for January. */
export function createMonthKey(year: number, monthNumber: number): MonthKey {
  return `${year}-${padTwoDigits(monthNumber)}`;
}

export function createDateKey(month: MonthKey, dayOfMonth: number): DateKey {
  return `${month}-${padTwoDigits(dayOfMonth)}`;
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: DateKey | MonthKey): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(dateOrMonth: DateKey | MonthKey): number {
  return Number(dateOrMonth.slice(5, 7));
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday and 6 for Saturday. */
export function getWeekday(date: DateKey): number {
  return toLocalDate(date).getDay();
}

export function countDaysInMonth(month: MonthKey): number {
  return new Date(Date.UTC(getYear(month), getMonthNumber(month), 0)).getUTCDate();
}

export function getLastDate(month: MonthKey): DateKey {
  return createDateKey(month, countDaysInMonth(month));
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return createMonthKey(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(toLocalDate(date), dayCount));
}

/** Returns the same day number `monthCount` months later, clamped to that month's end. */
export function shiftDateByMonths(date: DateKey, monthCount: number): DateKey {
  return toDateKey(addMonths(toLocalDate(date), monthCount));
}

/** Counts both `firstDate` and `lastDate`. */
export function countDaysInRange(firstDate: DateKey, lastDate: DateKey): number {
  return differenceInCalendarDays(toLocalDate(lastDate), toLocalDate(firstDate)) + 1;
}

/** Includes both `firstDate` and `lastDate`. */
export function listDatesInRange(firstDate: DateKey, lastDate: DateKey): DateKey[] {
  return Array.from({ length: countDaysInRange(firstDate, lastDate) }, (_, index) =>
    shiftDate(firstDate, index),
  );
}

export function listDatesInMonth(month: MonthKey): DateKey[] {
  return Array.from({ length: countDaysInMonth(month) }, (_, index) => createDateKey(month, index + 1));
}

export function listMonthsInYear(year: number): MonthKey[] {
  return Array.from({ length: 12 }, (_, index) => createMonthKey(year, index + 1));
}

/** Returns the date on which a view of `year` reports: `today` in the current year, otherwise 31 December. */
export function getDateInYear(year: number, today: DateKey): DateKey {
  return year === getYear(today) ? today : getLastDate(createMonthKey(year, 12));
}
