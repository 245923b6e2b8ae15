import { getTotalOvertimeHours, sumHours } from './attendance';
import { getYear, listMonthsInYear, type MonthKey } from './dates';
import { calculateMinWageBase } from './incomeTax';
import { sumItemAmounts } from './items';
import type { Ledger } from './ledger';
import { type Kurus, multiplyDivide } from './money';
import type { MonthCalculation, Salary, StatutoryFigures } from './types';

/** Law 4857, Art. 41. */
export const ANNUAL_OVERTIME_LIMIT_HOURS = 270;

/** Notices inform the user; none of them caps an amount. */
export type MonthNotice =
  | { type: 'negativeNet'; cause: 'deductions' | 'sgkCarryOver' }
  | { type: 'belowMinWage'; minWage: Kurus; salaryType: Salary['salaryType'] }
  | { type: 'overtimeLimit'; hours: number }
  | { type: 'garnishmentLimit'; limit: Kurus };

/** Returns the minimum wage in the terms of `salary`, net or gross, if `salary` is below it. */
export function findUnmetMinWage(salary: Salary, statutory: StatutoryFigures): Kurus | undefined {
  const { minWageGross } = statutory;
  const minWage = salary.salaryType === 'net' ? calculateMinWageBase(statutory, minWageGross) : minWageGross;
  return salary.monthlyAmount < minWage ? minWage : undefined;
}

/** Sums overtime hours from January through `lastMonth`. */
export function sumOvertimeHoursToDate(ledger: Ledger, lastMonth: MonthKey): number {
  const months = listMonthsInYear(getYear(lastMonth)).filter((month) => month <= lastMonth);
  return sumHours(months.map((month) => getTotalOvertimeHours(ledger.getAttendance(month))));
}

export function listMonthNotices(ledger: Ledger, { input, result }: MonthCalculation): MonthNotice[] {
  const notices: MonthNotice[] = [];
  if (result.net < 0) {
    notices.push({
      type: 'negativeNet',
      cause: result.netBeforeOtherDeductions < 0 ? 'sgkCarryOver' : 'deductions',
    });
  }
  const minWage = findUnmetMinWage(input.salary, input.statutory);
  if (minWage !== undefined) {
    notices.push({ type: 'belowMinWage', minWage, salaryType: input.salary.salaryType });
  }
  const hours = sumOvertimeHoursToDate(ledger, input.month);
  if (hours > ANNUAL_OVERTIME_LIMIT_HOURS) {
    notices.push({ type: 'overtimeLimit', hours });
  }
  // Law 4857, Art. 35.
  const limit = multiplyDivide(Math.max(0, result.netBeforeOtherDeductions), 1, 4);
  if (sumItemAmounts(input.items, result.itemAmounts, (item) => item.category === 'garnishment') > limit) {
    notices.push({ type: 'garnishmentLimit', limit });
  }
  return notices;
}
