import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { MAX_FORECAST_MONTH_COUNT } from '../../payroll/forecast';

interface MonthCountStepperProps {
  value: number;
  onChange: (monthCount: number) => void;
}

export function MonthCountStepper({ value, onChange }: MonthCountStepperProps): ReactNode {
  const { t } = useTranslator();
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        size={34}
        label={t('forecast.fewerMonths')}
        isDisabled={value === 1}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" weight="semibold" align="center" maxScale={1.1} isNumeric style={styles.value}>
        {t('forecast.monthCount', { count: value })}
      </Text>
      <IconButton
        icon="add"
        size={34}
        label={t('forecast.moreMonths')}
        isDisabled={value === MAX_FORECAST_MONTH_COUNT}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 48 },
});
