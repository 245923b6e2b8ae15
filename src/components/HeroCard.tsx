import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { createStyles, useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient card for a screen's headline figure. Its text uses the `onPrimary` colour. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={colors.heroGradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: 18,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
    borderRadius: RADII.hero,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 18px rgba(79, 70, 229, 0.22)',
  },
}));
