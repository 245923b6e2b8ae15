import { createMonthKey, getMonthNumber, getYear, type MonthKey, shiftMonth } from './dates';

export interface MonthRange {
  firstMonth: MonthKey;
  lastMonth: MonthKey;
}

export function clampMonth(month: MonthKey, { firstMonth, lastMonth }: MonthRange): MonthKey {
  if (month < firstMonth) {
    return firstMonth;
  }
  return month > lastMonth ? lastMonth : month;
}

/** A December payslip gives no opening base, since January starts at zero. */
export function givesOpeningBase(payslipMonth: MonthKey): boolean {
  return getMonthNumber(payslipMonth) !== 12;
}

/**
 * Returns the months of the current year whose payslip can give an opening base, or undefined while none has
 * ended. It includes the month before the hire, since an employer can continue the previous job's base.
 */
export function findPayslipMonthRange(hireMonth: MonthKey, currentMonth: MonthKey): MonthRange | undefined {
  const january = createMonthKey(getYear(currentMonth), 1);
  const firstMonth = hireMonth > january ? shiftMonth(hireMonth, -1) : january;
  const lastMonth = givesOpeningBase(currentMonth) ? currentMonth : shiftMonth(currentMonth, -1);
  return firstMonth < currentMonth ? { firstMonth, lastMonth } : undefined;
}
