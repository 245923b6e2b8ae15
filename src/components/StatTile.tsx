import { memo, type ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  hue: Hue;
  value: string;
  label: string;
  /** Tiles with short content are equally wide when this is close to their share of the row. */
  minWidth?: DimensionValue;
}

export const StatTile = memo(function StatTile(props: StatTileProps): ReactNode {
  const { icon, hue, value, label, minWidth = '17%' } = props;
  const { colors, hasLargeText } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { minWidth: hasLargeText ? '48%' : minWidth, backgroundColor: colors[hue].tint }]}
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
  tile: { flexGrow: 1, alignItems: 'center', padding: 7, borderRadius: RADII.button },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
