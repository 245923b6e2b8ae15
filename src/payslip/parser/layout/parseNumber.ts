import { MAX_AMOUNT, type Kurus } from '../../../payroll/money';

/** A cumulative base can reach twelve times the largest monthly amount. */
const MAX_PRINTED_AMOUNT = 12 * MAX_AMOUNT;

/** A sign, a currency, or the letter for a gross (B, G) or net (N) amount. OCR turns `₺` into any symbol. */
const PREFIX_PATTERN = /^(?:TRY|TL|[^\p{L}\d.,%‰])+/u;
const SUFFIX_PATTERN = /(?:TR[LY]|TL|[GNBtbEk£]|[^\p{L}\d%])+$/u;
const DECIMAL_PATTERN = /^(\d{1,3}(?:[.,' ]\d{3})+|\d*)[.,](\d\d)$/;
const WHOLE_LIRA_PATTERN = /^[1-9]\d{0,2}(?:[. ]\d{3})+$|^[1-9]\d{0,2}(?:,\d{3})+$/;
const ONE_DECIMAL_PATTERN = /^(\d{1,3}(?:\.\d{3})+|\d{4,})[.,](\d)$/;
const MISREAD_DIGITS: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };

function toInteger(digits: string): number {
  return Number(digits.replace(/\D/g, ''));
}

function parseUnsignedAmount(text: string): Kurus | undefined {
  const [, lira, fraction] = DECIMAL_PATTERN.exec(text) ?? ONE_DECIMAL_PATTERN.exec(text) ?? [];
  if (lira !== undefined && fraction !== undefined) {
    return toInteger(lira) * 100 + Number(fraction.padEnd(2, '0'));
  }
  return WHOLE_LIRA_PATTERN.test(text) ? toInteger(text) * 100 : undefined;
}

/** Replaces letters that OCR reads for digits, in text that otherwise has the form of an amount. */
function repairDigits(text: string): string {
  const isAmountShaped = /^[\dOoIlSB.,]+[.,][\dOoIlS]{2}$/.test(text) && /\d/.test(text);
  return isAmountShaped ? text.replace(/[OoIlSB]/g, (letter) => MISREAD_DIGITS[letter] ?? letter) : text;
}

/**
 * Returns the absolute amount that `word` prints, or undefined for any other word. A bare integer is not an
 * amount, since day counts, years and identifiers look the same.
 */
export function parsePrintedAmount(word: string): Kurus | undefined {
  const amount = parseUnsignedAmount(
    repairDigits(word).replace(PREFIX_PATTERN, '').replace(SUFFIX_PATTERN, ''),
  );
  return amount !== undefined && amount <= MAX_PRINTED_AMOUNT ? amount : undefined;
}
