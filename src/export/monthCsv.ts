import { describeBreakdownLine } from '../locales/describeBreakdownLine';
import type { Translator } from '../locales/translator';
import { getTotalOvertimeHours } from '../payroll/attendance';
import { BREAKDOWN_SECTIONS, createBreakdown } from '../payroll/breakdown';
import type { MonthKey } from '../payroll/dates';
import type { CalculatedMonth } from '../payroll/ledger';
import { type CsvCell, formatCsv } from './csv';
import type { ExportContext } from './exportContext';
import { listTimesheetRows, TIMESHEET_COLUMNS } from './timesheet';

const BREAKDOWN_COLUMNS = ['line', 'detail', 'amount', 'subtotal', 'taxDetail'] as const;

/** Totals and notes have their own columns, so that the amount column adds up to the net amount. */
const AMOUNT_COLUMN_EMPHASES = ['normal', 'total', 'note'] as const;

function listBreakdownCells(translator: Translator, calculation: CalculatedMonth): CsvCell[][] {
  const { t } = translator;
  const breakdown = createBreakdown(calculation);
  const lineRows = BREAKDOWN_SECTIONS.flatMap((section) => breakdown[section]).map((line) => {
    const { label, detail = null } = describeBreakdownLine(translator, line);
    const amounts = AMOUNT_COLUMN_EMPHASES.map((emphasis) =>
      line.emphasis === emphasis ? { amount: line.amount } : null,
    );
    return [label, detail, ...amounts];
  });
  return [
    [t('export.breakdown'), t(`payroll.monthStates.${calculation.state}`)],
    BREAKDOWN_COLUMNS.map((column) => t(`export.columns.${column}`)),
    ...lineRows,
    [],
  ];
}

export function createMonthCsv({ translator, ledger, today }: ExportContext, month: MonthKey): string {
  const { t, formatMonth } = translator;
  const calculation = ledger.findCalculation(month);
  return formatCsv([
    [t('export.monthTitle', { month: formatMonth(month) })],
    [],
    ...(calculation ? listBreakdownCells(translator, calculation) : []),
    [t('export.timesheet')],
    TIMESHEET_COLUMNS.map((column) => t(`export.columns.${column}`)),
    ...listTimesheetRows(translator, ledger, month, today).map((row) =>
      TIMESHEET_COLUMNS.map((column) => (column === 'date' ? { date: row.date } : row[column])),
    ),
    [t('export.total'), null, null, getTotalOvertimeHours(ledger.getAttendance(month))],
  ]);
}
