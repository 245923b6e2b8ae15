import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import { OVERTIME_TYPES } from '../../payroll/types';
import { OVERTIME_LINE_KEYS } from '../../payroll/wages';
import { getExtraKey, type WorkPattern } from '../../payroll/workPattern';

export function AveragesSection({ pattern }: { pattern: WorkPattern }): ReactNode {
  const { t, formatCategory, formatHours, formatMoney, formatMonth } = useTranslator();
  const { months, overtimeHours, extras } = pattern;
  if (months.length === 0) {
    return (
      <Section title={t('forecast.averages')} footnote={t('forecast.appliedAsIs')}>
        <Notice message={t('forecast.noHistoryMessage')} />
      </Section>
    );
  }
  const source = t('forecast.averagedMonths', { months: months.map(formatMonth).join(', ') });
  return (
    <Section title={t('forecast.averages')} footnote={`${source} ${t('forecast.appliedAsIs')}`}>
      <ListCard testID="forecast-averages">
        {OVERTIME_TYPES.map((type) => (
          <ValueRow
            key={type}
            label={t(`payroll.lines.${OVERTIME_LINE_KEYS[type]}`)}
            value={formatHours(overtimeHours[type])}
          />
        ))}
        {extras.map((extra) => (
          <ValueRow
            key={getExtraKey(extra)}
            label={formatCategory(extra)}
            detail={t(`payroll.amountTypes.${extra.amountType}`)}
            value={formatMoney(extra.amount)}
          />
        ))}
        {extras.length === 0 && <ValueRow label={t('forecast.extras')} value={formatMoney(0)} />}
      </ListCard>
    </Section>
  );
}
