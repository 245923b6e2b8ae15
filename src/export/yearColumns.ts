import type { TranslationKey } from '../locales/translator';
import type { PayTotals } from '../payroll/yearSummary';

export interface YearColumn {
  key: keyof PayTotals;
  headingKey: TranslationKey;
  isAmount: boolean;
}

export const EARNING_COLUMNS: YearColumn[] = [
  { key: 'basePay', headingKey: 'payroll.lines.basePay', isAmount: true },
  { key: 'absenceCut', headingKey: 'payroll.lines.absenceCut', isAmount: true },
  { key: 'overtimePay', headingKey: 'payroll.lines.overtimeTotal', isAmount: true },
  { key: 'extras', headingKey: 'export.columns.extras', isAmount: true },
  { key: 'grossTotal', headingKey: 'payroll.lines.grossTotal', isAmount: true },
];

export const DEDUCTION_COLUMNS: YearColumn[] = (
  ['sgkWorker', 'unemployment', 'incomeTax', 'stampDuty', 'otherDeductions', 'net'] as const
).map((key) => ({ key, headingKey: `payroll.lines.${key}`, isAmount: true }));

export const ATTENDANCE_COLUMNS: YearColumn[] = (
  ['overtimeHours', 'leaveDayCount', 'sickDayCount', 'missingDayCount'] as const
).map((key) => ({ key, headingKey: `export.columns.${key}`, isAmount: false }));
