import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '../theme/theme';
import { type Hue, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  hue: Hue;
  title: string;
  hint: string;
  onPress: () => void;
  badge?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A tinted button with an icon and two lines of text. It goes in an `ActionTileRow`. */
export function ActionTile({
  icon,
  hue,
  title,
  hint,
  onPress,
  badge,
  isLoading,
  isDisabled,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors[hue].tint }, isDisabled && styles.disabled]}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[hue].text} />
        ) : (
          <Icon name={icon} size={24} color={hue} />
        )}
      </View>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="secondary">
        {hint}
      </Text>
      <View style={styles.badge}>{badge}</View>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ hasLargeText }) => ({
  row: { flexDirection: hasLargeText ? 'column' : 'row', gap: 10 },
  tile: { flex: hasLargeText ? undefined : 1, padding: 14, borderRadius: RADII.card },
  icon: { height: 32, alignItems: 'flex-start' },
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  disabled: { opacity: 0.45 },
}));
