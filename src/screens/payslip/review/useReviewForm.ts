import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountField, createOptionalField } from '../../../forms/fields';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Kurus } from '../../../payroll/money';
import type { SlipAmounts } from '../../../payslip/comparison';
import { isSignedLine, resolveMappedValue } from '../../../payslip/review';
import {
  type LabelMapping,
  PAYSLIP_LINE_KEYS,
  type ParsedPayslip,
  type ParsedValue,
  type PayslipLineKey,
} from '../../../payslip/types';

type LineTexts = Record<PayslipLineKey, string>;
type LineAmounts = Record<PayslipLineKey, Kurus | null>;

export interface ReviewForm {
  form: UseFormReturn<LineTexts, unknown, LineAmounts>;
  /** The lines that are left out of the comparison until the user confirms or edits them. */
  uncertainKeys: PayslipLineKey[];
  mappings: LabelMapping[];
  confirmLine(key: PayslipLineKey): void;
  /** Assigns the unmatched lines with `normalizedLabel` to `lineKey`, or to no line when it is null. */
  mapLabel(normalizedLabel: string, lineKey: PayslipLineKey | null): void;
  getConfirmedAmounts(amounts: LineAmounts): SlipAmounts;
}

function mapLineKeys<Value>(getValue: (key: PayslipLineKey) => Value): Record<PayslipLineKey, Value> {
  return Object.fromEntries(PAYSLIP_LINE_KEYS.map((key) => [key, getValue(key)])) as Record<
    PayslipLineKey,
    Value
  >;
}

export function useReviewForm(payslip: ParsedPayslip): ReviewForm {
  const translator = useTranslator();
  const formatValue = (value: ParsedValue | undefined): string =>
    value === undefined ? '' : translator.formatMoney(value.amount).replace('₺', '');
  const resolver = useMemo(() => {
    const fields = mapLineKeys((key) =>
      createOptionalField(createAmountField(translator, { isSigned: isSignedLine(key) })),
    );
    return zodResolver(z.object(fields));
  }, [translator]);
  const form = useForm<LineTexts, unknown, LineAmounts>({
    resolver,
    defaultValues: mapLineKeys((key) => formatValue(payslip.lines[key])),
  });
  const [uncertainKeys, setUncertainKeys] = useState<PayslipLineKey[]>(() =>
    PAYSLIP_LINE_KEYS.filter((key) => payslip.lines[key]?.isUncertain),
  );
  const [mappings, setMappings] = useState<LabelMapping[]>([]);

  const confirmLine = useCallback((key: PayslipLineKey): void => {
    setUncertainKeys((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : keys));
  }, []);

  function applyMappings(key: PayslipLineKey, nextMappings: LabelMapping[]): void {
    const mappedLines = payslip.unmatchedLines.filter((line) =>
      nextMappings.some(
        ({ normalizedLabel, lineKey }) => normalizedLabel === line.normalizedLabel && lineKey === key,
      ),
    );
    const value = resolveMappedValue(payslip, key, mappedLines);
    form.setValue(key, formatValue(value), { shouldDirty: true, shouldValidate: true });
    confirmLine(key);
    if (value?.isUncertain) {
      setUncertainKeys((keys) => [...keys, key]);
    }
  }

  function mapLabel(normalizedLabel: string, lineKey: PayslipLineKey | null): void {
    const previous = mappings.find((mapping) => mapping.normalizedLabel === normalizedLabel);
    const added = lineKey === null ? [] : [{ normalizedLabel, lineKey }];
    const nextMappings = [...mappings.filter((mapping) => mapping !== previous), ...added];
    setMappings(nextMappings);
    for (const mapping of previous === undefined ? added : [previous, ...added]) {
      applyMappings(mapping.lineKey, nextMappings);
    }
  }

  function getConfirmedAmounts(amounts: LineAmounts): SlipAmounts {
    const keys = PAYSLIP_LINE_KEYS.filter((key) => amounts[key] !== null && !uncertainKeys.includes(key));
    return Object.fromEntries(keys.map((key) => [key, amounts[key]]));
  }

  return { form, uncertainKeys, mappings, confirmLine, mapLabel, getConfirmedAmounts };
}
