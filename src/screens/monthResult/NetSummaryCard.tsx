import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { MonthStateBadge } from '../../components/MonthStateBadge';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { CalculatedMonth } from '../../payroll/ledger';
import { listPayShares, type PayShare } from '../../payroll/payShares';
import { useTheme } from '../../theme/theme';
import { type Hue, RADII, SPACING } from '../../theme/tokens';

const SHARE_HUES: Record<PayShare['key'], Hue> = { net: 'green', sgk: 'blue', tax: 'orange', other: 'gray' };

interface NetSummaryCardProps {
  calculation: CalculatedMonth;
  isFuture: boolean;
}

export function NetSummaryCard({ calculation, isFuture }: NetSummaryCardProps): ReactNode {
  const { t, formatPercent } = useTranslator();
  const { colors } = useTheme();
  const { net } = calculation.result;
  const shares = listPayShares(calculation.result).map((share) => ({
    ...share,
    backgroundColor: colors[SHARE_HUES[share.key]].bright,
  }));
  const formatShare = (percent: number): string =>
    percent === 0 ? `<${formatPercent(1)}` : formatPercent(percent);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="caption" color="secondary">
            {t('payroll.takeHome')}
          </Text>
          <MonthStateBadge isClosed={calculation.state === 'closed'} isFuture={isFuture} />
        </View>
        <Amount testID="result-net" amount={net} color={net < 0 ? 'red' : 'default'} />
      </View>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ key, percent, backgroundColor }) => (
          <View key={key} style={[styles.segment, { flexGrow: percent, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ key, percent, backgroundColor }) => (
          <View key={key} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="secondary" maxScale={1.5}>
              {`${t(`monthResult.shares.${key}`)} ${formatShare(percent)}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 12, minWidth: 4, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
