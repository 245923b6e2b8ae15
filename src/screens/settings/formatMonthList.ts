import type { Translator } from '../../locales/translator';
import type { MonthKey } from '../../payroll/dates';

const MAX_LISTED_MONTH_COUNT = 3;

/** Names a few months one by one, and more by their first, last and count. `months` is in ascending order. */
export function formatMonthList({ t, formatMonth }: Translator, months: MonthKey[]): string {
  const names = months.map(formatMonth);
  return names.length <= MAX_LISTED_MONTH_COUNT
    ? names.join(', ')
    : t('settings.monthSpan', { first: names[0]!, last: names[names.length - 1]!, monthCount: names.length });
}
