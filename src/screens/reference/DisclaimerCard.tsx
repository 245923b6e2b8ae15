import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/tokens';

export function DisclaimerCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <Card testID="disclaimer" style={styles.card}>
      <Text variant="caption" weight="semibold">
        {`${t('legal.disclaimer.figures.heading')}. ${t('legal.disclaimer.advice.heading')}.`}
      </Text>
      <Text variant="caption" color="secondary">
        {t('legal.disclaimer.independence.body')}
      </Text>
      <Button
        variant="plain"
        isCompact
        label={t('reference.readDisclaimer')}
        onPress={() => navigation.navigate('Legal', { document: 'disclaimer' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs },
});
