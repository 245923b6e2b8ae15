import { getYear, type MonthKey } from '../payroll/dates';
import type { RefusalReason } from '../records/refusal';
import type { Translator } from './translator';

export function describeRefusal(
  { t, formatMonth }: Translator,
  reason: RefusalReason,
  month: MonthKey,
): string {
  return t(`common.refusals.${reason}`, { month: formatMonth(month), year: getYear(month) });
}
