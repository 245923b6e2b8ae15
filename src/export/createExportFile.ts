import type { MonthKey } from '../payroll/dates';
import type { ExportContext } from './exportContext';
import { createMonthCsv } from './monthCsv';
import { createMonthDocument } from './monthDocument';
import { createYearCsv } from './yearCsv';
import { createYearDocument } from './yearDocument';

export type ExportFormat = 'pdf' | 'csv';
export type ExportPeriod = { month: MonthKey } | { year: number };

const MONTH_BUILDERS = { pdf: createMonthDocument, csv: createMonthCsv };
const YEAR_BUILDERS = { pdf: createYearDocument, csv: createYearCsv };

/** The `content` of a PDF is its HTML source. */
export function createExportFile(
  context: ExportContext,
  period: ExportPeriod,
  format: ExportFormat,
): { fileName: string; content: string } {
  return 'month' in period
    ? {
        fileName: `elegecen-${period.month}.${format}`,
        content: MONTH_BUILDERS[format](context, period.month),
      }
    : { fileName: `elegecen-${period.year}.${format}`, content: YEAR_BUILDERS[format](context, period.year) };
}
