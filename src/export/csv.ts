import type { DateKey } from '../payroll/dates';
import { type Kurus, toLira } from '../payroll/money';

/** A string is always text. Null is an empty cell. */
export type CsvCell = string | number | { amount: Kurus } | { date: DateKey } | null;

/** Without it, Excel decodes the file as Windows-1254. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A formula prefix at the start of a cell, or where Excel with a comma separator would start one. */
const FORMULA_START = /(^|[,\t\r\n])(?=[\s"]*[=+\-@])/g;

/** Text such as `1/2` or `007`, which Excel would convert to a date or a number. */
const NUMERIC_TEXT = /^(?=\d[\d\s.,:/-]*$)/;

function formatText(text: string): string {
  const literalText = text.replace(FORMULA_START, "$1'").replace(NUMERIC_TEXT, "'");
  return /[;",\r\n]/.test(literalText) ? `"${literalText.replaceAll('"', '""')}"` : literalText;
}

function formatCell(cell: CsvCell): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return formatText(cell);
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', ',');
  }
  return 'date' in cell
    ? cell.date.split('-').reverse().join('.')
    : toLira(cell.amount).toFixed(2).replace('.', ',');
}

/** Uses the conventions of Excel with Turkish regional settings: semicolons, decimal commas and `DD.MM.YYYY`. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.map(formatCell).join(';')}\r\n`).join('');
}
