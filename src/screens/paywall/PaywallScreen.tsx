import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { PLANS, PRODUCT_IDS } from '../../services/billing';
import { selectEntitlement } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Benefits } from './Benefits';
import { CurrentPlan } from './CurrentPlan';
import { PaywallFooter } from './PaywallFooter';
import { PlanList } from './PlanList';

export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const entitlement = useAppSelector(selectEntitlement);
  const ownedPlan = PLANS.find((plan) => PRODUCT_IDS[plan] === entitlement?.productId);
  const isPro = entitlement?.isPro === true && ownedPlan !== undefined;

  return (
    <Screen>
      <View style={styles.hero}>
        <View style={styles.close}>
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        </View>
        <IconDisc icon="shield-checkmark" hue={isPro ? 'green' : 'indigo'} size={68} />
        <Text role="heading" variant="largeTitle" align="center" style={styles.title}>
          {t('pro.title')}
        </Text>
        <Text color="secondary" align="center">
          {t(isPro ? 'pro.active.tagline' : 'pro.tagline')}
        </Text>
      </View>
      {!isPro && ownedPlan ? (
        <Notice
          icon="cloud-offline"
          title={t('pro.unverified.title')}
          message={t('pro.unverified.message')}
        />
      ) : (
        <Benefits />
      )}
      {isPro ? <CurrentPlan plan={ownedPlan} expiresAt={entitlement.expiresAt} /> : <PlanList />}
      {isPro && ownedPlan !== 'lifetime' && (
        <Section title={t('pro.active.otherPlans')}>
          <PlanList currentPlan={ownedPlan} />
        </Section>
      )}
      <PaywallFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACING.xs, right: 0 },
  hero: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
