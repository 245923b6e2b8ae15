import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { resolveTextColor, Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tinted' | 'plain';
  /** The colour of a tinted or plain button. */
  hue?: Hue;
  /** Omitted with large text, which needs the button's full width. */
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', hue = 'blue', icon, isDisabled, isLoading, isCompact } = props;
  const { colors, hasLargeText } = useTheme();
  const backgroundColor = { primary: colors.primary, tinted: colors[hue].tint, plain: 'transparent' }[
    variant
  ];
  const color = variant === 'primary' ? 'onPrimary' : hue;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={resolveTextColor(colors, color)} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'body' : 'headline'}
        weight="semibold"
        color={color}
        align="center"
        maxScale={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
