import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { describeMonthNotice } from '../../locales/describeMonthNotice';
import type { CalculatedMonth } from '../../payroll/ledger';
import { calculateTotalItemEffect } from '../../payroll/netEffect';
import { listMonthNotices } from '../../payroll/notices';
import { SPACING } from '../../theme/tokens';

/** What the month's items add to net pay together, and the notices that deductions can cause. */
export function ItemsEffectCard({ calculation }: { calculation: CalculatedMonth }): ReactNode {
  const translator = useTranslator();
  const { t, formatMonth, formatMoney } = translator;
  const notices = listMonthNotices(useLedger(), calculation).filter(
    ({ type }) => type === 'garnishmentLimit' || type === 'negativeNet',
  );
  return (
    <>
      <Card style={styles.card}>
        <Text variant="caption" color="secondary">
          {t('items.totalEffect', { month: formatMonth(calculation.input.month) })}
        </Text>
        <Amount testID="items-effect" amount={calculateTotalItemEffect(calculation)} showPlus />
        <ValueRow
          emphasis="note"
          label={t(calculation.state === 'closed' ? 'payroll.takeHome' : 'month.estimate')}
          value={formatMoney(calculation.result.net)}
        />
      </Card>
      {notices.map((notice) => (
        <Notice key={notice.type} message={describeMonthNotice(translator, notice)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
