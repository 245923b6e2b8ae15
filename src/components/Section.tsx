import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="caption" weight="semibold" color="secondary" style={styles.text}>
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="secondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  text: { paddingHorizontal: SPACING.xs },
});
