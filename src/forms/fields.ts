import { z } from 'zod';

import type { Translator } from '../locales/translator';
import type { DateKey } from '../payroll/dates';
import { LIMITS, type NumberLimits } from '../records/fieldSchemas';
import { parseAmount, parseDecimal, type ParseResult, parseSignedAmount } from './parseNumber';

/** Converts the text of a field to a number, or reports a translated message at the field. */
export type NumberField = z.ZodType<number, string>;

interface NumberFieldOptions {
  parse: (text: string) => ParseResult;
  limits: NumberLimits;
  formatLimit: (limit: number) => string;
  invalidMessage: string;
}

function createNumberField({ t }: Translator, options: NumberFieldOptions): NumberField {
  const { parse, limits, formatLimit, invalidMessage } = options;
  return z.string().transform((text, context) => {
    const { value, error } = parse(text);
    if (error === undefined && value >= limits.min && value <= limits.max) {
      return value;
    }
    const messages = {
      empty: t('common.validation.required'),
      negative: t('common.validation.negative'),
      tooManyDecimals: t('common.validation.tooManyDecimals'),
      invalid: invalidMessage,
      outOfRange: t('common.validation.outOfRange', {
        min: formatLimit(limits.min),
        max: formatLimit(limits.max),
      }),
    };
    context.addIssue({ code: 'custom', message: messages[error ?? 'outOfRange'] });
    return z.NEVER;
  });
}

/** Outputs kuruş. A negative amount is accepted only when `isSigned` is true. */
export function createAmountField(translator: Translator, { isSigned = false } = {}): NumberField {
  return createNumberField(translator, {
    parse: isSigned ? parseSignedAmount : parseAmount,
    limits: isSigned ? { min: -LIMITS.amount.max, max: LIMITS.amount.max } : LIMITS.amount,
    formatLimit: (limit) => translator.formatMoney(limit, { hideKurus: true }),
    invalidMessage: translator.t('common.validation.invalidAmount'),
  });
}

export function createDecimalField(translator: Translator, limits: NumberLimits): NumberField {
  return createNumberField(translator, {
    parse: parseDecimal,
    limits,
    formatLimit: translator.formatNumber,
    invalidMessage: translator.t('common.validation.invalidNumber'),
  });
}

export function createIntegerField(translator: Translator, limits: NumberLimits): NumberField {
  return createDecimalField(translator, limits).refine(
    Number.isInteger,
    translator.t('common.validation.wholeNumber'),
  );
}

/** Outputs null for an empty field. */
export function createOptionalField(field: NumberField): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text): string | null => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export function createRequiredDateField({ t }: Translator): z.ZodType<DateKey, DateKey | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string({ error: t('common.validation.dateRequired') }));
}

/** Trims free text, and outputs null when nothing is left. */
export const optionalTextField: z.ZodType<string | null, string> = z
  .string()
  .transform((text) => text.trim() || null);
