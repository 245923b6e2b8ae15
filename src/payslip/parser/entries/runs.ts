import { hasOnlyTags } from '../labels/classifyLabel';
import { isTextCell, type Cell, type NumberCell, type TextCell } from '../layout/cells';

/** A label and the numbers that follow it in its row. A heading has no numbers. */
export interface Run {
  label?: TextCell;
  numbers: NumberCell[];
  left: number;
  right: number;
  rowIndex: number;
}

/** Returns whether `cell` is a unit, as in `Fazla Mesai 10 Saat 3.000,00`, or leader dots read as letters. */
function isFiller(cell: TextCell, { numbers }: Run): boolean {
  const isUnit = numbers.length > 0 && hasOnlyTags(cell.tags, ['quantity']) && !cell.text.endsWith(':');
  const isMeaningless = cell.tags.size === 0 || hasOnlyTags(cell.tags, ['unknownWord']);
  return isUnit || (numbers.length === 0 && isMeaningless && /^\P{Lu}/u.test(cell.text));
}

export function splitIntoRuns(row: Cell[], rowIndex: number): Run[] {
  const runs: Run[] = [];
  for (const cell of row) {
    const run = runs[runs.length - 1];
    if (isTextCell(cell) && run?.label && isFiller(cell, run)) {
      run.right = cell.right;
    } else if (isTextCell(cell)) {
      runs.push({ label: cell, numbers: [], left: cell.left, right: cell.right, rowIndex });
    } else if (run) {
      run.numbers.push(cell);
      run.right = cell.right;
    } else {
      runs.push({ numbers: [cell], left: cell.left, right: cell.right, rowIndex });
    }
  }
  return runs;
}
