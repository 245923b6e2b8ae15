import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createAmountField, createOptionalField } from '../../forms/fields';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import type { DateKey } from '../../payroll/dates';
import type { Ledger } from '../../payroll/ledger';
import { getEarliestTableYear } from '../../payroll/projectedTables';
import {
  calculateTermination,
  findEndDateError,
  getLastKnownCeiling,
  type Termination,
  type TerminationInput,
} from '../../payroll/termination';
import { suggestBasis, type SuggestedBasis } from '../../payroll/terminationBasis';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';

type FormValues = Record<keyof TerminationInput, string>;
type FormSchema = z.ZodObject<{
  [Name in keyof TerminationInput]: z.ZodType<TerminationInput[Name], string>;
}>;

const PREFILLED_NAMES = ['grossSalary', 'regularExtrasAmount'] as const;

export interface TerminationForm {
  control: Control<FormValues, unknown, TerminationInput>;
  endDate: DateKey;
  endDateError: string | undefined;
  /** Also updates the prefilled amounts that the user has not edited. */
  changeEndDate: (endDate: DateKey) => void;
  /** The source of the prefilled amounts. Undefined while `endDate` is refused. */
  suggestion: SuggestedBasis | undefined;
  editedFields: Partial<Record<keyof FormValues, boolean>>;
  /** Undefined while a field other than the ceiling is invalid. */
  termination: Termination | undefined;
}

function describeEndDateError(translator: Translator, ledger: Ledger, endDate: DateKey): string | undefined {
  const error = findEndDateError(ledger, endDate);
  return (
    error &&
    translator.t(`severance.endDateErrors.${error}`, {
      date: translator.formatDate(ledger.records.profile.employmentStart),
      year: getEarliestTableYear(ledger.tables),
    })
  );
}

function createFormSchema(translator: Translator, ledger: Ledger): FormSchema {
  const amountField = createAmountField(translator);
  const lastKnownCeiling = getLastKnownCeiling(ledger.tables);
  const ceilingField = amountField.refine(
    (amount) => amount >= lastKnownCeiling,
    translator.t('severance.ceilingTooLow', { amount: translator.formatMoney(lastKnownCeiling) }),
  );
  return z.object({
    endDate: z.string().refine((endDate) => findEndDateError(ledger, endDate) === undefined),
    grossSalary: amountField,
    regularExtrasAmount: createOptionalField(amountField).transform((amount) => amount ?? 0),
    enteredCeiling: createOptionalField(ceilingField),
  });
}

function findSuggestion(ledger: Ledger, endDate: DateKey): SuggestedBasis | undefined {
  return findEndDateError(ledger, endDate) === undefined ? suggestBasis(ledger, endDate) : undefined;
}

function formatPrefill({ formatAmountInput }: Translator, amount = 0): string {
  return amount === 0 ? '' : formatAmountInput(amount);
}

export function useTerminationForm(): TerminationForm {
  const translator = useTranslator();
  const ledger = useLedger();
  const today = useAppSelector(selectToday);
  const schema = useMemo(() => createFormSchema(translator, ledger), [translator, ledger]);

  const defaultValues = useMemo((): FormValues => {
    const { employmentStart } = ledger.records.profile;
    const endDate = today < employmentStart ? employmentStart : today;
    const suggestion = findSuggestion(ledger, endDate);
    return {
      endDate,
      grossSalary: formatPrefill(translator, suggestion?.grossSalary),
      regularExtrasAmount: formatPrefill(translator, suggestion?.regularExtrasAmount),
      enteredCeiling: '',
    };
  }, [translator, ledger, today]);
  const form = useForm({ resolver: zodResolver(schema), mode: 'onChange', defaultValues });
  const { dirtyFields } = form.formState;
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { endDate } = values;

  // The form validates only what is typed, but a prefilled amount can be out of range too.
  const { trigger } = form;
  useEffect(() => void trigger(PREFILLED_NAMES), [trigger, endDate]);

  function changeEndDate(nextEndDate: DateKey): void {
    form.setValue('endDate', nextEndDate);
    const nextSuggestion = findSuggestion(ledger, nextEndDate);
    for (const name of PREFILLED_NAMES) {
      if (nextSuggestion !== undefined && !dirtyFields[name]) {
        form.resetField(name, { defaultValue: formatPrefill(translator, nextSuggestion[name]) });
      }
    }
  }

  // An invalid ceiling counts as not entered, so that the result stays visible as a minimum while it is typed.
  const input = schema.safeParse(values).data ?? schema.safeParse({ ...values, enteredCeiling: '' }).data;
  return {
    control: form.control,
    endDate,
    endDateError: describeEndDateError(translator, ledger, endDate),
    changeEndDate,
    suggestion: findSuggestion(ledger, endDate),
    editedFields: dirtyFields,
    termination: input && calculateTermination(ledger, input),
  };
}
