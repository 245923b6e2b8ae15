import { getContributionRates } from '../payroll/assessment';
import { applyRate, type Kurus } from '../payroll/money';
import type { MonthCalculation, MonthResult } from '../payroll/types';
import { getOvertimeTotal } from '../payroll/wages';
import type { ComparisonLine, ComparisonLineKey } from './comparisonRecord';
import { PAYSLIP_LINE_KEYS } from './types';

/** Payroll programs round differently, so amounts within 1 TRY count as equal. */
export const TOLERANCE: Kurus = 100;

/** The confirmed amounts of a payslip. A key is absent when the line is not on the payslip. */
export type SlipAmounts = Partial<Record<ComparisonLineKey, Kurus>>;

/** `short` and `over` refer to net pay. `linesDiffer` means that net pay matches or is not on the payslip. */
export type Verdict = { kind: 'matches' | 'linesDiffer' } | { kind: 'short' | 'over'; amount: Kurus };

export type PrintedLine = ComparisonLine & { slipValue: Kurus; diff: Kurus };

export function exceedsTolerance(difference: Kurus | null): boolean {
  return difference !== null && Math.abs(difference) > TOLERANCE;
}

/** Returns the line keys in payslip order, with the contributions merged or apart as `slip` prints them. */
export function listLineKeys(slip: SlipAmounts): readonly ComparisonLineKey[] {
  if (slip.contributionTotal === undefined) {
    return PAYSLIP_LINE_KEYS;
  }
  return PAYSLIP_LINE_KEYS.filter((key) => key !== 'unemployment').map((key) =>
    key === 'sgkWorker' ? 'contributionTotal' : key,
  );
}

/** Returns the amount of `result` that corresponds to the line `key` of `slip`. */
export function getAppAmount(result: MonthResult, slip: SlipAmounts, key: ComparisonLineKey): Kurus {
  switch (key) {
    case 'basePay':
      return slip.absenceCut === undefined ? result.basePay - result.absenceCut : result.basePay;
    case 'overtimeTotal':
      return getOvertimeTotal(result);
    case 'contributionTotal':
      return result.sgkWorker + result.unemployment;
    case 'cumulativeBaseEnd': {
      // Some payslips print the base before the month under the same label.
      const baseStart = result.cumulativeBaseEnd - result.taxBase;
      const isBaseStart =
        slip.cumulativeBaseEnd !== undefined && !exceedsTolerance(slip.cumulativeBaseEnd - baseStart);
      return isBaseStart ? baseStart : result.cumulativeBaseEnd;
    }
    default:
      return result[key];
  }
}

/** Returns the payslip's amount minus the app's, or null when the line is not on the payslip. */
export function getDifference(result: MonthResult, slip: SlipAmounts, key: ComparisonLineKey): Kurus | null {
  const slipValue = slip[key];
  return slipValue === undefined ? null : slipValue - getAppAmount(result, slip, key);
}

export function listDifferingKeys(result: MonthResult, slip: SlipAmounts): ComparisonLineKey[] {
  return listLineKeys(slip).filter((key) => exceedsTolerance(getDifference(result, slip, key)));
}

export function compareLines(result: MonthResult, slip: SlipAmounts): ComparisonLine[] {
  return listLineKeys(slip).map((key) => ({
    key,
    appValue: getAppAmount(result, slip, key),
    slipValue: slip[key] ?? null,
    diff: getDifference(result, slip, key),
  }));
}

export function listPrintedLines(lines: ComparisonLine[]): PrintedLine[] {
  return lines.filter((line): line is PrintedLine => line.slipValue !== null);
}

export function getSlipAmounts(lines: ComparisonLine[]): SlipAmounts {
  return Object.fromEntries(listPrintedLines(lines).map(({ key, slipValue }) => [key, slipValue]));
}

/** Compares the payslip amounts of `lines` with `calculation` again. Without one, returns `lines` as they are. */
export function refreshLines(
  lines: ComparisonLine[],
  calculation: MonthCalculation | undefined,
): ComparisonLine[] {
  return calculation === undefined ? lines : compareLines(calculation.result, getSlipAmounts(lines));
}

/** True when `calculation` no longer gives the app amounts that `lines` were compared with. */
export function isOutdated(lines: ComparisonLine[], { result }: MonthCalculation): boolean {
  const slip = getSlipAmounts(lines);
  return listPrintedLines(lines).some(({ key, appValue }) => appValue !== getAppAmount(result, slip, key));
}

export function getVerdict(lines: ComparisonLine[]): Verdict {
  const netDifference = lines.find((line) => line.key === 'net')?.diff ?? 0;
  if (exceedsTolerance(netDifference)) {
    return { kind: netDifference < 0 ? 'short' : 'over', amount: Math.abs(netDifference) };
  }
  return { kind: lines.some((line) => exceedsTolerance(line.diff)) ? 'linesDiffer' : 'matches' };
}

/**
 * Moves `sgkWorker` to `contributionTotal` when it includes the unemployment share: the payslip has no such
 * share, and either `isKnownMerged` is set or the amount equals both rates times the SGK base.
 */
export function mergeContributions(
  slip: SlipAmounts,
  { input, result }: MonthCalculation,
  isKnownMerged: boolean,
): SlipAmounts {
  const { sgkWorker, unemployment, ...otherAmounts } = slip;
  const { sgkWorkerRate, unemploymentRate } = getContributionRates(input);
  if (sgkWorker === undefined || (unemployment ?? 0) > 0) {
    return slip;
  }
  const bases = slip.sgkBase === undefined ? [slip.grossTotal ?? 0, result.sgkBase] : [slip.sgkBase];
  const hasMergedRate =
    unemploymentRate > 0 &&
    sgkWorker > 0 &&
    bases.some((base) => !exceedsTolerance(sgkWorker - applyRate(base, sgkWorkerRate + unemploymentRate)));
  return isKnownMerged || hasMergedRate ? { ...otherAmounts, contributionTotal: sgkWorker } : slip;
}
