import { z } from 'zod';

import type { Translator } from '../locales/translator';
import { type DateKey, shiftDateByMonths } from '../payroll/dates';
import { AMOUNT_TYPES, type AmountType, type WorkplaceRules } from '../payroll/types';
import { LIMITS } from '../records/fieldSchemas';
import {
  createAmountField,
  createDecimalField,
  createIntegerField,
  createRequiredDateField,
  type NumberField,
} from './fields';

export const EARLIEST_DATE: DateKey = '1930-01-01';

export const OVERTIME_FIELD_NAMES = [
  'otMultWeekday',
  'otMultRest',
  'otMultHoliday',
  'standardHours',
] as const;
type OvertimeFieldName = (typeof OVERTIME_FIELD_NAMES)[number];

export type OvertimeSettings = Pick<WorkplaceRules, OvertimeFieldName>;
export type OvertimeValues = Record<OvertimeFieldName, string>;

export interface SalaryValues {
  salaryType: AmountType;
  monthlyAmount: string;
}

export interface DateValues {
  employmentStart: DateKey | null;
  birthDate: DateKey | null;
}

type SalarySchema = z.ZodObject<{
  salaryType: z.ZodType<AmountType, AmountType>;
  monthlyAmount: NumberField;
}>;

type DatesSchema = z.ZodObject<{
  employmentStart: z.ZodType<DateKey, DateKey | null>;
  birthDate: z.ZodType<DateKey | null, DateKey | null>;
}>;

export function createSalarySchema(translator: Translator): SalarySchema {
  return z.object({ salaryType: z.enum(AMOUNT_TYPES), monthlyAmount: createAmountField(translator) });
}

export function createOvertimeSchema(
  translator: Translator,
): z.ZodObject<Record<OvertimeFieldName, NumberField>> {
  const multiplierField = createDecimalField(translator, LIMITS.multiplier);
  return z.object({
    otMultWeekday: multiplierField,
    otMultRest: multiplierField,
    otMultHoliday: multiplierField,
    standardHours: createIntegerField(translator, LIMITS.standardHours),
  });
}

export function formatOvertimeValues(
  { formatNumber }: Translator,
  settings: OvertimeSettings,
): OvertimeValues {
  return {
    otMultWeekday: formatNumber(settings.otMultWeekday),
    otMultRest: formatNumber(settings.otMultRest),
    otMultHoliday: formatNumber(settings.otMultHoliday),
    standardHours: formatNumber(settings.standardHours),
  };
}

/** A job that has not started yet can be set up, up to a year ahead. */
export function getLatestStartDate(today: DateKey): DateKey {
  return shiftDateByMonths(today, 12);
}

export function createDatesSchema(translator: Translator, today: DateKey): DatesSchema {
  const { t, formatDate } = translator;
  const restrictRange = (lastDate: DateKey): z.core.$ZodCheck<DateKey> =>
    z.refine<DateKey>(
      (date) => date >= EARLIEST_DATE && date <= lastDate,
      t('common.validation.outOfRange', { min: formatDate(EARLIEST_DATE), max: formatDate(lastDate) }),
    );
  return z
    .object({
      employmentStart: createRequiredDateField(translator).check(restrictRange(getLatestStartDate(today))),
      birthDate: z.string().check(restrictRange(today)).nullable(),
    })
    .refine(({ birthDate, employmentStart }) => birthDate === null || birthDate < employmentStart, {
      path: ['birthDate'],
      error: t('profile.birthAfterStart'),
    });
}
