import type { MonthKey } from '../payroll/dates';
import type { MonthCalculation } from '../payroll/types';
import { changeCumulativeBase, changeInput, changeRules } from '../payslip/causes/recalculate';
import type { PayslipComparison } from '../payslip/comparisonRecord';
import type { Setting } from '../payslip/setting';
import type { LabelMapping } from '../payslip/types';
import { updateProfile } from './profileChanges';
import { getNextId, putRows, type Records, type RecordsChange, removeRows } from './records';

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
      return (records) => putRows(records, 'salaryChanges', [{ effectiveMonth: month, ...setting.salary }]);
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

/** Stores `setting`. If `month` is closed, it stays closed and its stored inputs take the setting too. */
export function adoptSetting(month: MonthKey, setting: Setting): RecordsChange {
  return (records, context) => {
    const closedMonths = records.closedMonths
      .filter((closedMonth) => closedMonth.month === month)
      .map((closedMonth) => ({ ...closedMonth, ...applySetting(closedMonth, setting) }));
    return putRows(storeSetting(month, setting)(records, context), 'closedMonths', closedMonths);
  };
}

/** Undoes `adoptSetting` for `month`, given the records that preceded it. */
export function restoreSettings(month: MonthKey, previous: Records): RecordsChange {
  const { profile, salaryChanges, openingTaxBases } = previous;
  return (records) => ({
    ...records,
    profile,
    salaryChanges,
    openingTaxBases,
    closedMonths: records.closedMonths.map((closedMonth) =>
      closedMonth.month === month
        ? (previous.closedMonths.find((candidate) => candidate.month === month) ?? closedMonth)
        : closedMonth,
    ),
  });
}
