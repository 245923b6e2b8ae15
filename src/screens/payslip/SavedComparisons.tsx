import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { toDateKey } from '../../payroll/dates';
import { getVerdict, refreshLines } from '../../payslip/comparison';
import type { PayslipComparison } from '../../payslip/comparisonRecord';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors';
import { VERDICT_APPEARANCE } from './verdictAppearance';

const PAGE_SIZE = 12;

function SavedComparisonRow({ comparison }: { comparison: PayslipComparison }): ReactNode {
  const navigation = useNavigation();
  const { t, formatMonth, formatDayAndMonth, formatMoney } = useTranslator();
  const { month, source, lines, createdAt } = comparison;
  const verdict = getVerdict(refreshLines(lines, useLedger().findCalculation(month)));
  const { icon, hue } = VERDICT_APPEARANCE[verdict.kind];
  const amount = 'amount' in verdict ? formatMoney(verdict.amount) : '';
  // A no-break space keeps the day with its month when the subtitle wraps.
  const dateText = formatDayAndMonth(toDateKey(new Date(createdAt))).replace(' ', '\u00a0');
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={formatMonth(month)}
      subtitle={`${t(`payslip.sources.${source}`)} · ${dateText}`}
      value={t(`payslip.start.verdicts.${verdict.kind}`, { amount })}
      valueColor={hue}
      onPress={() => navigation.navigate('PayslipSaved', { comparison })}
    />
  );
}

/** The checks of every month, newest first. */
export function SavedComparisons(): ReactNode {
  const { t } = useTranslator();
  const { payslipComparisons } = useAppSelector(selectRecords);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleComparisons = payslipComparisons.slice(-visibleCount).reverse();
  return (
    <Section title={t('payslip.start.saved')}>
      {payslipComparisons.length === 0 ? (
        <Card>
          <ListRow
            icon="file-tray"
            hue="gray"
            title={t('payslip.start.savedEmptyTitle')}
            subtitle={t('payslip.start.savedEmpty')}
          />
        </Card>
      ) : (
        <ListCard>
          {visibleComparisons.map((comparison) => (
            <SavedComparisonRow key={comparison.id} comparison={comparison} />
          ))}
        </ListCard>
      )}
      {payslipComparisons.length > visibleCount && (
        <Button
          variant="plain"
          isCompact
          label={t('payslip.start.showOlder')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
