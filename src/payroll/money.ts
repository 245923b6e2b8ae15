/** An integer amount of kuruş, one hundredth of a Turkish lira. */
export type Kurus = number;

/** The largest amount that a user can enter: 10,000,000 TRY. */
export const MAX_AMOUNT: Kurus = 1_000_000_000;

/** Rates have at most five decimals; the stamp duty rate is 0.00759. */
const RATE_SCALE = 100_000;

export function toKurus(lira: number): Kurus {
  return Math.round(lira * 100);
}

export function toLira(amount: Kurus): number {
  return amount / 100;
}

/** Converts hours or a multiplier, which have at most two decimals, to an integer. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Converts a fraction such as 0.03 to 3, with two decimals. */
export function convertRateToPercent(rate: number): number {
  return Math.round(rate * 10_000) / 100;
}

export function convertPercentToRate(percent: number): number {
  return toHundredths(percent) / 10_000;
}

/** Returns `amount × numerator ÷ denominator`, exact and rounded half up. Arguments are non-negative integers. */
export function multiplyDivide(amount: Kurus, numerator: number, denominator: number): Kurus {
  const dividend = 2 * amount * numerator + denominator;
  if (dividend <= Number.MAX_SAFE_INTEGER) {
    return Math.floor(dividend / (2 * denominator));
  }
  // BigInt is 25 times slower than Number on Hermes, so only values above 2^53 use it.
  return Number((BigInt(amount) * BigInt(2 * numerator) + BigInt(denominator)) / BigInt(2 * denominator));
}

/** Returns `amount × rate`, rounded half up. `rate` is a fraction, such as 0.14. */
export function applyRate(amount: Kurus, rate: number): Kurus {
  return multiplyDivide(amount, Math.round(rate * RATE_SCALE), RATE_SCALE);
}

/** Returns `amount × rate`, truncated to whole lira. */
export function applyRateInWholeLira(amount: Kurus, rate: number): Kurus {
  return Math.floor((amount * Math.round(rate * RATE_SCALE)) / (RATE_SCALE * 100)) * 100;
}

export function sumBy<Element>(elements: readonly Element[], getValue: (element: Element) => number): number {
  return elements.reduce((total, element) => total + getValue(element), 0);
}
