import { classifyTags, joinTags, readLabelTags } from '../labels/classifyLabel';
import type { TextCell } from '../layout/cells';
import { getCentreX, measureOverlap } from '../layout/rows';
import { findMinimum } from '../layout/statistics';
import { isGenericLabel } from './classifyInContext';

/** The lines of one column's header, from top to bottom. */
export type HeaderStack = TextCell[];

/** Returns whether a label names a payslip amount by itself. */
export function isSpecificLabel({ tags }: TextCell): boolean {
  const { concept } = classifyTags(tags);
  return (
    concept === 'net' || (!['unknown', 'ignored', 'plainTotal'].includes(concept) && !isGenericLabel(tags))
  );
}

/** Returns one header for `lines`, as wide as the widest. */
export function joinHeaderLines(lines: HeaderStack): TextCell {
  const text = lines.map((line) => line.text).join(' ');
  return {
    ...lines.at(-1)!,
    text,
    left: Math.min(...lines.map((line) => line.left)),
    right: Math.max(...lines.map((line) => line.right)),
    tags: joinTags(readLabelTags(text, false), ...lines.map((line) => line.tags)),
  };
}

/** Groups the cells of header rows by column. Text over several columns is a title, and is left out. */
export function stackHeaders(headerRows: TextCell[][]): HeaderStack[] {
  const stacks: HeaderStack[] = [];
  for (const cell of [...headerRows].reverse().flat()) {
    const stacksBelow = stacks.filter((stack) => stack.some((line) => measureOverlap(line, cell) > 0));
    if (stacksBelow.length === 0) {
      stacks.push([cell]);
    } else if (stacksBelow.length === 1) {
      stacksBelow[0]!.unshift(cell);
    }
  }
  return stacks.sort((a, b) => a[0]!.left - b[0]!.left);
}

/** Returns the index of the last column under each merged cell, whose text is left-aligned or centred. */
function findSpanEnds(mergedCells: TextCell[], headers: TextCell[]): number[] {
  const starts = mergedCells.map((cell) =>
    headers.findIndex((header) => Math.abs(header.left - cell.left) < cell.height / 2),
  );
  if (starts.every((start) => start >= 0)) {
    return [...starts.slice(1), headers.length].map((start) => start - 1);
  }
  let end = -1;
  return mergedCells.map((cell) => {
    const first = headers[end + 1];
    const mirroredX = 2 * getCentreX(cell) - getCentreX(first ?? cell);
    const last = findMinimum(headers, (header) => Math.abs(getCentreX(header) - mirroredX));
    end = Math.max(end, last ? headers.indexOf(last) : end);
    return end;
  });
}

/** Qualifies headers such as `Matrah` and `İşçi` with the merged cell above them, such as `SGK`. */
export function applyMergedCells(mergedCells: TextCell[], headers: TextCell[]): TextCell[] {
  const spanEnds = findSpanEnds(mergedCells, headers);
  return headers.map((header, index) => {
    const mergedCell = mergedCells[spanEnds.findIndex((end) => index <= end)];
    return mergedCell && !isSpecificLabel(header)
      ? { ...header, text: `${mergedCell.text} ${header.text}`, tags: joinTags(mergedCell.tags, header.tags) }
      : header;
  });
}
