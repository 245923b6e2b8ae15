import { sumBy } from '../payroll/money';
import type { MonthCalculation, MonthResult } from '../payroll/types';
import { auditPayslip, type Inconsistency } from './audit';
import { findCauses, type Finding } from './causes/findCauses';
import {
  compareLines,
  exceedsTolerance,
  getDifference,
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
  /** True when the totals match and only their split between base pay and overtime differs. */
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

export function checkPayslip(app: MonthCalculation, slip: SlipAmounts): PayslipCheck {
  const check = createUnexplainedCheck(compareLines(app.result, slip));
  const differingKeys = check.unexplainedKeys;
  if (differingKeys.length === 0) {
    return check;
  }
  const hasTotal = slip.grossTotal !== undefined || slip.net !== undefined;
  if (hasTotal && differingKeys.every((key) => WAGE_KEYS.includes(key))) {
    return { ...check, isSplitDifferently: true, unexplainedKeys: [] };
  }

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
  return { ...check, findings, inconsistencies, originKeys, unexplainedKeys };
}
