import { z } from 'zod';

import { MAX_AMOUNT, toHundredths } from '../payroll/money';

export interface NumberLimits {
  min: number;
  max: number;
}

/** The limits that forms, record validation and database constraints share. */
export const LIMITS = {
  amount: { min: 0, max: MAX_AMOUNT },
  hours: { min: 0, max: 24 },
  multiplier: { min: 0, max: 10 },
  standardHours: { min: 1, max: 400 },
  dayCount: { min: 0, max: 31 },
  leaveDayCount: { min: 0, max: 999 },
  rate: { min: 0, max: 1 },
} satisfies Record<string, NumberLimits>;

export const MAX_NOTE_LENGTH = 500;
export const MAX_LABEL_LENGTH = 60;

export function createIntegerSchema({ min, max }: NumberLimits): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

/** Accepts at most two decimals. */
export function createDecimalSchema({ min, max }: NumberLimits): z.ZodNumber {
  return z
    .number()
    .min(min)
    .max(max)
    .refine((value) => toHundredths(value) / 100 === value, 'Expected at most 2 decimals');
}

export const idSchema = z.int().positive();
export const amountSchema = createIntegerSchema(LIMITS.amount);
export const rateSchema = z.number().min(LIMITS.rate.min).max(LIMITS.rate.max);
export const dateKeySchema = z.iso.date();
export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instantSchema = z.iso.datetime();
