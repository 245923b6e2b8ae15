import { z } from 'zod';

import { OVERTIME_TYPES } from '../payroll/types';
import {
  createDecimalSchema,
  createIntegerSchema,
  dateKeySchema,
  idSchema,
  instantSchema,
  LIMITS,
  monthKeySchema,
  rateSchema,
} from './fieldSchemas';
import { itemIdentityShape, salarySchema, workplaceRulesSchema } from './inputSchemas';

/** Calculated amounts can exceed the limit on entered amounts. */
const kurusSchema = z.int().nonnegative();
const dayCountSchema = createIntegerSchema(LIMITS.dayCount);
const carryOverSchema = z.object({ older: kurusSchema, newer: kurusSchema });

const bracketsSchema = z
  .array(z.object({ upTo: kurusSchema.nullable(), ratePercent: createIntegerSchema({ min: 0, max: 99 }) }))
  .refine((brackets) => brackets[brackets.length - 1]?.upTo === null, 'The last bracket must have upTo null');

const statutoryFiguresSchema = z.object({
  brackets: bracketsSchema,
  minWageGross: kurusSchema,
  earlierMinWages: z.array(kurusSchema),
  sgkCeiling: kurusSchema,
  sgkWorkerRate: rateSchema,
  sgkRetiredWorkerRate: rateSchema,
  unemploymentRate: rateSchema,
  stampRate: rateSchema,
  dailyMealTaxExemption: kurusSchema,
  dailyMealSgkExemption: kurusSchema,
  disabilityAllowance: z.object({ 1: kurusSchema, 2: kurusSchema, 3: kurusSchema }),
});

const attendanceSchema = z.object({
  missingDayCount: dayCountSchema,
  sickDayCount: dayCountSchema,
  extendedSickDayCount: dayCountSchema,
  leaveDayCount: dayCountSchema,
  overtimeHours: z.record(z.enum(OVERTIME_TYPES), z.number().nonnegative()),
  holidayShifts: z.array(z.object({ hours: createDecimalSchema(LIMITS.hours), isHalfDay: z.boolean() })),
});

const expandedItemSchema = z.object({
  ...itemIdentityShape,
  source: z.enum(['oneOff', 'recurring']),
  id: idSchema,
  amount: kurusSchema,
  mealDayCount: dayCountSchema.nullable(),
});

const monthInputSchema = z.object({
  month: monthKeySchema,
  employmentStart: dateKeySchema,
  salary: salarySchema,
  rules: workplaceRulesSchema,
  statutory: statutoryFiguresSchema,
  attendance: attendanceSchema,
  items: z.array(expandedItemSchema),
});

const monthResultSchema = z.object({
  employedDayCount: dayCountSchema,
  paidDayCount: dayCountSchema,
  sgkDayCount: dayCountSchema,
  grossSalary: kurusSchema,
  basePay: kurusSchema,
  absenceCut: z.int(),
  overtimeWeekday: kurusSchema,
  overtimeRest: kurusSchema,
  overtimeHoliday: kurusSchema,
  itemAmounts: z.array(kurusSchema),
  grossTotal: kurusSchema,
  taxableEarnings: kurusSchema,
  sgkBase: kurusSchema,
  sgkWorker: kurusSchema,
  unemployment: kurusSchema,
  deductibleContributions: kurusSchema,
  taxBase: kurusSchema,
  cumulativeBaseEnd: kurusSchema,
  taxBeforeExemption: kurusSchema,
  minWageTaxExemption: kurusSchema,
  incomeTax: kurusSchema,
  minWageStampExemption: kurusSchema,
  stampDuty: kurusSchema,
  netBeforeOtherDeductions: z.int(),
  pensionContribution: kurusSchema,
  otherDeductions: kurusSchema,
  net: z.int(),
  sgkCarryOverEnd: carryOverSchema,
});

export const closedMonthSchema = z.object({
  month: monthKeySchema,
  closedAt: instantSchema,
  input: monthInputSchema,
  opening: z.object({ cumulativeBase: kurusSchema, sgkCarryOver: carryOverSchema }),
  result: monthResultSchema,
});
