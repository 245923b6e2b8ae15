import { getMonthNumber, type MonthKey } from '../payroll/dates';
import type { Kurus } from '../payroll/money';
import { MULTIPLIER_KEYS } from '../payroll/profile';
import type { Salary, WorkplaceRules } from '../payroll/types';
import type { Explanation } from './causes/findCauses';

/** The rate for extra hours below 45 a week (Labour Law 4857, Art. 41). Adopting less would hide an underpayment. */
const MIN_LAWFUL_MULTIPLIER = 1.25;

/** A setting of the app with the value that a payslip implies. */
export type Setting =
  | { kind: 'rules'; rules: Partial<WorkplaceRules> }
  | { kind: 'salary'; salary: Salary }
  | { kind: 'cumulativeBase'; amount: Kurus };

/** Returns undefined when the cause is not a setting, or when no line of the payslip shows its value. */
export function findAdoptableSetting(
  { cause, originKey }: Explanation,
  month: MonthKey,
): Setting | undefined {
  if (originKey === null) {
    return undefined;
  }
  switch (cause.kind) {
    case 'multiplier':
      return cause.type !== 'holiday' && cause.slipMultiplier < MIN_LAWFUL_MULTIPLIER
        ? undefined
        : { kind: 'rules', rules: { [MULTIPLIER_KEYS[cause.type]]: cause.slipMultiplier } };
    case 'rule':
      return { kind: 'rules', rules: { [cause.rule.key]: cause.rule.value } };
    case 'salary':
      return { kind: 'salary', salary: cause.slipSalary };
    case 'cumulativeBase':
      // January starts at zero by law.
      return getMonthNumber(month) === 1 ? undefined : { kind: 'cumulativeBase', amount: cause.slipBase };
    default:
      return undefined;
  }
}
