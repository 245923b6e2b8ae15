import type { Kurus } from '../../../payroll/money';
import { readLabelTags, type Tags } from '../labels/classifyLabel';
import { parsePrintedAmount } from './parseNumber';
import type { Span } from './rows';
import { isWithinOneSpace, joinSpans } from './words';

export interface TextCell extends Span {
  kind: 'text';
  tags: Tags;
}

export interface AmountCell extends Span {
  kind: 'amount';
  amount: Kurus;
}

/** A count, a rate, a date or an identifier. */
interface FigureCell extends Span {
  kind: 'figure';
}

export type NumberCell = AmountCell | FigureCell;
export type Cell = TextCell | NumberCell;

/** A currency, a unit or a stray mark after a number. */
const UNIT_PATTERN = /^\W*(TL|TR[LY]|[^%]|g[üu]n|saat|sa)?\W*$/i;

export function isTextCell(cell: Cell): cell is TextCell {
  return cell.kind === 'text';
}

export function isAmountCell(cell: Cell): cell is AmountCell {
  return cell.kind === 'amount';
}

export function createTextCell(span: Span, isOcr: boolean): TextCell {
  return { ...span, kind: 'text', tags: readLabelTags(span.text, isOcr) };
}

function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Returns whether `word` is part of `label`. Rates and counts are, as in `FM %50 (12 saat)`. */
function continuesLabel(label: Span, word: Span, isAmount: boolean): boolean {
  if (label.text.endsWith(':') || !isWithinOneSpace(label, word)) {
    return false;
  }
  const isRate = label.text.endsWith('%') || /binde$/i.test(label.text);
  return (
    !isAmount || isRate || hasOpenParenthesis(label.text) || /^\([^)]*$|^\(\d\d?[.,]\d\d\)/.test(word.text)
  );
}

/** Groups a row's words into labels and numbers. */
export function groupIntoCells(words: Span[], isOcr: boolean): Cell[] {
  const cells: Cell[] = [];
  let label: Span | undefined;
  const endLabel = (): void => {
    // OCR reads rules and specks as single letters.
    if (label && /\p{L}.*\p{L}|%/u.test(label.text)) {
      cells.push(createTextCell(label, isOcr));
    }
    label = undefined;
  };

  for (const word of words) {
    const amount = parsePrintedAmount(word.text);
    if (label && continuesLabel(label, word, amount !== undefined)) {
      label = joinSpans(label, word, ' ');
      continue;
    }
    endLabel();
    const previous = cells[cells.length - 1];
    const isUnit = previous && !isTextCell(previous) && UNIT_PATTERN.test(word.text);
    if (amount !== undefined) {
      cells.push({ ...word, kind: 'amount', amount });
    } else if (/^\W*\d/.test(word.text) && !/\p{L}{3}/u.test(word.text)) {
      cells.push({ ...word, kind: 'figure' });
    } else if (isUnit && isWithinOneSpace(previous, word)) {
      previous.right = word.right;
    } else if ((hasLetters(word.text) && !/^(TL|TR[LY])$/.test(word.text)) || word.text === '%') {
      label = word;
    }
  }
  endLabel();
  return cells.filter(
    (cell, index) => cell.text !== '%' || !cells[index + 1] || isTextCell(cells[index + 1]!),
  );
}
