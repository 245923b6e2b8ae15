import { type PayTotals, summarizeYear } from '../payroll/yearSummary';
import { type CsvCell, formatCsv } from './csv';
import type { ExportContext } from './exportContext';
import { ATTENDANCE_COLUMNS, DEDUCTION_COLUMNS, EARNING_COLUMNS } from './yearColumns';

const COLUMNS = [...EARNING_COLUMNS, ...DEDUCTION_COLUMNS, ...ATTENDANCE_COLUMNS];

function listTotalsCells(totals: PayTotals): CsvCell[] {
  return COLUMNS.map(({ key, isAmount }) => (isAmount ? { amount: totals[key] } : totals[key]));
}

export function createYearCsv({ translator, ledger, today }: ExportContext, year: number): string {
  const { t, formatMonthName } = translator;
  const summary = summarizeYear(ledger, year, today);
  return formatCsv([
    [
      t('export.columns.year'),
      t('export.columns.month'),
      t('export.columns.state'),
      ...COLUMNS.map(({ headingKey }) => t(headingKey)),
    ],
    ...summary.months.map(({ month, state, totals }) => [
      year,
      formatMonthName(month),
      t(`payroll.monthStates.${state}`),
      ...listTotalsCells(totals),
    ]),
    [year, t('export.total'), null, ...listTotalsCells(summary.totals)],
  ]);
}
