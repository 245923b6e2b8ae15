import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import type { Kurus } from '../../payroll/money';
import type { DatedFigure, FigureStatus } from '../../payroll/taxTables';
import { SPACING } from '../../theme/tokens';

function StatusNote({ status }: { status: FigureStatus }): ReactNode {
  const { t } = useTranslator();
  if (status === 'confirmed' || status === 'singleSource') {
    return null;
  }
  return (
    <View style={styles.note}>
      <Badge icon="alert-circle" color="orange" label={t(`reference.wages.statuses.${status}.label`)} />
      <Text variant="caption" color="secondary">
        {t(`reference.wages.statuses.${status}.hint`)}
      </Text>
    </View>
  );
}

/** One row per period of a figure. A figure that is not from a published source is marked. */
export function FigureRows({
  label,
  figures,
}: {
  label: string;
  figures: DatedFigure<Kurus | null>[];
}): ReactNode {
  const { t, formatMoney, formatDayAndMonth } = useTranslator();
  return figures.map(({ from, amount, status }) => (
    <View key={from}>
      <ValueRow
        label={label}
        detail={figures.length > 1 ? t('reference.wages.from', { date: formatDayAndMonth(from) }) : undefined}
        value={amount === null ? '—' : formatMoney(amount)}
      />
      <StatusNote status={status} />
    </View>
  ));
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', gap: SPACING.xs, marginTop: -SPACING.xs, paddingBottom: 10 },
});
