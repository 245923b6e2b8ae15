import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { calculateDayEffect } from '../../payroll/dayEffect';
import type { DayEntry } from '../../payroll/types';
import { SPACING } from '../../theme/tokens';

const APPEARANCES = {
  gain: { hue: 'green', icon: 'trending-up' },
  loss: { hue: 'red', icon: 'trending-down' },
  noEffect: { hue: 'gray', icon: 'wallet-outline' },
} as const;

/** What the entry adds to or takes from the month's net pay. */
export function DayEffectRow({ entry }: { entry: DayEntry }): ReactNode {
  const ledger = useLedger();
  const { t, formatMoney } = useTranslator();
  if (entry.date < ledger.records.profile.employmentStart) {
    return <Notice message={t('dayEntry.beforeEmployment')} />;
  }
  const effect = calculateDayEffect(ledger, entry);
  if (effect === undefined) {
    return null;
  }
  const changeDirection = effect > 0 ? 'gain' : 'loss';
  const direction = effect === 0 ? 'noEffect' : changeDirection;
  const { hue, icon } = APPEARANCES[direction];
  return (
    <Card hue={hue} style={styles.card}>
      <Icon name={icon} color={hue} />
      <View style={styles.row}>
        <ValueRow
          testID="day-effect"
          label={t(`dayEntry.${direction}`)}
          value={effect === 0 ? '' : formatMoney(effect, { showPlus: true })}
          valueColor={hue}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 0 },
  row: { flex: 1 },
});
