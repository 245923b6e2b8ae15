import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/FormFields';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { TerminationForm } from './useTerminationForm';

export function TerminationFields({ form }: { form: TerminationForm }): ReactNode {
  const { t, formatDate, formatCategory } = useTranslator();
  const { employmentStart } = useLedger().records.profile;
  const { control, suggestion, editedFields } = form;
  const extraNames = suggestion?.regularExtras.map((item) => item.label ?? formatCategory(item)) ?? [];
  return (
    <Card>
      <DateField
        label={t('severance.endDate')}
        hint={t('severance.startedOn', { date: formatDate(employmentStart) })}
        error={form.endDateError}
        value={form.endDate}
        onChange={(endDate) => endDate !== null && form.changeEndDate(endDate)}
      />
      <FormTextField
        control={control}
        name="grossSalary"
        format="amount"
        label={t('severance.grossSalary')}
        hint={
          suggestion?.isNetContract && !editedFields.grossSalary ? t('severance.solvedFromNet') : undefined
        }
      />
      <FormTextField
        control={control}
        name="regularExtrasAmount"
        format="amount"
        placeholder="0"
        label={t('severance.extras')}
        hint={
          extraNames.length > 0 && !editedFields.regularExtrasAmount
            ? t('severance.extrasSuggested', { names: extraNames.join(', ') })
            : t('severance.extrasHint')
        }
      />
    </Card>
  );
}
