import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { SalaryValues } from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import { AMOUNT_TYPES } from '../../payroll/types';
import { FormTextField } from '../FormFields';
import { SegmentedControl } from '../SegmentedControl';

export function SalaryFields(): ReactNode {
  const { t } = useTranslator();
  const { control } = useFormContext<SalaryValues>();
  const { field: salaryType } = useController({ control, name: 'salaryType' });
  return (
    <>
      <SegmentedControl
        label={t('profile.salaryType')}
        options={AMOUNT_TYPES.map((value) => ({ value, label: t(`payroll.amountTypes.${value}`) }))}
        value={salaryType.value}
        onChange={salaryType.onChange}
      />
      <FormTextField
        control={control}
        name="monthlyAmount"
        label={t('profile.monthlyAmount')}
        hint={t(`profile.salaryHints.${salaryType.value}`)}
        format="amount"
        variant="title"
      />
    </>
  );
}
