import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import type { Kurus } from '../payroll/money';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { ValueRow } from './ValueRow';

const APPEARANCES = {
  gain: { hue: 'green', icon: 'trending-up' },
  loss: { hue: 'red', icon: 'trending-down' },
  noEffect: { hue: 'gray', icon: 'wallet-outline' },
} as const;

interface NetEffectRowProps {
  /** Undefined in a month without a result, which renders nothing. */
  effect: Kurus | undefined;
  testID: string;
}

/** What an entry or an item adds to or takes from net pay. */
export function NetEffectRow({ effect, testID }: NetEffectRowProps): ReactNode {
  const { t, formatMoney } = useTranslator();
  const { hasLargeText } = useTheme();
  if (effect === undefined) {
    return null;
  }
  const changeDirection = effect > 0 ? 'gain' : 'loss';
  const direction = effect === 0 ? 'noEffect' : changeDirection;
  const { hue, icon } = APPEARANCES[direction];
  return (
    <Card hue={hue} style={styles.card}>
      {!hasLargeText && <Icon name={icon} color={hue} />}
      <View style={styles.row}>
        <ValueRow
          testID={testID}
          label={t(`payroll.netEffects.${direction}`)}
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
