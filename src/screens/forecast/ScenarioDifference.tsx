import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { Kurus } from '../../payroll/money';
import { SPACING } from '../../theme/tokens';

interface ScenarioDifferenceProps {
  monthCount: number;
  /** Undefined while a field of the scenario is invalid. */
  difference: Kurus | undefined;
}

/** For the screen's footer, which stays above the keyboard while the chart is scrolled away. */
export function ScenarioDifference({ monthCount, difference }: ScenarioDifferenceProps): ReactNode {
  const { t, formatMoney } = useTranslator();
  const isInvalid = difference === undefined;
  return (
    <Card testID="scenario-difference" accessible aria-live="polite" hue="indigo" style={styles.card}>
      <Text weight="semibold" maxScale={1.3}>
        {isInvalid
          ? t('forecast.scenario.invalid')
          : t('forecast.scenario.difference', { count: monthCount })}
      </Text>
      {!isInvalid && (
        <Text
          variant="headline"
          weight="bold"
          color={difference < 0 ? 'red' : 'indigo'}
          maxScale={1.3}
          isNumeric
        >
          {formatMoney(difference, { showPlus: true })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    columnGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
