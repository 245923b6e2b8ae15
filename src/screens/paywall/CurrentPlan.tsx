import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBillingFeedback } from '../../hooks/useBillingFeedback';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../hooks/useTranslator';
import { toDateKey } from '../../payroll/dates';
import type { Plan } from '../../services/billing';
import { useAppSelector } from '../../store/hooks';
import { PlanCard } from './PlanCard';

interface CurrentPlanProps {
  plan: Plan;
  expiresAt: string | null;
}

export function CurrentPlan({ plan, expiresAt }: CurrentPlanProps): ReactNode {
  const { billing } = useServices();
  const { t, formatDate } = useTranslator();
  const { reportFailure } = useBillingFeedback();
  const today = useAppSelector((state) => state.calendar.today);

  // The date is in the past during a grace period, and after a renewal while offline.
  const periodEnd = expiresAt === null ? null : toDateKey(new Date(expiresAt));
  const caption =
    periodEnd !== null && periodEnd >= today
      ? t('pro.active.periodEnd', { date: formatDate(periodEnd) })
      : undefined;

  return (
    <>
      <PlanCard plan={plan} caption={caption} isHighlighted>
        <View style={styles.badge}>
          <Badge label={t('pro.active.badge')} color="green" icon="checkmark-circle" />
        </View>
      </PlanCard>
      {plan === 'lifetime' && <Notice hue="gray" message={t('pro.active.subscriptionReminder')} />}
      <Button
        label={t('pro.active.manage')}
        icon="open-outline"
        variant="tinted"
        onPress={() => void billing.openSubscriptionSettings().catch(reportFailure)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row' },
});
