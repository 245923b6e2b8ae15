import { z } from 'zod';

import {
  ABSENCE_DAY_BASES,
  AMOUNT_TYPES,
  DAY_STATUSES,
  DEDUCTION_CATEGORIES,
  EARNING_CATEGORIES,
  EXEMPTION_BASES,
  HOLIDAY_PAY_MODES,
  ITEM_KINDS,
  type ItemFields,
  OVERTIME_TYPES,
  SICK_PAY_MODES,
} from '../payroll/types';
import {
  amountSchema,
  createDecimalSchema,
  createIntegerSchema,
  dateKeySchema,
  idSchema,
  instantSchema,
  LIMITS,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  monthKeySchema,
  rateSchema,
} from './fieldSchemas';

export const salarySchema = z.object({ salaryType: z.enum(AMOUNT_TYPES), monthlyAmount: amountSchema });

export const workplaceRulesSchema = z.object({
  otMultWeekday: createDecimalSchema(LIMITS.multiplier),
  otMultRest: createDecimalSchema(LIMITS.multiplier),
  otMultHoliday: createDecimalSchema(LIMITS.multiplier),
  standardHours: createIntegerSchema(LIMITS.standardHours),
  isRetired: z.boolean(),
  disabilityDegree: z.literal([1, 2, 3]).nullable(),
  pensionRate: rateSchema,
  holidayPayMode: z.enum(HOLIDAY_PAY_MODES),
  sickPayMode: z.enum(SICK_PAY_MODES),
  absenceDayBasis: z.enum(ABSENCE_DAY_BASES),
  netContractBasis: z.enum(AMOUNT_TYPES),
  exemptionBasis: z.enum(EXEMPTION_BASES),
});

export const profileSchema = z.object({
  ...salarySchema.shape,
  ...workplaceRulesSchema.shape,
  employmentStart: dateKeySchema,
  birthDate: dateKeySchema.nullable(),
  weeklyRestDay: createIntegerSchema({ min: 0, max: 6 }),
  weeklyWorkDayCount: z.literal([5, 6]),
  carriedOverLeaveDayCount: createIntegerSchema(LIMITS.leaveDayCount),
  createdAt: instantSchema,
});

export const salaryChangeSchema = salarySchema.extend({ effectiveMonth: monthKeySchema });

export const openingTaxBaseSchema = z.object({ month: monthKeySchema, amount: amountSchema });

export const dayEntrySchema = z
  .object({
    date: dateKeySchema,
    status: z.enum(DAY_STATUSES),
    otHours: createDecimalSchema(LIMITS.hours),
    otType: z.enum(OVERTIME_TYPES).nullable(),
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  })
  .refine(
    (day) => (day.otHours === 0) === (day.otType === null),
    'otType must be null exactly when otHours is 0',
  )
  .refine((day) => day.status === 'worked' || day.otHours === 0, 'otHours must be 0 unless status is worked');

export const itemIdentityShape = {
  kind: z.enum(ITEM_KINDS),
  category: z.enum([...EARNING_CATEGORIES, ...DEDUCTION_CATEGORIES]),
  label: z.string().max(MAX_LABEL_LENGTH).nullable(),
  amountType: z.enum(AMOUNT_TYPES),
  taxable: z.boolean(),
};

function hasCategoryOfItsKind({ kind, category }: ItemFields): boolean {
  const categories: readonly string[] = kind === 'earning' ? EARNING_CATEGORIES : DEDUCTION_CATEGORIES;
  return categories.includes(category);
}

const itemFieldsSchema = z
  .object({
    ...itemIdentityShape,
    amount: amountSchema,
    isDailyRate: z.boolean(),
    hasMealExemption: z.boolean(),
    dayCount: createIntegerSchema(LIMITS.dayCount).nullable(),
  })
  .refine(hasCategoryOfItsKind, 'category must belong to kind')
  .refine(
    (item) => !item.hasMealExemption || item.category === 'meal',
    'hasMealExemption requires category meal',
  );

export const monthItemSchema = itemFieldsSchema.safeExtend({ id: idSchema, month: monthKeySchema });

export const recurringItemSchema = itemFieldsSchema
  .safeExtend({ id: idSchema, startMonth: monthKeySchema, endMonth: monthKeySchema.nullable() })
  .refine(
    (item) => item.endMonth === null || item.startMonth <= item.endMonth,
    'endMonth must not precede startMonth',
  );

export const recurringItemOverrideSchema = itemFieldsSchema.safeExtend({
  recurringItemId: idSchema,
  month: monthKeySchema,
  isSkipped: z.boolean(),
});
