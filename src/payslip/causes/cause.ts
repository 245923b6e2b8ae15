import type { MonthKey } from '../../payroll/dates';
import type { Kurus } from '../../payroll/money';
import type {
  ExpandedItem,
  MonthCalculation,
  OvertimeType,
  Salary,
  WorkplaceRules,
} from '../../payroll/types';
import type { ComparisonLineKey } from '../comparisonRecord';

/** One workplace rule with the payslip's value. Multipliers are causes of their own kind. */
export type RuleChange = {
  [Key in keyof WorkplaceRules]: { key: Key; value: WorkplaceRules[Key] };
}[Exclude<keyof WorkplaceRules, `otMult${string}`>];

/** One input in which the payslip departs from the app. An `amount` is the payslip's minus the app's. */
export type Cause =
  /** `type` is null when the payslip pays no overtime of any type. */
  | { kind: 'overtimeHours'; type: OvertimeType | null; appHours: number; slipHours: number }
  | { kind: 'multiplier'; type: OvertimeType; appMultiplier: number; slipMultiplier: number }
  | { kind: 'daysCut'; appDayCount: number; slipDayCount: number }
  | { kind: 'salary'; appSalary: Salary; slipSalary: Salary }
  | { kind: 'missingItem' | 'itemTaxation'; item: ExpandedItem }
  | { kind: 'earning' | 'deduction'; amount: Kurus }
  /** Both bases precede the month. */
  | { kind: 'cumulativeBase'; appBase: Kurus; slipBase: Kurus }
  /** The payslip prints no cumulative base, but some base would give its tax. */
  | { kind: 'unknownCumulativeBase' }
  /** `month` is the nearest month with the payslip's exemption, or null when it applies none. */
  | { kind: 'exemption'; month: MonthKey | null }
  | { kind: 'rule'; rule: RuleChange };

/**
 * How plain an explanation is; the lowest rank is reported first. `exact` changes have no free value, while an
 * `arbitrary` value can be fitted to any difference and so proves little.
 */
export const RANKS = { exact: 0, whole: 1, customary: 2, round: 3, arbitrary: 4 } as const;

/** A cause with the month recalculated under it. */
export interface Candidate {
  cause: Cause;
  calculation: MonthCalculation;
  rank: number;
  /** The lines in which the cause first shows, most direct first. */
  originKeys: ComparisonLineKey[];
}
