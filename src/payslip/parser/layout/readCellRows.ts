import { hasOnlyTags } from '../labels/classifyLabel';
import type { Tag } from '../labels/keywords';
import { createTextCell, groupIntoCells, isTextCell, type Cell, type TextCell } from './cells';
import { groupIntoRows, measureOverlap, type Span } from './rows';
import { findMedian } from './statistics';

/** In text heights: the distance between two labels of a column, two lines of a label, and single-spaced lines. */
const MAX_ROW_DISTANCE = 3.2;
const MAX_LINE_DISTANCE = 1.7;
const SINGLE_LINE_DISTANCE = 1.35;
/** The lines of a label are closer than this share of the distance between table rows. */
const MAX_PITCH_SHARE = 0.86;
const MAX_LINE_COUNT = 4;
/** Words that end a label and cannot start one. */
const CONTINUATION_TAGS: Tag[] = ['base', 'exemption', 'share', 'worker', 'employer', 'before', 'after'];

interface Line {
  cell: TextCell;
  /** True when a number follows the line in its row. */
  hasNumber: boolean;
}

/** Returns the runs of left-aligned lines that follow each other down the page. */
function groupIntoColumns(lines: Line[], textHeight: number): Line[][] {
  const columns: Line[][] = [];
  let openColumns: Line[][] = [];
  for (const line of [...lines].sort((a, b) => a.cell.y - b.cell.y)) {
    const { left, y } = line.cell;
    openColumns = openColumns.filter((column) => y - column.at(-1)!.cell.y <= MAX_ROW_DISTANCE * textHeight);
    const column = openColumns.find(
      (candidate) => Math.abs(candidate.at(-1)!.cell.left - left) < textHeight / 2,
    );
    if (column) {
      column.push(line);
    } else {
      columns.push([line]);
      openColumns.push(columns.at(-1)!);
    }
  }
  return columns;
}

/**
 * Returns the distance below which two lines of `column` belong to one label. Cell padding makes the distance
 * between rows clearly larger than that between lines, and two lines that both have a number are two rows.
 */
function findWrapDistance(column: Line[], textHeight: number): number {
  const gaps = column.slice(1).map((line, index) => ({
    distance: line.cell.y - column[index]!.cell.y,
    isBetweenRows: line.hasNumber && column[index]!.hasNumber,
  }));
  const distances = gaps.map((gap) => gap.distance).sort((a, b) => a - b);
  const firstStep = distances.find(
    (distance, index) => distance * MAX_PITCH_SHARE > (distances[index - 1] ?? Infinity),
  );
  const rowDistances = gaps.filter((gap) => gap.isBetweenRows).map((gap) => gap.distance);
  return Math.min(
    Math.max(MAX_PITCH_SHARE * (firstStep ?? 0), SINGLE_LINE_DISTANCE * textHeight),
    MAX_PITCH_SHARE * Math.min(...rowDistances),
    MAX_LINE_DISTANCE * textHeight,
  );
}

/** Splits a column into labels of one or more lines, each with at most one line that has a number. */
function groupIntoLabels(column: Line[], textHeight: number): Line[][] {
  const wrapDistance = findWrapDistance(column, textHeight);
  const maxDistance = SINGLE_LINE_DISTANCE * textHeight;
  const labels: Line[][] = [];
  for (const line of column) {
    const label = labels.at(-1) ?? [];
    const distance = line.cell.y - (label.at(-1)?.cell.y ?? -Infinity);
    const hasNumber = label.some((other) => other.hasNumber);
    const isContinuation =
      hasNumber && distance < maxDistance && hasOnlyTags(line.cell.tags, CONTINUATION_TAGS);
    const canAppend = label.length < MAX_LINE_COUNT && !(hasNumber && line.hasNumber);
    if (canAppend && (distance < wrapDistance || isContinuation)) {
      label.push(line);
    } else {
      labels.push([line]);
    }
  }
  return labels;
}

function joinLines(cells: TextCell[], isOcr: boolean): TextCell {
  const [first] = cells as [TextCell];
  const lineSpread = (cells.at(-1)!.y - first.y) / 2;
  const text = cells.map((cell) => cell.text).join(' ');
  const right = Math.max(...cells.map((cell) => cell.right));
  return createTextCell({ ...first, text, right, y: first.y + lineSpread, lineSpread }, isOcr);
}

function hasNumberBeside(label: TextCell, numbers: Cell[]): boolean {
  const reach = (label.lineSpread ?? 0) + label.height / 2;
  return numbers.some(
    (number) =>
      number.left > label.left && measureOverlap(number, label) < 0 && Math.abs(number.y - label.y) < reach,
  );
}

/** Returns the labels and numbers of a page in rows. A label that wraps beside its number becomes one cell. */
export function readCellRows(wordRows: Span[][], isOcr: boolean): Cell[][] {
  const rows = wordRows.map((words) => groupIntoCells(words, isOcr));
  const numbers = rows.flat().filter((cell) => !isTextCell(cell));
  const lines = rows.flatMap((row) =>
    row.flatMap((cell, index) =>
      isTextCell(cell) ? { cell, hasNumber: (row[index + 1]?.kind ?? 'text') !== 'text' } : [],
    ),
  );
  const textHeight = findMedian(lines, (line) => line.cell.height);
  const labels = groupIntoColumns(lines, textHeight)
    .flatMap((column) => groupIntoLabels(column, textHeight))
    .flatMap((label) => {
      const cells = label.map((line) => line.cell);
      const joined = cells.length > 1 ? joinLines(cells, isOcr) : undefined;
      return joined && hasNumberBeside(joined, numbers) ? joined : cells;
    });
  return groupIntoRows([...labels, ...numbers]);
}
