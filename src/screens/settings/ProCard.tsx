import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/tokens';

export function ProCard({ isPro }: { isPro: boolean }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')}>
      <HeroCard>
        <View style={styles.row}>
          <Icon name={isPro ? 'shield-checkmark' : 'sparkles'} size={30} color="onPrimary" />
          <View style={styles.texts}>
            <Text variant="headline" color="onPrimary" maxScale={1.5}>
              {t('pro.title')}
            </Text>
            <Text variant="caption" color="onPrimary" maxScale={1.5}>
              {t(isPro ? 'settings.proActive' : 'settings.proOffer')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="onPrimary" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
