import { type MonthKey, shiftMonth } from '../payroll/dates';
import type { Kurus } from '../payroll/money';
import { givesOpeningBase } from '../payroll/payslipMonths';
import { PROFILE_DEFAULTS } from '../payroll/profile';
import type { Profile, Salary, SalaryChange } from '../payroll/types';
import { putRows, type RecordsChange, removeRows, toPayrollRecords } from './records';

/** The profile fields that have no default, and any of the others. */
export type NewProfile = Salary & Pick<Profile, 'employmentStart'> & Partial<Omit<Profile, 'createdAt'>>;

export interface PayslipBase {
  payslipMonth: MonthKey;
  amount: Kurus;
}

export function createProfile(fields: NewProfile, payslipBase?: PayslipBase): RecordsChange {
  return (records, context) => {
    const nextRecords = {
      ...records,
      profile: { ...PROFILE_DEFAULTS, ...fields, createdAt: context.timestamp },
    };
    return payslipBase === undefined
      ? nextRecords
      : saveCumulativeBase(payslipBase.payslipMonth, payslipBase.amount)(nextRecords, context);
  };
}

export function updateProfile(fields: Partial<Profile>): RecordsChange {
  return (records) => ({ ...records, profile: { ...toPayrollRecords(records).profile, ...fields } });
}

/** Replaces the salary change of the same month, and the one of `replacedMonth` when an entry is moved. */
export function saveSalaryChange(
  salaryChange: SalaryChange,
  replacedMonth: MonthKey | null = null,
): RecordsChange {
  return (records) => {
    const otherRecords = removeRows(records, 'salaryChanges', (row) => row.effectiveMonth === replacedMonth);
    return putRows(otherRecords, 'salaryChanges', [salaryChange]);
  };
}

export function deleteSalaryChange(effectiveMonth: MonthKey): RecordsChange {
  return (records) => removeRows(records, 'salaryChanges', (row) => row.effectiveMonth === effectiveMonth);
}

/** Stores a payslip's cumulative base, which includes `payslipMonth`, as the opening base of the next month. */
export function saveCumulativeBase(payslipMonth: MonthKey, amount: Kurus): RecordsChange {
  if (!givesOpeningBase(payslipMonth)) {
    throw new RangeError(
      `payslipMonth must precede December, since January starts at zero; received ${payslipMonth}`,
    );
  }
  return (records) => putRows(records, 'openingTaxBases', [{ month: shiftMonth(payslipMonth, 1), amount }]);
}

export function deleteOpeningTaxBase(month: MonthKey): RecordsChange {
  return (records) => removeRows(records, 'openingTaxBases', (row) => row.month === month);
}
