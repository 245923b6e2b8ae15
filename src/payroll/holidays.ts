import { countDaysInRange, type DateKey, getYear, shiftDate } from './dates';
import type { Holiday, TaxTables } from './taxTables';

/** The consecutive days of one holiday. */
export interface HolidayPeriod extends Holiday {
  lastDate: DateKey;
  dayCount: number;
}

/** The tables have one entry per date, which joins the names of coinciding holidays with this. */
export const HOLIDAY_NAME_SEPARATOR = ' / ';

function splitCoincidingHolidays(holiday: Holiday): Holiday[] {
  return holiday.name.split(HOLIDAY_NAME_SEPARATOR).map((name) => ({ ...holiday, name }));
}

export function listHolidayPeriods(tables: TaxTables, year: number): HolidayPeriod[] {
  const periods: HolidayPeriod[] = [];
  for (const holiday of tables[year]?.holidays.flatMap(splitCoincidingHolidays) ?? []) {
    const previous = periods.find(
      ({ name, lastDate }) => name === holiday.name && shiftDate(lastDate, 1) === holiday.date,
    );
    if (previous !== undefined) {
      previous.lastDate = holiday.date;
      previous.dayCount += 1;
    } else {
      periods.push({ ...holiday, lastDate: holiday.date, dayCount: 1 });
    }
  }
  return periods;
}

/** Returns the holiday that is in progress on `today` or starts next, in this year or the following one. */
export function findNextHoliday(
  tables: TaxTables,
  today: DateKey,
): { period: HolidayPeriod; daysUntilStart: number } | undefined {
  const period = [getYear(today), getYear(today) + 1]
    .flatMap((year) => listHolidayPeriods(tables, year))
    .find(({ lastDate }) => lastDate >= today);
  return period && { period, daysUntilStart: Math.max(0, countDaysInRange(today, period.date) - 1) };
}
