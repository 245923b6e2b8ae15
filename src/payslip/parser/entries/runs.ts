import { isTextCell, type Cell, type NumberCell, type TextCell } from '../layout/cells';

/** A label and the numbers that follow it in its row. A heading has no numbers. */
export interface Run {
  label?: TextCell;
  numbers: NumberCell[];
  left: number;
  right: number;
  rowIndex: number;
}

export function splitIntoRuns(row: Cell[], rowIndex: number): Run[] {
  const runs: Run[] = [];
  for (const cell of row) {
    const run = runs[runs.length - 1];
    if (isTextCell(cell)) {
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
