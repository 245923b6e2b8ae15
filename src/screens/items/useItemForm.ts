import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { Ledger } from '../../payroll/ledger';
import type { ItemFields } from '../../payroll/types';
import { createItemSchema, type ItemDraft, type ItemSubmission } from './itemDraft';

export interface ItemForm extends Pick<
  UseFormReturn<ItemDraft, unknown, ItemSubmission>,
  'control' | 'handleSubmit'
> {
  draft: ItemDraft;
  /** Undefined while a typed value is invalid. */
  fields: ItemFields | undefined;
  /** The stored records with the draft's work week. */
  ledger: Ledger;
  hasUnsavedText: boolean;
  setValue: <Name extends keyof ItemDraft>(name: Name, value: ItemDraft[Name]) => void;
}

export function useItemForm(defaultValues: ItemDraft): ItemForm {
  const translator = useTranslator();
  const { records, tables } = useLedger();
  const schema = useMemo(() => createItemSchema(translator), [translator]);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const draft = useWatch({ control }) as ItemDraft;
  const { weeklyWorkDayCount } = draft;
  const ledger = useMemo(
    () => new Ledger({ ...records, profile: { ...records.profile, weeklyWorkDayCount } }, tables),
    [records, tables, weeklyWorkDayCount],
  );
  const { amount, label, dayCount } = formState.dirtyFields;
  return {
    control,
    handleSubmit,
    draft,
    ledger,
    fields: schema.safeParse(draft).data?.fields,
    hasUnsavedText: Boolean(amount || label || dayCount),
    setValue: (name, value) => setValue<keyof ItemDraft>(name, value, { shouldDirty: true }),
  };
}
