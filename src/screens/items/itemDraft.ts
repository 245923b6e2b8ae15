import { z } from 'zod';

import { createAmountField, createIntegerField, optionalTextField } from '../../forms/fields';
import type { Translator } from '../../locales/translator';
import { type ItemOccurrence, pickItemFields } from '../../payroll/items';
import type { AmountType, ItemCategory, ItemFields, ItemKind, Profile } from '../../payroll/types';
import { LIMITS } from '../../records/fieldSchemas';

/** The state of the item form. A value that the kind or the category hides is kept, in case the user switches back. */
export interface ItemDraft extends Omit<ItemFields, 'label' | 'amount' | 'dayCount'> {
  label: string;
  amount: string;
  /** Null follows the calendar. */
  dayCount: string | null;
  /** Makes a one-off item recurring, and applies the edit of a recurring item from the month on. */
  appliesOnward: boolean;
  weeklyWorkDayCount: Profile['weeklyWorkDayCount'];
}

export interface ItemSubmission extends Pick<ItemDraft, 'appliesOnward' | 'weeklyWorkDayCount'> {
  fields: ItemFields;
}

export const DEFAULT_CATEGORIES = { earning: 'meal', deduction: 'advance' } as const;

export function supportsDailyRate(category: ItemCategory): boolean {
  return category === 'meal' || category === 'transport';
}

export function supportsMealExemption({ category, taxable }: ItemDraft): boolean {
  return category === 'meal' && taxable;
}

export function usesDayCount(draft: ItemDraft): boolean {
  return (
    (draft.isDailyRate && supportsDailyRate(draft.category)) ||
    (draft.hasMealExemption && supportsMealExemption(draft))
  );
}

export function createEmptyDraft(kind: ItemKind, profile: Profile, salaryType: AmountType): ItemDraft {
  return {
    kind,
    category: DEFAULT_CATEGORIES[kind],
    label: '',
    amount: '',
    amountType: salaryType,
    taxable: true,
    isDailyRate: false,
    hasMealExemption: true,
    dayCount: null,
    appliesOnward: false,
    weeklyWorkDayCount: profile.weeklyWorkDayCount,
  };
}

export function createEditDraft(
  { fields }: ItemOccurrence,
  profile: Profile,
  translator: Translator,
): ItemDraft {
  const draft = {
    ...pickItemFields(fields),
    label: fields.label ?? '',
    amount: translator.formatAmountInput(fields.amount),
    dayCount: fields.dayCount?.toString() ?? null,
    appliesOnward: false,
    weeklyWorkDayCount: profile.weeklyWorkDayCount,
  };
  // An item that becomes taxable meal pay gets the exemption, as a new one does.
  return { ...draft, hasMealExemption: fields.hasMealExemption || !supportsMealExemption(draft) };
}

function clearHiddenValues(draft: ItemDraft): ItemDraft {
  const isEarning = draft.kind === 'earning';
  return {
    ...draft,
    amountType: isEarning ? draft.amountType : 'gross',
    taxable: isEarning && draft.taxable,
    isDailyRate: draft.isDailyRate && supportsDailyRate(draft.category),
    hasMealExemption: draft.hasMealExemption && supportsMealExemption(draft),
    dayCount: usesDayCount(draft) ? draft.dayCount : null,
  };
}

export function createItemSchema(translator: Translator): z.ZodType<ItemSubmission, ItemDraft> {
  const textFields = z.object({
    label: optionalTextField,
    amount: createAmountField(translator),
    dayCount: createIntegerField(translator, LIMITS.dayCount).nullable(),
  });
  return z.custom<ItemDraft>().transform((enteredDraft, context) => {
    const { appliesOnward, weeklyWorkDayCount, ...draft } = clearHiddenValues(enteredDraft);
    const { data, error } = textFields.safeParse(draft);
    error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
    return data === undefined
      ? z.NEVER
      : { appliesOnward, weeklyWorkDayCount, fields: { ...draft, ...data } };
  });
}
