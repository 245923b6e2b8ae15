import { getCentreX, measureOverlap, type Span } from '../layout/rows';

/** A value rarely lies wholly to the left of its header, but often to its right, being right-aligned. */
const LEFT_OF_HEADER_PENALTY = 4;
/** The cost of leaving a value without a header, in text heights. */
const SKIP_COST = 40;

function measureMisalignment(value: Span, header: Span): number {
  const edgeDistance = Math.min(
    Math.abs(value.left - header.left),
    Math.abs(value.right - header.right),
    Math.abs(getCentreX(value) - getCentreX(header)),
  );
  const gap = Math.max(-measureOverlap(value, header), 0);
  return edgeDistance + gap * (value.right < header.left ? LEFT_OF_HEADER_PENALTY : 0);
}

/**
 * Returns the header of each value. Both lists run from left to right; the assignment keeps that order, uses a
 * header at most once and minimizes the total misalignment, so that empty cells are skipped.
 */
export function alignColumns<Header extends Span>(values: Span[], headers: Header[]): (Header | undefined)[] {
  interface Alignment {
    cost: number;
    assigned: (Header | undefined)[];
  }
  // `best[count]` aligns the values seen so far with the first `count` headers.
  let best: Alignment[] = Array.from({ length: headers.length + 1 }, () => ({ cost: 0, assigned: [] }));
  for (const value of values) {
    const next: Alignment[] = [];
    best.forEach(({ cost, assigned }, count) => {
      const header = headers[count - 1];
      const options = [{ cost: cost + SKIP_COST * value.height, assigned: [...assigned, undefined] }];
      if (header) {
        const before = best[count - 1]!;
        options.push(next[count - 1]!, {
          cost: before.cost + measureMisalignment(value, header),
          assigned: [...before.assigned, header],
        });
      }
      next.push(options.reduce((a, b) => (b.cost < a.cost ? b : a)));
    });
    best = next;
  }
  return best[headers.length]!.assigned;
}
