import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `onPrimary` is for a badge on the hero card. */
  color: Hue | 'onPrimary';
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = color === 'onPrimary' ? colors.heroOverlay : colors[color].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" color={color} maxScale={1.4}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
