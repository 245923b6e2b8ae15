import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { type Hue, SPACING } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  /** The one action that leads out of this state. */
  children?: ReactNode;
}

/** Fills a screen or a card that is empty, locked or failed. */
export function EmptyState({ icon, hue = 'indigo', title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} hue={hue} size={72} />
      <Text role="heading" aria-level={1} variant="headline" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: hasLargeText ? SPACING.xs : SPACING.xl,
  },
  spaced: { marginTop: SPACING.sm },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.md, gap: SPACING.sm },
}));
