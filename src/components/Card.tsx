import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { CARD_SHADOW, type Hue, RADII, SPACING } from '../theme/tokens';

export interface CardProps extends ViewProps {
  /** Tints the card. */
  hue?: Hue;
}

export function Card({ hue, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const surface = hue
    ? { backgroundColor: colors[hue].tint }
    : { backgroundColor: colors.card, boxShadow: CARD_SHADOW };
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card },
});
