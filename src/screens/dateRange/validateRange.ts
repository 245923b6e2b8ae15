import type { Translator } from '../../locales/translator';
import { countDaysInRange, type DateKey } from '../../payroll/dates';
import { type DayRange, MAX_RANGE_DAY_COUNT } from '../../records/dayRangeChanges';

export type RangeErrors = Partial<Record<'firstDate' | 'lastDate', string>>;

/** Returns the message for the date that is invalid, or undefined for a valid range. */
export function validateRange(
  { firstDate, lastDate }: DayRange,
  employmentStart: DateKey,
  { t, formatDate }: Translator,
): RangeErrors | undefined {
  if (firstDate < employmentStart) {
    return { firstDate: t('dateRange.errors.beforeEmployment', { date: formatDate(employmentStart) }) };
  }
  if (lastDate < firstDate) {
    return { lastDate: t('dateRange.errors.reversed') };
  }
  if (countDaysInRange(firstDate, lastDate) > MAX_RANGE_DAY_COUNT) {
    return { lastDate: t('dateRange.errors.tooLong', { max: MAX_RANGE_DAY_COUNT }) };
  }
  return undefined;
}
