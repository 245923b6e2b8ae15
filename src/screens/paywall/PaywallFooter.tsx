import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useTranslator } from '../../hooks/useTranslator';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

/** Keeps the terms smaller than the prices, whose buttons have this limit. */
const MAX_TERMS_SCALE = 1.5;
const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function PaywallFooter(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <View>
      <Button
        label={t('pro.restore')}
        variant="plain"
        isCompact
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
      <Text variant="caption" color="secondary" align="center" maxScale={MAX_TERMS_SCALE}>
        {t('pro.renewalTerms')}
      </Text>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.link}
          >
            <Text variant="caption" weight="semibold" color="blue" maxScale={MAX_TERMS_SCALE}>
              {t(`legal.${document}.title`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
