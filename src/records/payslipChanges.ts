import type { MonthKey } from '../payroll/dates';
import { Ledger } from '../payroll/ledger';
import type { MonthCalculation, PayrollRecords, WorkplaceRules } from '../payroll/types';
import { changeCumulativeBase, changeInput, changeRules } from '../payslip/causes/recalculate';
import type { PayslipComparison } from '../payslip/comparisonRecord';
import type { Setting } from '../payslip/setting';
import type { LabelMapping } from '../payslip/types';
import { deleteOpeningTaxBase, deleteSalaryChange, saveSalaryChange, updateProfile } from './profileChanges';
import {
  getNextId,
  putRows,
  type Records,
  type RecordsChange,
  removeRows,
  toPayrollRecords,
} from './records';

export function saveComparison(fields: Omit<PayslipComparison, 'id' | 'createdAt'>): RecordsChange {
  return (records, { timestamp }) =>
    putRows(records, 'payslipComparisons', [
      { ...fields, id: getNextId(records.payslipComparisons), createdAt: timestamp },
    ]);
}

export function deleteComparison(id: number): RecordsChange {
  return (records) => removeRows(records, 'payslipComparisons', (comparison) => comparison.id === id);
}

export function saveLabelMappings(mappings: LabelMapping[]): RecordsChange {
  return (records) => putRows(records, 'labelMappings', mappings);
}

export function deleteLabelMappings(): RecordsChange {
  return (records) => ({ ...records, labelMappings: [] });
}

function storeSetting(month: MonthKey, setting: Setting): RecordsChange {
  switch (setting.kind) {
    case 'rules':
      return updateProfile(setting.rules);
    case 'salary':
      return saveSalaryChange({ effectiveMonth: month, ...setting.salary });
    case 'cumulativeBase':
      return (records) => putRows(records, 'openingTaxBases', [{ month, amount: setting.amount }]);
  }
}

function applySetting(calculation: MonthCalculation, setting: Setting): MonthCalculation {
  switch (setting.kind) {
    case 'rules':
      return changeRules(calculation, setting.rules);
    case 'salary':
      return changeInput(calculation, { salary: setting.salary });
    case 'cumulativeBase':
      return changeCumulativeBase(calculation, setting.amount);
  }
}

/** Applies `setting` to the stored inputs of `month`, if it is closed. */
function updateClosedMonth(records: Records, month: MonthKey, setting: Setting): Records {
  const closedMonths = records.closedMonths
    .filter((closedMonth) => closedMonth.month === month)
    .map((closedMonth) => ({ ...closedMonth, ...applySetting(closedMonth, setting) }));
  return putRows(records, 'closedMonths', closedMonths);
}

/** Stores `setting`. If `month` is closed, it stays closed and its stored inputs take the setting too. */
export function adoptSetting(month: MonthKey, setting: Setting): RecordsChange {
  return (records, context) =>
    updateClosedMonth(storeSetting(month, setting)(records, context), month, setting);
}

/** Returns the values in `source` of the rules that `rules` has. */
function pickRules(source: WorkplaceRules, rules: Partial<WorkplaceRules>): Partial<WorkplaceRules> {
  return Object.fromEntries(Object.entries(source).filter(([key]) => key in rules));
}

/** Returns `setting` with the value that it has in `calculation`. */
function readSetting({ input, opening }: MonthCalculation, setting: Setting): Setting {
  switch (setting.kind) {
    case 'rules':
      return { ...setting, rules: pickRules(input.rules, setting.rules) };
    case 'salary':
      return { ...setting, salary: input.salary };
    case 'cumulativeBase':
      return { ...setting, amount: opening.cumulativeBase };
  }
}

/** Restores the profile fields or the row that `storeSetting` replaced in `previous`. */
function restoreStoredSetting(month: MonthKey, setting: Setting, previous: PayrollRecords): RecordsChange {
  switch (setting.kind) {
    case 'rules':
      return updateProfile(pickRules(previous.profile, setting.rules));
    case 'salary': {
      const row = previous.salaryChanges.find(({ effectiveMonth }) => effectiveMonth === month);
      return row ? saveSalaryChange(row) : deleteSalaryChange(month);
    }
    case 'cumulativeBase': {
      const row = previous.openingTaxBases.find((openingTaxBase) => openingTaxBase.month === month);
      return row ? storeSetting(month, { ...setting, amount: row.amount }) : deleteOpeningTaxBase(month);
    }
  }
}

/** Undoes `adoptSetting(month, setting)`, given the records that preceded it. Other edits since then are kept. */
export function revertSetting(month: MonthKey, setting: Setting, previous: Records): RecordsChange {
  return (records, context) => {
    const previousRecords = toPayrollRecords(previous);
    const calculation = new Ledger(previousRecords, context.tables).findCalculation(month);
    const restoredRecords = restoreStoredSetting(month, setting, previousRecords)(records, context);
    return calculation
      ? updateClosedMonth(restoredRecords, month, readSetting(calculation, setting))
      : restoredRecords;
  };
}
