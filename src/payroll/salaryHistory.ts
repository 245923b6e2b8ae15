import { getMonthKey, type MonthKey, shiftMonth } from './dates';
import { clampMonth } from './payslipMonths';
import { getSalary, isSameSalary } from './profile';
import type { PayrollRecords, Salary } from './types';

export interface SalaryPeriod extends Salary {
  /** Null for the profile's salary, which applies from the employment start. */
  effectiveMonth: MonthKey | null;
  /** Null for the latest salary. */
  lastMonth: MonthKey | null;
  /** The change from the previous salary, or null when there is none to compare with. */
  changePercent: number | null;
}

function calculateChangePercent(previous: Salary | undefined, next: Salary): number | null {
  if (previous?.salaryType !== next.salaryType || previous.monthlyAmount === 0) {
    return null;
  }
  return Math.round((next.monthlyAmount / previous.monthlyAmount - 1) * 1000) / 10;
}

/** Returns the profile's salary and each change to it, oldest first. */
export function listSalaryPeriods({ profile, salaryChanges }: PayrollRecords): SalaryPeriod[] {
  const { salaryType, monthlyAmount } = profile;
  const salaries = [{ salaryType, monthlyAmount, effectiveMonth: null }, ...salaryChanges];
  return salaries.map((salary, index) => {
    const nextChange = salaryChanges[index];
    return {
      ...salary,
      lastMonth: nextChange === undefined ? null : shiftMonth(nextChange.effectiveMonth, -1),
      changePercent: calculateChangePercent(salaries[index - 1], salary),
    };
  });
}

export function getSalaryPeriod(records: PayrollRecords, month: MonthKey): SalaryPeriod {
  // The latest period has no last month, so one always matches.
  return listSalaryPeriods(records).find(({ lastMonth }) => lastMonth === null || month <= lastMonth)!;
}

/**
 * Returns the month nearest to `month` in which the salary of `effectiveMonth` is paid, or undefined if a later
 * one replaced it by the employment start.
 */
export function findNearestMonth(
  records: PayrollRecords,
  effectiveMonth: MonthKey | null,
  month: MonthKey,
): MonthKey | undefined {
  const hireMonth = getMonthKey(records.profile.employmentStart);
  const firstMonth = effectiveMonth !== null && effectiveMonth > hireMonth ? effectiveMonth : hireMonth;
  const { lastMonth } = listSalaryPeriods(records).find(
    (period) => period.effectiveMonth === effectiveMonth,
  )!;
  if (lastMonth === null) {
    return month < firstMonth ? firstMonth : month;
  }
  return lastMonth < firstMonth ? undefined : clampMonth(month, { firstMonth, lastMonth });
}

/** Returns the closed months to which `nextRecords` gives another salary, and which keep their stored one. */
export function listClosedMonthsWithChangedSalary(
  records: PayrollRecords,
  nextRecords: PayrollRecords,
): MonthKey[] {
  return records.closedMonths
    .map(({ month }) => month)
    .filter((month) => !isSameSalary(getSalary(records, month), getSalary(nextRecords, month)));
}
