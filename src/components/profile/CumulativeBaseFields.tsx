import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { Ledger } from '../../payroll/ledger';
import type { MonthRange } from '../../payroll/payslipMonths';
import { FormTextField } from '../FormFields';
import { MonthField } from '../MonthField';

export interface CumulativeBaseValues {
  payslipMonth: MonthKey;
  cumulativeBase: string;
}

/** A payslip's month and its cumulative tax base, with the calculated base as a guide to the right line. */
export function CumulativeBaseFields({ ledger, range }: { ledger: Ledger; range: MonthRange }): ReactNode {
  const { t, formatMoney, formatMonth } = useTranslator();
  const { control } = useFormContext<CumulativeBaseValues>();
  const { field: monthField, fieldState } = useController({ control, name: 'payslipMonth' });
  const month = monthField.value;
  const estimate = ledger.findCalculation(month)?.result.cumulativeBaseEnd;
  const sentences = [t('profile.cumulativeBaseHint', { month: formatMonth(month) })];
  if (estimate !== undefined) {
    sentences.push(
      t('profile.cumulativeBaseEstimate', { amount: formatMoney(estimate, { hideKurus: true }) }),
    );
  }
  return (
    <>
      <MonthField
        label={t('profile.payslipMonth')}
        hint={month < ledger.hireMonth ? t('profile.previousJobHint') : undefined}
        error={fieldState.error?.message}
        value={month}
        onChange={monthField.onChange}
        minimumMonth={range.firstMonth}
        maximumMonth={range.lastMonth}
      />
      <FormTextField
        control={control}
        name="cumulativeBase"
        label={t('profile.cumulativeBase')}
        hint={sentences.join(' ')}
        format="amount"
      />
    </>
  );
}
