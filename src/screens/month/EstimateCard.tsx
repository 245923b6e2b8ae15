import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { MonthStateBadge } from '../../components/MonthStateBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { getBracketPosition } from '../../payroll/bracketPosition';
import type { CalculatedMonth } from '../../payroll/ledger';
import { SPACING } from '../../theme/tokens';
import { EstimateAmount } from './EstimateAmount';

export function EstimateCard({
  calculation,
  isFuture,
}: {
  calculation: CalculatedMonth;
  isFuture: boolean;
}): ReactNode {
  const { t, formatPercent, formatMonthLocative } = useTranslator();
  const { ratePercent, progress, next } = getBracketPosition(useLedger(), calculation);
  const isClosed = calculation.state === 'closed';
  return (
    <HeroCard>
      <View>
        <View style={styles.row}>
          <Text color="onPrimary" maxScale={1.5}>
            {t(isClosed ? 'payroll.takeHome' : 'month.estimate')}
          </Text>
          <MonthStateBadge isClosed={isClosed} isFuture={isFuture} color="onPrimary" />
        </View>
        <EstimateAmount month={calculation.input.month} net={calculation.result.net} />
      </View>
      <ProgressBar progress={progress} label={t('month.bracketProgress')} color="onPrimary" />
      <View style={[styles.row, styles.bracketRow]}>
        <Text variant="caption" color="onPrimary" maxScale={1.5}>
          {t('month.bracket', { rate: formatPercent(ratePercent) })}
        </Text>
        <Text variant="caption" color="onPrimary" maxScale={1.5}>
          {next === null
            ? t('month.sameBracket')
            : t('month.nextBracket', {
                month: formatMonthLocative(next.month),
                rate: formatPercent(next.ratePercent),
              })}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bracketRow: { marginTop: 2 },
});
