import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '../theme/payrollAppearance';
import { createStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface ExplanationCardProps extends Appearance {
  heading: string;
  body: string;
}

/** A paragraph under a heading. With large text the icon moves above the heading, so that long words fit. */
export function ExplanationCard({ icon, hue, heading, body }: ExplanationCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={icon} hue={hue} />
        <Text role="heading" variant="headline" style={styles.heading}>
          {heading}
        </Text>
      </View>
      <Text color="secondary">{body}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  header: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: hasLargeText ? 'stretch' : 'center',
    gap: SPACING.md,
  },
  heading: { flex: hasLargeText ? undefined : 1 },
}));
