import type { ReactNode } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';

export function PayslipHeader({ month, title }: { month: MonthKey; title?: string }): ReactNode {
  const { t, formatMonth } = useTranslator();
  return (
    <ScreenHeader
      title={title ?? t('payslip.title')}
      actions={
        <Text variant="caption" color="secondary" maxScale={1.1}>
          {formatMonth(month)}
        </Text>
      }
    />
  );
}
