import { hasOnlyTags } from '../labels/classifyLabel';
import type { Tag } from '../labels/keywords';
import { createTextCell, groupIntoCells, isAmountCell, isTextCell, type Cell, type TextCell } from './cells';
import { groupIntoRows, measureOverlap, type Span } from './rows';
import { findMedian } from './statistics';

/** The largest distance between the lines of one label, in text heights and in table row pitches. */
const MAX_LINE_DISTANCE = 1.9;
const MAX_PITCH_SHARE = 0.82;
/** Words that end a label and cannot start one. */
const CONTINUATION_TAGS: Tag[] = ['base', 'exemption', 'share', 'worker', 'employer', 'before', 'after'];

function getTop(cell: Span): number {
  return cell.y - (cell.lineSpread ?? 0);
}

function getBottom(cell: Span): number {
  return cell.y + (cell.lineSpread ?? 0);
}

/** Returns the distance from a label to the one below it, over the labels that have an amount. */
function measureRowPitch(valuedLabels: TextCell[]): number {
  const distances = valuedLabels.flatMap((label, index) => {
    const below = valuedLabels.slice(index + 1, index + 9).find((other) => measureOverlap(label, other) > 0);
    return below ? below.y - label.y : [];
  });
  return findMedian(distances, (distance) => distance);
}

/** Joins the lines of labels that wrap inside their table cell, and returns all cells. */
function joinWrappedLabels(rows: Cell[][], isOcr: boolean): Cell[] {
  const valuedLabels = new Set(
    rows.flatMap((row) =>
      row.filter(
        (cell, index): cell is TextCell => isTextCell(cell) && (row[index + 1]?.kind ?? 'text') !== 'text',
      ),
    ),
  );
  const maxLineDistance = measureRowPitch([...valuedLabels]) * MAX_PITCH_SHARE;
  const amounts = rows.flat().filter(isAmountCell);

  const isWrapped = (upper: TextCell, lower: TextCell): boolean => {
    const height = Math.max(upper.height, lower.height);
    const distance = lower.y - getBottom(upper);
    if (distance > MAX_LINE_DISTANCE * height || Math.abs(upper.left - lower.left) > height) {
      return false;
    }
    if (valuedLabels.has(upper) !== valuedLabels.has(lower)) {
      return (
        distance < maxLineDistance || (valuedLabels.has(upper) && hasOnlyTags(lower.tags, CONTINUATION_TAGS))
      );
    }
    const middleY = (getTop(upper) + lower.y) / 2;
    return (
      !valuedLabels.has(upper) &&
      amounts.some((amount) => amount.left > lower.right && Math.abs(amount.y - middleY) < distance / 4)
    );
  };

  const labels: TextCell[] = [];
  for (const lower of rows.flat().filter(isTextCell)) {
    const upper = labels.slice(-12).find((candidate) => candidate.y < lower.y && isWrapped(candidate, lower));
    if (!upper) {
      labels.push(lower);
      continue;
    }
    const lineSpread = (lower.y - getTop(upper)) / 2;
    const text = `${upper.text} ${lower.text}`;
    const right = Math.max(upper.right, lower.right);
    const joined = createTextCell({ ...upper, text, right, y: lower.y - lineSpread, lineSpread }, isOcr);
    labels[labels.indexOf(upper)] = joined;
    valuedLabels.add(joined);
  }
  return [...labels, ...rows.flat().filter((cell) => !isTextCell(cell))];
}

/** Returns the labels and numbers of a page in rows, from top to bottom. */
export function readCellRows(wordRows: Span[][], isOcr: boolean): Cell[][] {
  const rows = wordRows.map((words) => groupIntoCells(words, isOcr));
  return groupIntoRows(joinWrappedLabels(rows, isOcr));
}
