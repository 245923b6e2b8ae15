import { listPrintedLines } from './comparison';
import type { ComparisonLine } from './comparisonRecord';
import type { ParsedPayslip, ParsedValue, PayslipLineKey, UnmatchedLine } from './types';

/** The lines that a payslip may print in several parts. */
const ADDITIVE_KEYS: PayslipLineKey[] = ['basePay', 'overtimeTotal', 'otherDeductions'];

export const EMPTY_PAYSLIP: ParsedPayslip = {
  pageIndexes: [],
  month: null,
  lines: {},
  unmatchedLines: [],
  isUnemploymentMerged: false,
};

/** Returns the payslip amounts of a saved check, for the review form. */
export function createConfirmedPayslip(comparisonLines: ComparisonLine[]): ParsedPayslip {
  const printedLines = listPrintedLines(comparisonLines);
  const lineEntries = printedLines.map(({ key, slipValue }): [PayslipLineKey, ParsedValue] => [
    key === 'contributionTotal' ? 'sgkWorker' : key,
    { amount: slipValue, isUncertain: false },
  ]);
  return {
    ...EMPTY_PAYSLIP,
    lines: Object.fromEntries(lineEntries),
    isUnemploymentMerged: printedLines.some(({ key }) => key === 'contributionTotal'),
  };
}

/** Only the net pay can be negative, when the deductions exceed the earnings. */
export function isSignedLine(key: PayslipLineKey): boolean {
  return key === 'net';
}

/**
 * Returns the value of the line `key` once `mappedLines` are assigned to it. A sum with a parsed amount is
 * uncertain, since that amount may be a total that already includes the parts.
 */
export function resolveMappedValue(
  payslip: ParsedPayslip,
  key: PayslipLineKey,
  mappedLines: UnmatchedLine[],
): ParsedValue | undefined {
  const parsedValue = payslip.lines[key];
  const lastLine = mappedLines[mappedLines.length - 1];
  if (lastLine === undefined) {
    return parsedValue;
  }
  if (!ADDITIVE_KEYS.includes(key)) {
    return { amount: lastLine.amount, isUncertain: mappedLines.length > 1 };
  }
  const amount = mappedLines.reduce((total, line) => total + line.amount, parsedValue?.amount ?? 0);
  return { amount, isUncertain: parsedValue !== undefined };
}
