import { classifyTags, hasAnyTag, hasOnlyTags, type Tags } from '../labels/classifyLabel';
import type { Tag } from '../labels/keywords';
import { SUBJECT_TAGS } from '../labels/labelRules';
import type { TextCell } from '../layout/cells';
import { measureOverlap } from '../layout/rows';
import type { Run } from './runs';

/** In text heights: how far a merged cell may be from its labels, and the labels from each other. */
const MAX_MERGED_CELL_GAP = 16;
const MAX_LABEL_DISTANCE = 3.5;
const MAX_SECTION_ROW_COUNT = 40;

const SECTION_TAGS: Tag[] = [
  ...SUBJECT_TAGS,
  'earning',
  'income',
  'deduction',
  'employer',
  'overtime',
  'shift',
  'normal',
  'cumulative',
];

/**
 * Returns the tags of the heading above `run`, such as `KESİNTİLER`. A total ends its section, and so does any
 * other heading.
 */
export function findSectionTags(run: Run, runRows: Run[][]): Tags | undefined {
  const lastRowIndex = Math.max(run.rowIndex - MAX_SECTION_ROW_COUNT, 0);
  for (let rowIndex = run.rowIndex - 1; rowIndex >= lastRowIndex; rowIndex--) {
    const { label, numbers } = runRows[rowIndex]!.find((above) => measureOverlap(above, run) > 0) ?? {};
    if (label && numbers?.length === 0 && hasAnyTag(label.tags, SECTION_TAGS)) {
      return label.tags;
    }
    const isColumnHeader = label && hasOnlyTags(label.tags, ['quantity', 'amount']);
    if (
      label &&
      (label.tags.has('total') || (numbers?.length === 0 && !isColumnHeader && label.tags.size > 1))
    ) {
      return undefined;
    }
  }
  return undefined;
}

/** Returns the y of the first label that the merged cell `first` spans. */
function findGroupTop(first: TextCell, labels: TextCell[]): number {
  let top = first.y;
  for (const label of labels.filter(({ y }) => y < first.y).reverse()) {
    const isInGroup =
      classifyTags(label.tags).concept.startsWith('plain') ||
      hasAnyTag(label.tags, ['employer', 'quantity', 'previous', 'cumulative']);
    if (!isInGroup || top - label.y > MAX_LABEL_DISTANCE * label.height) {
      break;
    }
    top = label.y;
  }
  return top;
}

/** Returns the tags of the merged cell, such as `SİGORTA`, to the left of `label`. */
export function findMergedCellTags(label: TextCell, runs: Run[], row: Run[]): Tags | undefined {
  const mergedCells = runs.flatMap(({ label: cell, numbers }) => {
    const gap = label.left - (cell?.right ?? Infinity);
    const isBeside = gap > 0 && gap < MAX_MERGED_CELL_GAP * label.height;
    if (!cell || !isBeside || numbers.length > 0 || !hasAnyTag(cell.tags, SECTION_TAGS)) {
      return [];
    }
    // The heading of another table has that table's amounts below it, or between itself and the label.
    const space = { left: cell.left, right: label.left - label.height };
    return row.some((run) => run.numbers.length > 0 && measureOverlap(run, space) > 0) ? [] : cell;
  });
  const [first] = mergedCells;
  if (!first) {
    return undefined;
  }
  const labels = runs.flatMap((run) =>
    run.label && Math.abs(run.label.left - label.left) < label.height ? run.label : [],
  );
  const tolerance = label.height / 2;
  let top = findGroupTop(first, labels);
  if (first.y - top < tolerance) {
    return mergedCells.filter((cell) => cell.y < label.y + tolerance).pop()?.tags;
  }
  // A centred cell spans as far below its text as above it.
  for (const cell of mergedCells) {
    const bottom = 2 * cell.y - top + 2 * tolerance;
    if (label.y < bottom) {
      return label.y > top - tolerance ? cell.tags : undefined;
    }
    top = labels.find(({ y }) => y >= bottom)?.y ?? bottom;
  }
  return undefined;
}
