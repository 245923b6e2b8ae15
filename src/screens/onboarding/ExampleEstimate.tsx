import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { toKurus } from '../../payroll/money';
import { DAY_STATUS_APPEARANCES, OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';
import { SPACING } from '../../theme/tokens';

const EXAMPLE = { net: toKurus(56_102.56), overtimeHours: 18, leaveDayCount: 2 };

/** An illustration of the Month screen's estimate. */
export function ExampleEstimate(): ReactNode {
  const { t, formatHours, formatDayCount } = useTranslator();
  return (
    <HeroCard>
      <Text color="onPrimary" maxScale={1.5}>
        {t('onboarding.example.title')}
      </Text>
      <Amount amount={EXAMPLE.net} color="onPrimary" />
      <View style={styles.badges}>
        <Badge
          color="onPrimary"
          icon={OVERTIME_APPEARANCE.icon}
          label={t('onboarding.example.overtime', { hours: formatHours(EXAMPLE.overtimeHours) })}
        />
        <Badge
          color="onPrimary"
          icon={DAY_STATUS_APPEARANCES.leave.icon}
          label={t('onboarding.example.leave', { days: formatDayCount(EXAMPLE.leaveDayCount) })}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
