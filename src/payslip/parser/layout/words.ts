import type { TextBox, TextPage } from '../../types';
import { groupIntoRows, type Span } from './rows';
import { straightenPage } from './straightenPage';

/** Bounds the time spent on a page that is no payslip; a dense payslip has about 600 words. */
const MAX_WORD_COUNT = 3000;
const MAX_WORD_LENGTH = 60;
/** In character widths. A PDF splits a word where its font changes, without a gap. */
const MAX_FRAGMENT_GAP = 0.2;
const MAX_SPACE_GAP = 1.45;
const FULL_STOP_MARGIN = 0.4;

/** A word ends at a space, a colon, a cell border or a run of leader dots. */
const WORD_PATTERN = /(?:[^\s:|_.=]|\.(?!\.))+:?|\.{2,}/g;

function isValidBox({ x, y, width, height, angle = 0 }: TextBox): boolean {
  return [x, y, width, height, angle].every(Number.isFinite) && width > 0 && height > 0;
}

/** Positions each word of a box as if all its characters had the same width. */
function splitIntoWords({ text, x, y, width, height }: TextBox): Span[] {
  const characterWidth = width / text.length;
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => !word.startsWith('..') && word.length <= MAX_WORD_LENGTH)
    .map(({ 0: word, index }) => {
      const left = x - width / 2 + index * characterWidth;
      return { text: word, left, right: left + word.length * characterWidth, y, height };
    });
}

/** Returns the gap between two neighbours, in their average character width. */
function measureGap(first: Span, second: Span): number {
  const textWidth = first.right - first.left + (second.right - second.left);
  return ((second.left - first.right) * (first.text.length + second.text.length)) / textWidth;
}

export function isWithinOneSpace(first: Span, second: Span): boolean {
  // The ink of a full stop ends well before its character cell does.
  return measureGap(first, second) <= MAX_SPACE_GAP + (/\D\.$/.test(first.text) ? FULL_STOP_MARGIN : 0);
}

export function joinSpans(first: Span, second: Span, separator: string): Span {
  return { ...first, text: first.text + separator + second.text, right: Math.max(first.right, second.right) };
}

/** `hasSpacedThousands` tells `8 450,00`, one amount, from 8 hours beside an amount. */
function isSplitNumber(first: Span, second: Span, hasSpacedThousands: boolean): boolean {
  const pair = `${first.text} ${second.text}`;
  const isSplitAtSeparator = /^\W?\d{1,3}(\.\d{3})*([.,] | [.,])(\d{3}[.,]|\d\d(?![\d.,]))/.test(pair);
  const isSplitAtThousands = hasSpacedThousands && /^\W?\d{1,3}( ?\d{3})* \d{3}([.,]\d\d(?!\d)|$)/.test(pair);
  return (isSplitAtSeparator || isSplitAtThousands) && isWithinOneSpace(first, second);
}

function joinFragments(row: Span[], shouldJoin: (first: Span, second: Span) => boolean): Span[] {
  const words: Span[] = [];
  for (const word of row) {
    const previous = words[words.length - 1];
    if (previous && shouldJoin(previous, word)) {
      words[words.length - 1] = joinSpans(previous, word, '');
    } else {
      words.push(word);
    }
  }
  return words;
}

/** Some programs print bold text by drawing it twice. */
function removeOverprints(row: Span[]): Span[] {
  return row.filter((word, index) => {
    const previous = row[index - 1];
    return previous?.text !== word.text || word.left > (previous.left + previous.right) / 2;
  });
}

/** Returns the words of a page in rows, from top to bottom. */
export function readWordRows(page: TextPage): Span[][] {
  const isOcr = page.source === 'ocr';
  const boxes = straightenPage({ ...page, boxes: page.boxes.filter(isValidBox).slice(0, MAX_WORD_COUNT) });
  const words = boxes.flatMap(splitIntoWords).slice(0, MAX_WORD_COUNT);
  // OCR can lose the separator of any amount.
  const hasSpacedThousands = isOcr || !words.some(({ text }) => /\d[.,]\d{3}[.,]\d\d(?!\d)/.test(text));
  const isSplitWord = (first: Span, second: Span): boolean =>
    !isOcr &&
    Math.abs(measureGap(first, second)) < MAX_FRAGMENT_GAP &&
    !first.text.endsWith(':') &&
    !/\d[.,]\d\d$/.test(first.text);
  return groupIntoRows(words).map((row) =>
    joinFragments(joinFragments(removeOverprints(row), isSplitWord), (first, second) =>
      isSplitNumber(first, second, hasSpacedThousands),
    ),
  );
}
