import { PAYROLL_MONTH_DAY_COUNT } from './assessment';
import {
  countDaysInMonth,
  type DateKey,
  getDayOfMonth,
  getMonthKey,
  getWeekday,
  listDatesInMonth,
  type MonthKey,
  shiftDate,
} from './dates';
import { sumBy, toHundredths } from './money';
import { findHoliday, type TaxTables } from './taxTables';
import type { Attendance, DayCounts, DayEntry, DayStatus, MonthInput, OvertimeType, Profile } from './types';

const EMPTY_ATTENDANCE: Attendance = {
  missingDayCount: 0,
  sickDayCount: 0,
  extendedSickDayCount: 0,
  leaveDayCount: 0,
  overtimeHours: { weekday: 0, rest: 0, holiday: 0 },
  holidayShifts: [],
};

function sumOvertimeHours(days: DayEntry[], type: OvertimeType): number {
  return sumBy(days, (day) => (day.otType === type ? toHundredths(day.otHours) : 0)) / 100;
}

/** Adds hours in hundredths, so that the total has no floating-point residue. */
export function sumHours(hours: number[]): number {
  return sumBy(hours, toHundredths) / 100;
}

export function getTotalOvertimeHours(attendance: Attendance): number {
  return sumHours(Object.values(attendance.overtimeHours));
}

/** `previousMonthDays` is needed because a sick report can continue across a month end. */
export function summarizeAttendance(
  days: DayEntry[],
  previousMonthDays: DayEntry[],
  tables: TaxTables,
): Attendance {
  if (days.length === 0) {
    return EMPTY_ATTENDANCE;
  }
  const filterByStatus = (status: DayStatus): DayEntry[] => days.filter((day) => day.status === status);
  const sickDays = filterByStatus('sick');
  const isSickOn = (date: DateKey): boolean =>
    [...previousMonthDays, ...sickDays].some((day) => day.date === date && day.status === 'sick');
  return {
    missingDayCount: filterByStatus('missing').length,
    sickDayCount: sickDays.length,
    extendedSickDayCount: sickDays.filter(
      ({ date }) => isSickOn(shiftDate(date, -1)) && isSickOn(shiftDate(date, -2)),
    ).length,
    leaveDayCount: filterByStatus('leave').length,
    overtimeHours: {
      weekday: sumOvertimeHours(days, 'weekday'),
      rest: sumOvertimeHours(days, 'rest'),
      holiday: sumOvertimeHours(days, 'holiday'),
    },
    holidayShifts: days
      .filter((day) => day.otType === 'holiday')
      .map((day) => ({ hours: day.otHours, isHalfDay: findHoliday(tables, day.date)?.half ?? false })),
  };
}

export function countUnpaidDays({ attendance, rules }: MonthInput): number {
  switch (rules.sickPayMode) {
    case 'unpaid':
      return attendance.missingDayCount + attendance.sickDayCount;
    case 'firstTwoDaysPaid':
      return attendance.missingDayCount + attendance.extendedSickDayCount;
    case 'paid':
      return attendance.missingDayCount;
  }
}

export function calculateDayCounts(input: MonthInput): DayCounts {
  const { month, employmentStart, rules } = input;
  const firstEmployedDay = getMonthKey(employmentStart) === month ? getDayOfMonth(employmentStart) : 1;
  const calendarDayCount = countDaysInMonth(month) - firstEmployedDay + 1;
  const employedDayCount = firstEmployedDay === 1 ? PAYROLL_MONTH_DAY_COUNT : calendarDayCount;
  const unpaidDayCount = countUnpaidDays(input);
  const sgkDayCount =
    unpaidDayCount === 0 ? employedDayCount : Math.max(0, calendarDayCount - unpaidDayCount);
  const followsSgkDays = rules.absenceDayBasis === 'calendar' || sgkDayCount === 0;
  const paidDayCount = followsSgkDays ? sgkDayCount : Math.max(0, employedDayCount - unpaidDayCount);
  return { employedDayCount, paidDayCount, sgkDayCount };
}

/** Returns the overtime type that the calendar implies for `date`. */
export function getDefaultOvertimeType(profile: Profile, tables: TaxTables, date: DateKey): OvertimeType {
  if (findHoliday(tables, date) !== undefined) {
    return 'holiday';
  }
  return getWeekday(date) === profile.weeklyRestDay ? 'rest' : 'weekday';
}

/** True on the weekly rest day and on a full public holiday, which use no annual leave. Law 4857, Art. 56. */
export function isStatutoryDayOff(profile: Profile, tables: TaxTables, date: DateKey): boolean {
  return getWeekday(date) === profile.weeklyRestDay || findHoliday(tables, date)?.half === false;
}

export function isScheduledWorkDay(profile: Profile, tables: TaxTables, date: DateKey): boolean {
  const precedesRestDay = (getWeekday(date) + 1) % 7 === profile.weeklyRestDay;
  return !isStatutoryDayOff(profile, tables, date) && !(profile.weeklyWorkDayCount === 5 && precedesRestDay);
}

/** Counts the scheduled work days of `month` without an absence, plus the days off with overtime. */
export function countWorkedDays(
  profile: Profile,
  tables: TaxTables,
  month: MonthKey,
  days: DayEntry[],
): number {
  return listDatesInMonth(month).filter((date) => {
    const entry = days.find((day) => day.date === date);
    if (date < profile.employmentStart || (entry !== undefined && entry.status !== 'worked')) {
      return false;
    }
    return (entry?.otHours ?? 0) > 0 || isScheduledWorkDay(profile, tables, date);
  }).length;
}
