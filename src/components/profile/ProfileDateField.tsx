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

export function ProfileDateField({ name }: { name: keyof DateValues }): ReactNode {
  const { t } = useTranslator();
  const { control } = useFormContext<DateValues>();
  const today = useAppSelector(selectToday);
  const pickerOptions = {
    employmentStart: { maximumDate: getLatestStartDate(today) },
    birthDate: {
      maximumDate: today,
      initialDate: shiftDateByMonths(today, -INITIAL_AGE_MONTH_COUNT),
      isOptional: true,
    },
  };
  return (
    <FormDateField
      control={control}
      name={name}
      label={t(`profile.${name}`)}
      hint={t(`profile.${name}Hint`)}
      minimumDate={EARLIEST_DATE}
      startOnYearSelection
      {...pickerOptions[name]}
    />
  );
}
