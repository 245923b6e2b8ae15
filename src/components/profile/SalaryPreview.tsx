import type { ReactNode } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import type { MonthCalculation } from '../../payroll/types';
import { Amount } from '../Amount';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

/** Shows the net of a gross salary, or the gross of a net one. `sample` is undefined until the amount is valid. */
export function SalaryPreview({ sample }: { sample: MonthCalculation | undefined }): ReactNode {
  const { t, formatMoney, formatMonth } = useTranslator();
  const isNet = sample?.input.salary.salaryType === 'net';
  const { grossTotal = 0, net = 0 } = sample?.result ?? {};
  const summary = t(isNet ? 'profile.preview.netSummary' : 'profile.preview.grossSummary', {
    gross: formatMoney(grossTotal),
    net: formatMoney(net),
  });
  const title = t(isNet ? 'profile.preview.grossEquivalent' : 'payroll.takeHome');
  return (
    <HeroCard>
      <Text color="onPrimary" maxScale={1.5}>
        {sample === undefined ? title : `${title} · ${formatMonth(sample.input.month)}`}
      </Text>
      <Amount testID="salary-preview" amount={isNet ? grossTotal : net} color="onPrimary" />
      <Text variant="caption" color="onPrimary" maxScale={1.5}>
        {sample === undefined ? t('profile.preview.empty') : summary}
      </Text>
    </HeroCard>
  );
}
