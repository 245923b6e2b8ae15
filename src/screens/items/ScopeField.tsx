import type { ReactNode } from 'react';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { ItemForm } from './useItemForm';

interface ScopeFieldProps {
  form: ItemForm;
  month: MonthKey;
  endMonth: MonthKey | null;
}

/** Chooses whether the edit of a recurring item applies to one month or from that month on. */
export function ScopeField({ form, month, endMonth }: ScopeFieldProps): ReactNode {
  const { t, formatMonth } = useTranslator();
  const { appliesOnward } = form.draft;
  const endText =
    endMonth === null
      ? t('items.scope.untilStopped')
      : t('items.scope.lastMonth', { month: formatMonth(endMonth) });
  return (
    <Field
      label={t('items.scope.label')}
      hint={t(appliesOnward ? 'items.scope.onwardHint' : 'items.skipHint')}
    >
      <SegmentedControl
        label={t('items.scope.label')}
        options={[
          { value: false, label: t('items.scope.month'), detail: formatMonth(month) },
          { value: true, label: t('items.scope.onward'), detail: endText },
        ]}
        value={appliesOnward}
        onChange={(value) => form.setValue('appliesOnward', value)}
      />
    </Field>
  );
}
