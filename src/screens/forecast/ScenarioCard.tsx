import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MonthField } from '../../components/MonthField';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { ForecastMonth } from '../../payroll/forecast';
import { OVERTIME_TYPES } from '../../payroll/types';
import { createStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { ScenarioForm } from './useScenarioForm';

interface ScenarioCardProps {
  form: ScenarioForm;
  /** The months shown, with the scenario applied. */
  months: ForecastMonth[];
  onClose: () => void;
}

export function ScenarioCard({ form: { control, scenario }, months, onClose }: ScenarioCardProps): ReactNode {
  const { t, formatMoney } = useTranslator();
  const styles = useStyles();
  const { field: raiseMonth } = useController({ control, name: 'raiseMonth' });
  const raisedSalary = scenario?.raisePercent
    ? months.find(({ month }) => month === scenario.raiseMonth)?.salary
    : undefined;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="flask"
        hue="indigo"
        title={t('forecast.scenario.title')}
        subtitle={t('forecast.scenario.notSaved')}
        trailing={
          <IconButton
            icon="close"
            hue="gray"
            size={32}
            label={t('forecast.scenario.close')}
            onPress={onClose}
          />
        }
      />
      <FormTextField
        control={control}
        name="raisePercent"
        format="decimal"
        placeholder="0"
        suffix="%"
        label={t('forecast.scenario.raise')}
        hint={
          raisedSalary &&
          t('forecast.scenario.raiseHint', { amount: formatMoney(raisedSalary.monthlyAmount) })
        }
      />
      <MonthField
        label={t('forecast.scenario.raiseMonth')}
        value={raiseMonth.value}
        onChange={raiseMonth.onChange}
        minimumMonth={months[0]?.month}
        maximumMonth={months[months.length - 1]?.month}
      />
      <Text weight="semibold">{t('forecast.scenario.overtime')}</Text>
      <View style={styles.hoursRow}>
        {OVERTIME_TYPES.map((type) => (
          <View key={type} style={styles.hoursField}>
            <FormTextField
              control={control}
              name={`overtimeHours.${type}`}
              format="decimal"
              placeholder="0"
              label={t(`payroll.overtimeTypes.${type}`)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  card: { paddingTop: SPACING.xs },
  hoursRow: { flexDirection: hasLargeText ? 'column' : 'row', gap: SPACING.sm },
  hoursField: hasLargeText ? {} : { flex: 1 },
}));
