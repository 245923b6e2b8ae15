import { findMedian, findMinimum } from './statistics';

/** How far the centres of two neighbours in a row may differ, in text heights. */
const ROW_TOLERANCE = 0.55;
/** Among level rows, the one that ends nearest wins, since the others may belong to a table further left. */
const GAP_WEIGHT = 0.05;

/** Level text between two x coordinates. */
export interface Span {
  text: string;
  left: number;
  right: number;
  y: number;
  height: number;
  /** For text on several lines, the distance from `y` to the centre of the outer lines. */
  lineSpread?: number;
}

export function getCentreX(span: Span): number {
  return (span.left + span.right) / 2;
}

/** Returns the width that both spans cover; a negative result is the gap between them. */
export function measureOverlap(a: Pick<Span, 'left' | 'right'>, b: Pick<Span, 'left' | 'right'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/**
 * Returns rows from top to bottom, each from left to right. A span joins the row whose last span is level with
 * it, which follows curved paper and keeps apart side-by-side tables whose rows are offset.
 */
export function groupIntoRows<Item extends Span>(spans: Item[]): Item[][] {
  const textHeight = findMedian(spans, (span) => span.height);
  const rows: Item[][] = [];
  for (const span of [...spans].sort((a, b) => a.left - b.left)) {
    const row = findMinimum(rows, (candidate) => {
      const last = candidate[candidate.length - 1]!;
      const distance = Math.abs(last.y - span.y);
      const tolerance = ROW_TOLERANCE * Math.max(textHeight, Math.min(last.height, span.height));
      const isLevel = distance <= tolerance + (last.lineSpread ?? 0);
      return isLevel ? distance + GAP_WEIGHT * (span.left - last.right) : Infinity;
    });
    if (row) {
      row.push(span);
    } else {
      rows.push([span]);
    }
  }
  return rows
    .map((row) => ({ row, y: findMedian(row, (span) => span.y) }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => row);
}
