import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  hue: Hue;
  value: string;
  label: string;
}

export const StatTile = memo(function StatTile({ icon, hue, value, label }: StatTileProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, hasLargeText && styles.wideTile, { backgroundColor: colors[hue].tint }]}
    >
      <View style={styles.valueRow}>
        <Icon name={icon} size={15} color={hue} />
        <Text variant="headline" weight="bold" isNumeric>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </View>
  );
});

export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '17%', alignItems: 'center', padding: 7, borderRadius: RADII.button },
  wideTile: { minWidth: '48%' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
