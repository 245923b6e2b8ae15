import type { ReactNode } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { findUnmetMinWage } from '../../payroll/notices';
import type { MonthInput } from '../../payroll/types';
import { Notice } from '../Notice';

/** Renders nothing unless the salary of `input` is below the minimum wage. */
export function MinWageNotice({ input: { salary, statutory } }: { input: MonthInput }): ReactNode {
  const { t, formatMoney } = useTranslator();
  const minWage = findUnmetMinWage(salary, statutory);
  return (
    minWage !== undefined && (
      <Notice message={t(`profile.belowMinWage.${salary.salaryType}`, { amount: formatMoney(minWage) })} />
    )
  );
}
