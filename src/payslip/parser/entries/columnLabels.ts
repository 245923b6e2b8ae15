import { classifyTags, hasOnlyTags } from '../labels/classifyLabel';
import { isAmountCell, isTextCell, type Cell, type TextCell } from '../layout/cells';
import { findMinimum } from '../layout/statistics';
import { alignColumns } from './alignColumns';
import { isGenericLabel } from './classifyInContext';
import {
  applyMergedCells,
  isSpecificLabel,
  joinHeaderLines,
  stackHeaders,
  type HeaderStack,
} from './headerStacks';
import { splitIntoRuns } from './runs';

const MAX_HEADER_ROW_COUNT = 8;
const MAX_STACKED_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 40;
/** The largest distance between consecutive rows of a table, in text heights. */
const MAX_ROW_DISTANCE = 5;

type ColumnLabels = Map<Cell, TextCell>;

/** Returns whether the row's amounts lack labels of their own: a name or `Tutar` may precede them. */
function isValueRow(row: Cell[]): boolean {
  const runs = splitIntoRuns(row, 0).filter(({ numbers }) => numbers.some(isAmountCell));
  const amountCount = row.filter(isAmountCell).length;
  const isUnlabelled = runs.every(
    ({ label }) =>
      !label ||
      hasOnlyTags(label.tags, ['amount', 'quantity', 'gross']) ||
      (amountCount >= 2 && hasOnlyTags(label.tags, ['unknownWord'])) ||
      (amountCount >= 3 && !isSpecificLabel(label) && !isGenericLabel(label.tags)),
  );
  const isRegisterRecord = amountCount >= 6 && amountCount >= 2 * runs.length + 2;
  return amountCount > 0 && (isUnlabelled || isRegisterRecord);
}

function isTotalRow([first]: Cell[]): boolean {
  return first !== undefined && isTextCell(first) && first.tags.has('total');
}

function areAdjacent(upper: Cell[], lower: Cell[]): boolean {
  return lower[0]!.y - upper[0]!.y <= MAX_ROW_DISTANCE * Math.max(...upper.map((cell) => cell.height));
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

/** Splits a header into two labels, as evenly as their meaning allows. */
function splitStack(stack: HeaderStack): TextCell[] {
  const splits = stack.slice(1).map((_, index) => ({
    labels: [stack.slice(0, index + 1), stack.slice(index + 1)].map(joinHeaderLines),
    imbalance: Math.abs(index + 1 - stack.length / 2),
  }));
  const best = findMinimum(
    splits,
    ({ labels, imbalance }) => imbalance - labels.filter(isSpecificLabel).length / 2,
  );
  return best?.labels ?? [];
}

/** Reads a table whose cells hold two amounts, one above the other, under two labels. */
function labelAmountPairs(labels: ColumnLabels, headers: TextCell[], stacks: HeaderStack[]): ColumnLabels {
  const pairedLabels = new Map(labels);
  headers.forEach((header, index) => {
    const amounts = [...labels.keys()].filter((cell) => labels.get(cell) === header);
    if (amounts.length === 2) {
      splitStack(stacks[index]!).forEach((label, position) => pairedLabels.set(amounts[position]!, label));
    }
  });
  return pairedLabels;
}

/** Returns the readings of a table in which the header rows wrap, hold merged cells, or are stacked. */
function listReadings(headerRows: TextCell[][], valueRows: Cell[][]): ColumnLabels[] {
  const stacks = stackHeaders(headerRows);
  const headers = stacks.map(joinHeaderLines);
  const wrapped = labelValues(valueRows, [headers]);
  const [topRow, ...lowerRows] = headerRows;
  if (!topRow || lowerRows.length === 0) {
    return [wrapped];
  }
  const lowerHeaders = stackHeaders(lowerRows).map(joinHeaderLines);
  const hasMergedCells = topRow.length > 1 && 2 * topRow.length <= lowerHeaders.length + 1;
  const isStackable = headerRows.length <= Math.min(valueRows.length, MAX_STACKED_ROW_COUNT);
  return [
    wrapped,
    ...(hasMergedCells ? [labelValues(valueRows, [applyMergedCells(topRow, lowerHeaders)])] : []),
    ...(isStackable ? [labelValues(valueRows, headerRows)] : []),
    labelAmountPairs(wrapped, headers, stacks),
  ];
}

function countConcepts(labels: ColumnLabels): number {
  const specificLabels = [...new Set(labels.values())].filter(isSpecificLabel);
  return new Set(specificLabels.map((label) => classifyTags(label.tags).concept)).size;
}

/** The number of header rows and their arrangement are unknown; the reading with the most concepts wins. */
function labelTable(headerRows: TextCell[][], valueRows: Cell[][]): ColumnLabels {
  const records = valueRows.every(isTotalRow) ? valueRows : valueRows.filter((row) => !isTotalRow(row));
  const readings = headerRows.flatMap((_, index) => listReadings(headerRows.slice(-index - 1), records));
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
    const texts = row.filter(isTextCell);
    if (index > 0 && !areAdjacent(rows[index - 1]!, row)) {
      endTable();
    }
    if (row.length > MAX_COLUMN_COUNT || (row.some(isAmountCell) && !isValueRow(row))) {
      endTable();
    } else if (row.some(isAmountCell)) {
      valueRows.push(row);
    } else if (
      valueRows.length > 0 &&
      texts.some((text) => !hasOnlyTags(text.tags, ['unknownWord', 'quantity']))
    ) {
      endTable();
      headerRows = [texts];
    } else if (valueRows.length === 0 && texts.length > 0 && row.length - texts.length <= 1) {
      // A row with several figures holds day counts, or label and value pairs.
      headerRows.push(texts);
    }
  });
  endTable();
  return labels;
}
