import type { BreakdownLine } from '../payroll/breakdown';
import type { Translator } from './translator';

function describeQuantity(
  translator: Translator,
  { dayCount, hours, rate }: BreakdownLine,
): string | undefined {
  if (dayCount !== undefined) {
    return translator.formatDayCount(dayCount);
  }
  if (hours !== undefined) {
    return translator.formatHoursShort(hours);
  }
  return rate === undefined ? undefined : translator.formatPercent(rate * 100);
}

export function describeBreakdownLine(
  translator: Translator,
  line: BreakdownLine,
): { label: string; detail?: string } {
  const label =
    line.key === 'item'
      ? (line.item.label ?? translator.formatCategory(line.item))
      : translator.t(`payroll.lines.${line.key}`);
  return { label, detail: describeQuantity(translator, line) };
}
