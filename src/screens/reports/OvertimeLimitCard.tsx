import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { ANNUAL_OVERTIME_LIMIT_HOURS } from '../../payroll/notices';
import type { OvertimeUsage } from '../../payroll/yearSummary';
import { OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';
import { SPACING } from '../../theme/tokens';

export function OvertimeLimitCard({ usage }: { usage: OvertimeUsage }): ReactNode {
  const { t, formatNumber, formatHours, formatHoursShort } = useTranslator();
  const isExceeded = usage.remainingHours < 0;
  const hue = isExceeded ? 'red' : OVERTIME_APPEARANCE.hue;
  return (
    <Card testID="overtime-limit" style={styles.card}>
      <ListRow
        icon={isExceeded ? 'warning' : OVERTIME_APPEARANCE.icon}
        hue={hue}
        title={t('reports.overtime.title')}
        value={`${formatNumber(usage.hours)} / ${formatHoursShort(ANNUAL_OVERTIME_LIMIT_HOURS)}`}
      />
      <ProgressBar progress={usage.progress} label={t('reports.overtime.title')} color={hue} />
      <Text variant="caption" color={isExceeded ? 'red' : 'secondary'}>
        {t(isExceeded ? 'reports.overtime.exceeded' : 'reports.overtime.remaining', {
          hours: formatHours(Math.abs(usage.remainingHours)),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, gap: SPACING.sm },
});
