import {
  countDaysInRange,
  type DateKey,
  getMonthNumber,
  getYear,
  shiftDate,
  shiftDateByMonths,
} from './dates';

export interface ServiceLength {
  /** Every day of service, the first and the last included. */
  totalDayCount: number;
  completedMonthCount: number;
  /** The days after the last completed month. */
  remainingDayCount: number;
}

/** N months are complete on the day before the same day number N months later, clamped to that month's end. */
export function measureServiceLength(startDate: DateKey, endDate: DateKey): ServiceLength {
  if (endDate < startDate) {
    throw new RangeError(`endDate must not precede startDate ${startDate}, received ${endDate}`);
  }
  const nextDate = shiftDate(endDate, 1);
  const calendarMonthCount =
    (getYear(nextDate) - getYear(startDate)) * 12 + getMonthNumber(nextDate) - getMonthNumber(startDate);
  const isLastMonthComplete = shiftDateByMonths(startDate, calendarMonthCount) <= nextDate;
  const completedMonthCount = isLastMonthComplete ? calendarMonthCount : calendarMonthCount - 1;
  return {
    totalDayCount: countDaysInRange(startDate, endDate),
    completedMonthCount,
    remainingDayCount: countDaysInRange(shiftDateByMonths(startDate, completedMonthCount), endDate),
  };
}

/** Returns the date on which `monthCount` months of service are complete. */
export function getServiceCompletionDate(startDate: DateKey, monthCount: number): DateKey {
  return shiftDate(shiftDateByMonths(startDate, monthCount), -1);
}

export function splitServiceLength(service: ServiceLength): Record<'years' | 'months' | 'days', number> {
  return {
    years: Math.floor(service.completedMonthCount / 12),
    months: service.completedMonthCount % 12,
    days: service.remainingDayCount,
  };
}
