import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { Plan } from '../../services/billing';
import { createStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface PlanCardProps {
  plan: Plan;
  /** Replaces the plan's renewal period. */
  caption?: string;
  isHighlighted?: boolean;
  /** A buy button or a status. */
  children: ReactNode;
}

export function PlanCard({ plan, caption, isHighlighted, children }: PlanCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  return (
    <Card testID={`plan-${plan}`} style={[styles.card, isHighlighted && styles.highlighted]}>
      <View style={styles.texts}>
        <Text variant="headline">{t(`pro.plans.${plan}.name`)}</Text>
        <Text variant="caption" color="secondary" aria-live="polite">
          {caption ?? t(`pro.plans.${plan}.renewal`)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  card: {
    minHeight: 64,
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: hasLargeText ? 'stretch' : 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: hasLargeText ? 14 : 10,
    borderWidth: 2,
    borderColor: colors.card,
  },
  highlighted: { borderColor: colors.indigo.text },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
