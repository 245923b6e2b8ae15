import { getYear } from '../../payroll/dates';
import {
  ABSENCE_DAY_BASES,
  AMOUNT_TYPES,
  EXEMPTION_BASES,
  HOLIDAY_PAY_MODES,
  type MonthCalculation,
  SICK_PAY_MODES,
} from '../../payroll/types';
import { getOvertimeTotal } from '../../payroll/wages';
import { exceedsTolerance, getDifference, type SlipAmounts } from '../comparison';
import type { ComparisonLineKey } from '../comparisonRecord';
import { type Candidate, RANKS, type RuleChange } from './cause';
import { changeRules } from './recalculate';

interface RuleOptions {
  key: RuleChange['key'];
  values: readonly RuleChange['value'][];
  originKeys: ComparisonLineKey[];
  /** False when the rule cannot affect the month, which saves its recalculations. */
  isRelevant?(app: MonthCalculation): boolean;
  rank?: number;
}

const RULE_OPTIONS: RuleOptions[] = [
  {
    key: 'sickPayMode',
    values: SICK_PAY_MODES,
    originKeys: ['absenceCut', 'basePay'],
    isRelevant: ({ input }) => input.attendance.sickDayCount > 0,
  },
  {
    key: 'absenceDayBasis',
    values: ABSENCE_DAY_BASES,
    originKeys: ['absenceCut', 'basePay'],
    isRelevant: ({ input }) => input.attendance.sickDayCount + input.attendance.missingDayCount > 0,
  },
  {
    key: 'holidayPayMode',
    values: HOLIDAY_PAY_MODES,
    originKeys: ['overtimeTotal'],
    isRelevant: ({ input }) => input.attendance.holidayShifts.length > 0,
  },
  {
    key: 'standardHours',
    values: [180, 195, 200, 208, 220, 225, 240],
    originKeys: ['overtimeTotal'],
    isRelevant: ({ result }) => getOvertimeTotal(result) > 0,
    rank: RANKS.customary,
  },
  {
    key: 'netContractBasis',
    values: AMOUNT_TYPES,
    originKeys: ['absenceCut', 'basePay', 'overtimeTotal'],
    isRelevant: ({ input }) => input.salary.salaryType === 'net',
  },
  { key: 'isRetired', values: [false, true], originKeys: ['sgkWorker', 'contributionTotal'] },
  { key: 'disabilityDegree', values: [null, 1, 2, 3], originKeys: ['taxBase', 'incomeTax'] },
  {
    key: 'exemptionBasis',
    values: EXEMPTION_BASES,
    originKeys: ['minWageTaxExemption', 'incomeTax'],
    isRelevant: ({ input }) => getYear(input.employmentStart) === getYear(input.month),
  },
  { key: 'pensionRate', values: [0, 0.03], originKeys: ['otherDeductions'] },
];

/** False when the payslip has lines among `originKeys` and all of them match. */
function mayDiffer(app: MonthCalculation, slip: SlipAmounts, originKeys: ComparisonLineKey[]): boolean {
  const differences = originKeys.map((key) => getDifference(app.result, slip, key));
  return differences.some(exceedsTolerance) || differences.every((difference) => difference === null);
}

export function listRuleCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  return RULE_OPTIONS.filter(
    ({ originKeys, isRelevant }) => (isRelevant?.(app) ?? true) && mayDiffer(app, slip, originKeys),
  ).flatMap(({ key, values, originKeys, rank = RANKS.exact }) =>
    values
      .filter((value) => value !== app.input.rules[key])
      .map((value) => ({
        cause: { kind: 'rule', rule: { key, value } as RuleChange },
        calculation: changeRules(app, { [key]: value }),
        rank,
        originKeys,
      })),
  );
}
