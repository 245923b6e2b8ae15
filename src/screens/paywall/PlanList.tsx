import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { type Plan, PLANS, PRODUCT_IDS } from '../../services/billing';
import { createStyles, useTheme } from '../../theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { PlanCard } from './PlanCard';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

const BUY_BUTTON_WIDTH = 108;

/** The plans on sale, other than `currentPlan`. */
export function PlanList({ currentPlan }: { currentPlan?: Plan }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { products, reloadProducts } = useProducts();
  const { awaitedPlan, pendingPlan, buyPlan, cancelWait } = usePurchase();

  if (products?.length === 0) {
    return (
      <Card>
        <View style={styles.unavailableTexts}>
          <Text role="heading" variant="headline" align="center">
            {t('pro.unavailable.title')}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('pro.unavailable.message')}
          </Text>
        </View>
        <Button icon="refresh" label={t('common.retry')} isCompact onPress={reloadProducts} />
      </Card>
    );
  }

  function getStatusCaption(plan: Plan): string | undefined {
    if (plan === awaitedPlan) {
      return t('pro.waiting');
    }
    return plan === pendingPlan ? t('pro.pending.caption') : undefined;
  }

  function renderPlan(plan: Plan): ReactNode {
    const isHighlighted = plan === (awaitedPlan ?? pendingPlan ?? 'yearly') && currentPlan === undefined;
    if (products === undefined) {
      return (
        <PlanCard key={plan} plan={plan} isHighlighted={isHighlighted}>
          <View style={styles.pricePlaceholder}>
            <ActivityIndicator accessibilityLabel={t('pro.loadingPlans')} color={colors.secondaryText} />
          </View>
        </PlanCard>
      );
    }

    const price = products.find(({ id }) => id === PRODUCT_IDS[plan])?.price;
    if (price === undefined) {
      return null;
    }
    const isAwaited = plan === awaitedPlan;
    return (
      <Fragment key={plan}>
        <PlanCard plan={plan} isHighlighted={isHighlighted} caption={getStatusCaption(plan)}>
          <Button
            label={price}
            accessibilityLabel={t('pro.buy', { plan: t(`pro.plans.${plan}.name`), price })}
            variant={isHighlighted ? 'primary' : 'tinted'}
            isCompact
            isLoading={isAwaited}
            isDisabled={awaitedPlan !== null && !isAwaited}
            onPress={() => void buyPlan(plan)}
            style={styles.buyButton}
          />
        </PlanCard>
        {isAwaited && <Button label={t('common.cancel')} variant="plain" isCompact onPress={cancelWait} />}
      </Fragment>
    );
  }

  return (
    <>
      {pendingPlan !== null && pendingPlan !== currentPlan && (
        <Notice icon="hourglass" title={t('pro.pending.title')} message={t('pro.pending.message')} />
      )}
      {PLANS.filter((plan) => plan !== currentPlan).map(renderPlan)}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unavailableTexts: { gap: SPACING.xs },
  buyButton: { minWidth: BUY_BUTTON_WIDTH },
  pricePlaceholder: {
    minWidth: BUY_BUTTON_WIDTH,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
}));
