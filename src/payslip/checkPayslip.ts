import { sumBy } from '../payroll/money';
import type { MonthCalculation, MonthResult } from '../payroll/types';
import { auditPayslip, type Inconsistency } from './audit';
import { findCauses, type Finding } from './causes/findCauses';
import {
  compareLines,
  exceedsTolerance,
  getDifference,
  getSlipAmounts,
  getVerdict,
  listDifferingKeys,
  type SlipAmounts,
  type Verdict,
} from './comparison';
import type { ComparisonLine, ComparisonLineKey } from './comparisonRecord';

const WAGE_KEYS: ComparisonLineKey[] = ['basePay', 'absenceCut', 'overtimeTotal'];
const WITHHOLDING_KEYS: ComparisonLineKey[] = [
  'sgkWorker',
  'unemployment',
  'contributionTotal',
  'incomeTax',
  'stampDuty',
];

export interface PayslipCheck {
  lines: ComparisonLine[];
  verdict: Verdict;
  findings: Finding[];
  inconsistencies: Inconsistency[];
  /** True when the earnings match in total, and only their split between base pay and overtime differs. */
  isSplitDifferently: boolean;
  /** The differing lines in which a finding or an inconsistency shows. */
  originKeys: ComparisonLineKey[];
  /** The differing lines that nothing accounts for. Any other differing line follows from an origin. */
  unexplainedKeys: ComparisonLineKey[];
}

/** Returns a check that states the differences of `lines` and looks for no cause. */
export function createUnexplainedCheck(lines: ComparisonLine[]): PayslipCheck {
  return {
    lines,
    verdict: getVerdict(lines),
    findings: [],
    inconsistencies: [],
    isSplitDifferently: false,
    originKeys: [],
    unexplainedKeys: lines.filter((line) => exceedsTolerance(line.diff)).map((line) => line.key),
  };
}

/** True when the differences in the withholdings add up to the difference in net pay. */
function isNetExplainedByWithholdings(result: MonthResult, slip: SlipAmounts): boolean {
  return !exceedsTolerance(
    sumBy([...WITHHOLDING_KEYS, 'net' as const], (key) => getDifference(result, slip, key) ?? 0),
  );
}

/** True when a wage line differs although the gross total matches or, without one, net pay and all other lines do. */
function hasDifferentSplit(slip: SlipAmounts, differingKeys: ComparisonLineKey[]): boolean {
  const isWageKey = (key: ComparisonLineKey): boolean => WAGE_KEYS.includes(key);
  const isTotalMatched =
    slip.grossTotal === undefined
      ? slip.net !== undefined && differingKeys.every(isWageKey)
      : !differingKeys.includes('grossTotal');
  return isTotalMatched && differingKeys.some(isWageKey);
}

export function checkPayslip(app: MonthCalculation, printedSlip: SlipAmounts): PayslipCheck {
  const check = createUnexplainedCheck(compareLines(app.result, printedSlip));
  const differingKeys = check.unexplainedKeys;
  if (differingKeys.length === 0) {
    return check;
  }
  // A different split has no cause among the inputs, so its lines would stop the search above the real causes.
  const isSplitDifferently = hasDifferentSplit(printedSlip, differingKeys);
  const slip = isSplitDifferently
    ? getSlipAmounts(check.lines.filter(({ key }) => !WAGE_KEYS.includes(key)))
    : printedSlip;

  const { findings, calculation } = findCauses(app, slip);
  const remainingKeys = listDifferingKeys(calculation.result, slip);
  const inconsistencies = remainingKeys.length === 0 ? [] : auditPayslip(calculation, slip);
  const originKeys = [
    ...findings.flatMap(({ originKey }) => originKey ?? []),
    ...inconsistencies.map(({ key }) => key),
  ];
  const isNetExplained = inconsistencies.length > 0 && isNetExplainedByWithholdings(calculation.result, slip);
  const unexplainedKeys = remainingKeys.filter(
    (key) => differingKeys.includes(key) && !originKeys.includes(key) && !(key === 'net' && isNetExplained),
  );
  return { ...check, findings, inconsistencies, isSplitDifferently, originKeys, unexplainedKeys };
}
