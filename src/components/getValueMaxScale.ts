/** From ₺1.000.000,00, an amount at twice the text size is wider than a row on a 320 pt screen. */
const LONG_AMOUNT_DIGIT_COUNT = 9;
const LONG_AMOUNT_MAX_SCALE = 1.6;

/** Returns the text scale limit that keeps `value` on one line of a row, or undefined if it needs none. */
export function getValueMaxScale(value: string): number | undefined {
  const digitCount = value.replace(/\D/g, '').length;
  return digitCount >= LONG_AMOUNT_DIGIT_COUNT ? LONG_AMOUNT_MAX_SCALE : undefined;
}
