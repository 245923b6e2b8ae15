import { getYear, listMonthsInYear, type MonthKey } from './dates';
import type { Ledger } from './ledger';
import type { Kurus } from './money';
import type { MonthCalculation, TaxBracket } from './types';

export interface BracketPosition {
  ratePercent: number;
  /** The fraction of the current bracket that the cumulative base has filled; 1 in the top bracket. */
  progress: number;
  /** The first later month of the year that ends in a higher bracket. */
  next: { month: MonthKey; ratePercent: number } | null;
}

/** Returns the index of the bracket that contains the last kuruş of `cumulativeBase`. */
export function findBracketIndex(brackets: TaxBracket[], cumulativeBase: Kurus): number {
  return brackets.findIndex(({ upTo }) => upTo === null || cumulativeBase <= upTo);
}

/** Returns the marginal rate at the end of the month. */
export function getEndRatePercent({ input, result }: MonthCalculation): number {
  const { brackets } = input.statutory;
  return brackets[findBracketIndex(brackets, result.cumulativeBaseEnd)]!.ratePercent;
}

export function getBracketPosition(ledger: Ledger, calculation: MonthCalculation): BracketPosition {
  const { month, statutory } = calculation.input;
  const { cumulativeBaseEnd } = calculation.result;
  const bracketIndex = findBracketIndex(statutory.brackets, cumulativeBaseEnd);
  const { upTo, ratePercent } = statutory.brackets[bracketIndex]!;
  const bracketStart = statutory.brackets[bracketIndex - 1]?.upTo ?? 0;
  const progress = upTo === null ? 1 : (cumulativeBaseEnd - bracketStart) / (upTo - bracketStart);

  for (const laterMonth of listMonthsInYear(getYear(month)).filter((candidate) => candidate > month)) {
    const laterCalculation = ledger.findCalculation(laterMonth);
    if (laterCalculation !== undefined && getEndRatePercent(laterCalculation) > ratePercent) {
      return {
        ratePercent,
        progress,
        next: { month: laterMonth, ratePercent: getEndRatePercent(laterCalculation) },
      };
    }
  }
  return { ratePercent, progress, next: null };
}
