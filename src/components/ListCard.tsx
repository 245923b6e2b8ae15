import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Card, type CardProps } from './Card';

/** A card that draws a separator between its rows. */
export function ListCard({ children, style, ...cardProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  separated: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
