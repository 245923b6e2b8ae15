import { type BracketPosition, findBracketIndex, getBracketPosition } from './bracketPosition';
import { type DateKey, getDateInYear, getMonthKey, getYear, type MonthKey } from './dates';
import { calculateMinWageBase } from './incomeTax';
import type { Ledger } from './ledger';
import type { Kurus } from './money';
import type { DatedFigure, YearParams } from './taxTables';

export interface YearBracketPosition extends BracketPosition {
  month: MonthKey;
  bracketIndex: number;
  cumulativeBase: Kurus;
  /** Null in the top bracket. */
  baseUntilNextBracket: Kurus | null;
}

/** Returns the position at the end of the current month, or of December in an earlier year. */
export function findYearBracketPosition(
  ledger: Ledger,
  year: number,
  today: DateKey,
): YearBracketPosition | undefined {
  const month = getMonthKey(getDateInYear(year, today));
  const isEmployed = year <= getYear(today) && month >= ledger.hireMonth;
  const calculation = isEmployed ? ledger.findCalculation(month) : undefined;
  if (calculation === undefined) {
    return undefined;
  }
  const { brackets } = calculation.input.statutory;
  const cumulativeBase = calculation.result.cumulativeBaseEnd;
  const bracketIndex = findBracketIndex(brackets, cumulativeBase);
  const { upTo } = brackets[bracketIndex]!;
  return {
    ...getBracketPosition(ledger, calculation),
    month,
    bracketIndex,
    cumulativeBase,
    baseUntilNextBracket: upTo === null ? null : upTo - cumulativeBase,
  };
}

/** The minimum wage is exempt from income tax and stamp duty, so its net amount equals its tax base. */
export function listNetMinWages(params: YearParams): DatedFigure[] {
  return params.minWageGross.map((figure) => ({
    ...figure,
    amount: calculateMinWageBase(params, figure.amount),
  }));
}
