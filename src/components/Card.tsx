import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, useTintStyles } from '../theme/theme';
import { CARD_SHADOW, type Hue, RADII, SPACING } from '../theme/tokens';

export interface CardProps extends ViewProps {
  /** Tints the card. */
  hue?: Hue;
}

export function Card({ hue, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const tints = useTintStyles();
  return <View style={[styles.card, hue ? tints[hue] : styles.raised, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card },
  raised: { backgroundColor: colors.card, boxShadow: CARD_SHADOW },
}));
