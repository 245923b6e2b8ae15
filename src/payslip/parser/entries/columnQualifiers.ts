import { hasOnlyTags, type Tags } from '../labels/classifyLabel';
import type { Tag } from '../labels/keywords';
import { SUBJECT_TAGS } from '../labels/labelRules';
import { isAmountCell, isTextCell, type Cell, type TextCell } from '../layout/cells';
import { measureOverlap } from '../layout/rows';
import { alignColumns } from './alignColumns';
import type { Run } from './runs';

const MAX_TABLE_ROW_COUNT = 40;
const MAX_RUN_LENGTH = 12;

/** The words of headers such as `GÜN`, `MATRAH`, `İŞVEREN PAYI` and `BRÜT TUTAR`. */
const QUALIFIER_TAGS: Tag[] = [
  'quantity',
  'unitRate',
  'amount',
  'base',
  'worker',
  'employer',
  'share',
  'premium',
  'gross',
  'net',
  'cumulative',
  'previous',
  'monthly',
  'total',
  'exemption',
  'before',
  'after',
  'paid',
  'earning',
  'deduction',
  'income',
  ...SUBJECT_TAGS,
];

function isQualifier(cell: TextCell): boolean {
  return cell.tags.size === 0 || hasOnlyTags(cell.tags, QUALIFIER_TAGS) || cell.tags.has('unitRate');
}

/**
 * Returns the tags of the column header above each number of `run`. The search ends at the first text above
 * the numbers, which is either their header or the end of their table.
 */
export function findColumnQualifiers(run: Run, rows: Cell[][]): (Tags | undefined)[] {
  const [firstNumber] = run.numbers;
  if (!run.label || !firstNumber || run.numbers.length > MAX_RUN_LENGTH) {
    return [];
  }
  const columns = { left: firstNumber.left - firstNumber.height, right: run.right + firstNumber.height };
  const lastRowIndex = Math.max(run.rowIndex - MAX_TABLE_ROW_COUNT, 0);
  for (let rowIndex = run.rowIndex - 1; rowIndex >= lastRowIndex; rowIndex--) {
    const row = rows[rowIndex]!;
    const textAbove = row.filter(isTextCell).filter((cell) => measureOverlap(cell, columns) > 0);
    const isHeader = (cell: TextCell): boolean => {
      const next = row[row.indexOf(cell) + 1];
      return cell.left > run.left + cell.height && isQualifier(cell) && !(next && isAmountCell(next));
    };
    if (!textAbove.some(isHeader)) {
      // A long label of an earlier row may come close to the numbers without ending the table.
      if (textAbove.some((cell) => cell.right > firstNumber.left)) {
        return [];
      }
      continue;
    }
    const headers = row
      .filter(isTextCell)
      .filter(isHeader)
      .slice(0, 2 * MAX_RUN_LENGTH);
    return alignColumns(run.numbers, headers).map((header) =>
      header?.text === '%' ? new Set<Tag>(['quantity']) : header?.tags,
    );
  }
  return [];
}
