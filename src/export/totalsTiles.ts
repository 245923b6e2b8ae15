import type { Translator } from '../locales/translator';
import type { PayTotals } from '../payroll/yearSummary';
import type { Html } from './html';
import { renderTiles } from './htmlDocument';

export function renderTotalsTiles({ t, formatMoney, formatHours }: Translator, totals: PayTotals): Html {
  return renderTiles([
    { label: t('payroll.takeHome'), value: formatMoney(totals.net) },
    { label: t('payroll.lines.grossTotal'), value: formatMoney(totals.grossTotal) },
    { label: t('export.columns.deductions'), value: formatMoney(totals.deductions) },
    { label: t('payroll.lines.overtimeTotal'), value: formatHours(totals.overtimeHours) },
  ]);
}
