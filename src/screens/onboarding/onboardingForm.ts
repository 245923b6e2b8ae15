import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CumulativeBaseValues } from '../../components/profile/CumulativeBaseFields';
import { createAmountField, createOptionalField } from '../../forms/fields';
import {
  createDatesSchema,
  createOvertimeSchema,
  createSalarySchema,
  type DateValues,
  formatOvertimeValues,
  type OvertimeValues,
  type SalaryValues,
} from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import {
  createDateKey,
  createMonthKey,
  type DateKey,
  getMonthKey,
  getYear,
  type MonthKey,
  shiftMonth,
} from '../../payroll/dates';
import { Ledger } from '../../payroll/ledger';
import type { Kurus } from '../../payroll/money';
import { PROFILE_DEFAULTS } from '../../payroll/profile';
import type { NewProfile } from '../../records/profileChanges';
import { EMPTY_RECORDS } from '../../records/records';
import { useAppSelector } from '../../store/hooks';
import { selectTaxTables, selectToday } from '../../store/selectors';

export interface OnboardingValues extends SalaryValues, DateValues, OvertimeValues, CumulativeBaseValues {
  isRetired: boolean;
}

export type OnboardingOutput = NewProfile & { payslipMonth: MonthKey; cumulativeBase: Kurus | null };

export function createOnboardingSchema(
  translator: Translator,
  today: DateKey,
): z.ZodType<OnboardingOutput, OnboardingValues> {
  return createDatesSchema(translator, today).safeExtend({
    ...createSalarySchema(translator).shape,
    ...createOvertimeSchema(translator).shape,
    isRetired: z.boolean(),
    payslipMonth: z.string(),
    cumulativeBase: createOptionalField(createAmountField(translator)),
  });
}

export function createDefaultValues(translator: Translator, today: DateKey): OnboardingValues {
  return {
    ...formatOvertimeValues(translator, PROFILE_DEFAULTS),
    salaryType: 'gross',
    monthlyAmount: '',
    employmentStart: null,
    birthDate: null,
    isRetired: PROFILE_DEFAULTS.isRetired,
    payslipMonth: shiftMonth(getMonthKey(today), -1),
    cumulativeBase: '',
  };
}

/**
 * Returns a ledger of the answers so far, or undefined until the salary is valid. Without a valid start date
 * it assumes employment since January.
 */
export function useDraftLedger(): Ledger | undefined {
  const translator = useTranslator();
  const today = useAppSelector(selectToday);
  const tables = useAppSelector(selectTaxTables);
  const [salaryType, monthlyAmount, startValue, isRetired] = useWatch<
    OnboardingValues,
    ['salaryType', 'monthlyAmount', 'employmentStart', 'isRetired']
  >({ name: ['salaryType', 'monthlyAmount', 'employmentStart', 'isRetired'] });
  const salary = createSalarySchema(translator).safeParse({ salaryType, monthlyAmount }).data;
  if (salary === undefined) {
    return undefined;
  }
  const employmentStart =
    createDatesSchema(translator, today).shape.employmentStart.safeParse(startValue).data ??
    createDateKey(createMonthKey(getYear(today), 1), 1);
  const profile = { ...PROFILE_DEFAULTS, ...salary, employmentStart, isRetired, createdAt: '' };
  return new Ledger({ ...EMPTY_RECORDS, profile }, tables);
}
