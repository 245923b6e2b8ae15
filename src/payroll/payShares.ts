import { sumBy } from './money';
import type { MonthResult } from './types';

export interface PayShare {
  key: 'net' | 'sgk' | 'tax' | 'other';
  percent: number;
}

/** Returns where the month's pay goes, in whole percentages that add up to 100. Empty shares are left out. */
export function listPayShares(result: MonthResult): PayShare[] {
  const parts = [
    { key: 'net', amount: result.net },
    { key: 'sgk', amount: result.sgkWorker + result.unemployment },
    { key: 'tax', amount: result.incomeTax + result.stampDuty },
    { key: 'other', amount: result.otherDeductions },
  ] as const;
  const positiveParts = parts.filter(({ amount }) => amount > 0);
  const total = sumBy(positiveParts, ({ amount }) => amount);
  // Rounding the running total, rather than each share, keeps the sum at 100.
  const getRunningPercent = (partCount: number): number =>
    Math.round((100 * sumBy(positiveParts.slice(0, partCount), ({ amount }) => amount)) / total);
  return positiveParts.map(({ key }, index) => ({
    key,
    percent: getRunningPercent(index + 1) - getRunningPercent(index),
  }));
}
