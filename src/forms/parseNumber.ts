import type { Kurus } from '../payroll/money';

type ParseError = 'empty' | 'negative' | 'tooManyDecimals' | 'invalid';
export type ParseResult = { value: number; error?: undefined } | { value?: undefined; error: ParseError };

/** Whitespace, the invisible direction marks that pasted text carries, and the currency. */
const IGNORED_AMOUNT_TEXT = /[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069₺]|TRY|TL\.?|l[iİı]ra/gi;

/** A leading plus, and the closing dash of `45.000,-`, which stands for zero kuruş. */
const DECORATIONS = /^\+|[.,]-+$/g;

const MINUS_SIGN = /[-−–]/;

/** Digits, with one kind of separator before each group of three, then the other kind before the decimals. */
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const PLAIN_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Digits with only a space or a unit between them, as in `1 5`, which must not be read as 15. */
const SEPARATED_DIGITS = /\d[^\d.,]+\d/;

/** Separated digits that are not a group of three, as in `45 TL 50`, which must not be read as 4,550. */
const SEPARATED_NON_GROUP = /\d[^\d.,]+(?!\d{3}(?!\d))\d/;

/** Converts the digits and the decimal mark that an Arabic or Persian number pad types. */
function convertToLatinDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, ',');
}

function combineDigits(integerDigits: string, fractionDigits = ''): number {
  return Number(integerDigits.replace(/\D/g, '')) * 100 + Number(fractionDigits.padEnd(2, '0'));
}

function findCommonError(text: string): ParseError | undefined {
  if (text === '') {
    return 'empty';
  }
  return MINUS_SIGN.test(text.charAt(0)) ? 'negative' : undefined;
}

/**
 * Reads an amount in either convention and returns kuruş. A separator before three digits groups thousands,
 * and one before one or two final digits is the decimal mark.
 */
export function parseAmount(typedText: string): ParseResult {
  const latinText = convertToLatinDigits(typedText);
  const text = latinText.replace(IGNORED_AMOUNT_TEXT, '').replace(DECORATIONS, '');
  const error = findCommonError(text);
  if (error !== undefined) {
    return { error };
  }
  const groupedMatch = GROUPED_AMOUNT.exec(text);
  const plainMatch = PLAIN_NUMBER.exec(text);
  const [integerDigits, fractionDigits = ''] = groupedMatch
    ? [groupedMatch[1], groupedMatch[3]]
    : [plainMatch?.[1], plainMatch?.[2]];
  if (integerDigits === undefined || SEPARATED_NON_GROUP.test(latinText)) {
    return { error: 'invalid' };
  }
  if (fractionDigits.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const amount: Kurus = combineDigits(integerDigits, fractionDigits);
  return { value: amount };
}

/** Reads an amount like `parseAmount`, and also accepts one leading minus sign. */
export function parseSignedAmount(typedText: string): ParseResult {
  const unsignedResult = parseAmount(typedText);
  if (unsignedResult.error !== 'negative') {
    return unsignedResult;
  }
  const { value, error } = parseAmount(typedText.replace(MINUS_SIGN, ''));
  if (error !== undefined) {
    return { error: error === 'tooManyDecimals' ? error : 'invalid' };
  }
  // Negating zero would return -0.
  return { value: value === 0 ? 0 : -value };
}

/** Reads hours, a multiplier, a percentage or a count. These are below 1,000, so any separator is a decimal mark. */
export function parseDecimal(typedText: string): ParseResult {
  const latinText = convertToLatinDigits(typedText);
  const text = latinText.replace(/\s|saat|sa|gün|[%x×]/gi, '');
  const error = findCommonError(text);
  if (error !== undefined) {
    return { error };
  }
  const match = PLAIN_NUMBER.exec(text);
  if (match === null || SEPARATED_DIGITS.test(latinText)) {
    return { error: 'invalid' };
  }
  const fractionDigits = (match[2] ?? '').replace(/0+$/, '');
  return fractionDigits.length > 2
    ? { error: 'tooManyDecimals' }
    : { value: combineDigits(match[1] ?? '', fractionDigits) / 100 };
}
