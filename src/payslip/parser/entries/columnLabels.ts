import { classifyTags, hasAnyTag, hasOnlyTags, joinTags } from '../labels/classifyLabel';
import { SUBJECT_TAGS } from '../labels/labelRules';
import { isAmountCell, isTextCell, type Cell, type TextCell } from '../layout/cells';
import { getCentreX, measureOverlap } from '../layout/rows';
import { findMinimum } from '../layout/statistics';
import { alignColumns } from './alignColumns';
import { splitIntoRuns } from './runs';

const MAX_HEADER_ROW_COUNT = 3;
const MAX_COLUMN_COUNT = 40;
/** The largest distance between consecutive rows of a table, in text heights. */
const MAX_ROW_DISTANCE = 5;

type ColumnLabels = Map<Cell, TextCell>;

function hasConcept(cell: TextCell): boolean {
  return !['unknown', 'plainTotal', 'ignored'].includes(classifyTags(cell.tags).concept);
}

/** Returns whether the row's numbers lack labels of their own: a name or `Tutar` may precede them. */
function isValueRow(row: Cell[]): boolean {
  const runs = splitIntoRuns(row, 0).filter(({ numbers }) => numbers.length > 0);
  const amountCount = row.filter(isAmountCell).length;
  const isUnlabelled = runs.every(
    ({ label }) =>
      !label ||
      hasOnlyTags(label.tags, ['amount', 'quantity', 'gross']) ||
      (amountCount >= 3 && !hasConcept(label)),
  );
  const isRegisterRecord = amountCount >= 6 && amountCount >= 2 * runs.length + 2;
  return runs.length > 0 && row.length <= MAX_COLUMN_COUNT && (isUnlabelled || isRegisterRecord);
}

function isHeaderRow(row: Cell[]): boolean {
  return (
    row.length <= MAX_COLUMN_COUNT &&
    // A row with several figures holds label and value pairs.
    row.filter((cell) => !isTextCell(cell)).length <= 1 &&
    !row.some(isAmountCell) &&
    row.some((cell) => isTextCell(cell) && cell.tags.size > 0)
  );
}

function areAdjacent(upper: Cell[], lower: Cell[]): boolean {
  return lower[0]!.y - upper[0]!.y <= MAX_ROW_DISTANCE * Math.max(...upper.map((cell) => cell.height));
}

function joinHeaders(upper: TextCell, lower: TextCell): TextCell {
  return { ...lower, text: `${upper.text} ${lower.text}`, tags: joinTags(upper.tags, lower.tags) };
}

/** Joins headers that wrap over several rows, or that a merged cell such as `SGK` above them qualifies. */
function mergeHeaderRows(upperRow: TextCell[], lowerRow: TextCell[]): TextCell[] {
  const subjects = upperRow.filter((upper) => hasAnyTag(upper.tags, SUBJECT_TAGS));
  const merged = lowerRow.map((lower) => {
    const needsSubject = hasOnlyTags(lower.tags, [
      'base',
      'worker',
      'share',
      'premium',
      'amount',
      'exemption',
    ]);
    const upper =
      upperRow.find((candidate) => measureOverlap(candidate, lower) > 0) ??
      findMinimum(needsSubject ? subjects : [], (subject) =>
        Math.abs(getCentreX(subject) - getCentreX(lower)),
      );
    return upper ? joinHeaders(upper, lower) : lower;
  });
  const singles = upperRow.filter((upper) => lowerRow.every((lower) => measureOverlap(upper, lower) <= 0));
  return [...merged, ...singles].sort((a, b) => a.left - b.left);
}

/** Labels value row `i` with header row `i` modulo their number. */
function labelValues(valueRows: Cell[][], headerRows: TextCell[][]): ColumnLabels {
  const labels: ColumnLabels = new Map();
  valueRows.forEach((row, rowIndex) => {
    const numbers = row.filter((cell) => !isTextCell(cell));
    alignColumns(numbers, headerRows[rowIndex % headerRows.length]!).forEach((header, index) => {
      if (header && isAmountCell(numbers[index]!)) {
        labels.set(numbers[index]!, header);
      }
    });
  });
  return labels;
}

function countConcepts(labels: ColumnLabels): number {
  const concepts = [...labels.values()].filter(hasConcept).map((label) => classifyTags(label.tags).concept);
  return new Set(concepts.filter((concept) => concept !== 'plainBase' && concept !== 'plainShare')).size;
}

/** Header rows are either stacked, one for each value row, or wrapped; the reading with more concepts wins. */
function labelTable(headerRows: TextCell[][], valueRows: Cell[][]): ColumnLabels {
  const readings = headerRows.flatMap((_, index) => {
    const lastRows = headerRows.slice(-index - 1);
    const wrapped = lastRows.reduceRight((lowerRow, upperRow) => mergeHeaderRows(upperRow, lowerRow));
    const isStackable = index > 0 && valueRows.length > index;
    return [labelValues(valueRows, [wrapped]), ...(isStackable ? [labelValues(valueRows, lastRows)] : [])];
  });
  return findMinimum(readings, (labels) => -countConcepts(labels)) ?? new Map();
}

/** Returns the label of each amount that is labelled from above rather than from its left. */
export function findColumnLabels(rows: Cell[][]): ColumnLabels {
  const labels: ColumnLabels = new Map();
  let headerRows: TextCell[][] = [];
  let valueRows: Cell[][] = [];
  const endTable = (): void => {
    if (valueRows.length > 0) {
      labelTable(headerRows.slice(-MAX_HEADER_ROW_COUNT), valueRows).forEach((label, cell) =>
        labels.set(cell, label),
      );
    }
    headerRows = [];
    valueRows = [];
  };

  rows.forEach((row, index) => {
    if (index > 0 && !areAdjacent(rows[index - 1]!, row)) {
      endTable();
    }
    if (headerRows.length > 0 && isValueRow(row)) {
      valueRows.push(row);
    } else if (!isHeaderRow(row)) {
      endTable();
    } else {
      if (valueRows.length > 0) {
        endTable();
      }
      headerRows.push(row.filter(isTextCell));
    }
  });
  endTable();
  return labels;
}
