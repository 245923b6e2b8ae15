import { getMonthNumber, type MonthKey, shiftMonth } from '../payroll/dates';
import type { Kurus } from '../payroll/money';
import type { Profile } from '../payroll/types';
import { putRows, type RecordsChange, toPayrollRecords } from './records';

export function updateProfile(fields: Partial<Profile>): RecordsChange {
  return (records) => ({ ...records, profile: { ...toPayrollRecords(records).profile, ...fields } });
}

/** Stores a payslip's cumulative base, which includes `payslipMonth`, as the opening base of the next month. */
export function saveCumulativeBase(payslipMonth: MonthKey, amount: Kurus): RecordsChange {
  if (getMonthNumber(payslipMonth) === 12) {
    throw new RangeError(
      `payslipMonth must precede December, since January starts at zero; received ${payslipMonth}`,
    );
  }
  return (records) => putRows(records, 'openingTaxBases', [{ month: shiftMonth(payslipMonth, 1), amount }]);
}
