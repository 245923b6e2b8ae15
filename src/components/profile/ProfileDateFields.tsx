import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { type DateValues, EARLIEST_DATE, getLatestStartDate } from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import { shiftDateByMonths } from '../../payroll/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { FormDateField } from '../FormFields';

/** The birth date picker opens at this age, which saves most users a long scroll. */
const INITIAL_AGE_MONTH_COUNT = 35 * 12;

export function EmploymentStartField(): ReactNode {
  const { t } = useTranslator();
  const { control } = useFormContext<DateValues>();
  const today = useAppSelector(selectToday);
  return (
    <FormDateField
      control={control}
      name="employmentStart"
      label={t('profile.employmentStart')}
      hint={t('profile.employmentStartHint')}
      minimumDate={EARLIEST_DATE}
      maximumDate={getLatestStartDate(today)}
      startOnYearSelection
    />
  );
}

export function BirthDateField(): ReactNode {
  const { t } = useTranslator();
  const { control } = useFormContext<DateValues>();
  const today = useAppSelector(selectToday);
  return (
    <FormDateField
      control={control}
      name="birthDate"
      label={t('profile.birthDate')}
      hint={t('profile.birthDateHint')}
      initialDate={shiftDateByMonths(today, -INITIAL_AGE_MONTH_COUNT)}
      minimumDate={EARLIEST_DATE}
      maximumDate={today}
      startOnYearSelection
      isOptional
    />
  );
}
