import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import type { PayTotals } from '../../payroll/yearSummary';

const DEDUCTION_KEYS = ['sgkWorker', 'unemployment', 'incomeTax', 'stampDuty', 'otherDeductions'] as const;

export function YearBreakdown({ totals }: { totals: PayTotals }): ReactNode {
  const { t, formatMoney } = useTranslator();
  return (
    <Section title={t('reports.breakdown')}>
      <ListCard>
        <ValueRow
          label={t('payroll.lines.grossTotal')}
          value={formatMoney(totals.grossTotal)}
          emphasis="total"
        />
        {DEDUCTION_KEYS.map((key) => (
          <ValueRow key={key} label={t(`payroll.lines.${key}`)} value={formatMoney(-totals[key])} />
        ))}
        <ValueRow label={t('payroll.lines.net')} value={formatMoney(totals.net)} emphasis="total" />
      </ListCard>
    </Section>
  );
}
