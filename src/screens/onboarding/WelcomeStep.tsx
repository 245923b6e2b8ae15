import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useTranslator } from '../../hooks/useTranslator';
import { OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';
import { RADII, SPACING } from '../../theme/tokens';
import { ExampleEstimate } from './ExampleEstimate';
import type { OnboardingParamList } from './steps';

const BENEFITS = [
  { key: 'calendar', ...OVERTIME_APPEARANCE },
  { key: 'takeHome', icon: 'wallet', hue: 'blue' },
  { key: 'privacy', icon: 'lock-closed', hue: 'green' },
] as const;

export function WelcomeStep({ navigation }: NativeStackScreenProps<OnboardingParamList>): ReactNode {
  const { t } = useTranslator();
  const rootNavigation = useNavigation();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <Screen
      footer={<Button label={t('onboarding.start')} onPress={() => navigation.navigate('SalaryStep')} />}
    >
      <View style={styles.introduction}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.logo} />
        <Text role="heading" variant="amount" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="headline" weight="regular" color="secondary" align="center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <ExampleEstimate />
      <ListCard>
        {BENEFITS.map(({ key, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`onboarding.benefits.${key}.title`)}
            subtitle={t(`onboarding.benefits.${key}.detail`)}
          />
        ))}
      </ListCard>
      <View>
        <Button
          variant="plain"
          isCompact
          label={t('onboarding.restoreBackup')}
          onPress={() => rootNavigation.navigate('Backup')}
        />
        <Button
          variant="plain"
          isCompact
          label={t('pro.restore')}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  logo: { width: 76, height: 76, marginBottom: SPACING.sm, borderRadius: RADII.card },
});
