import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { Forecast } from '../../payroll/forecast';
import { isTaxCause } from '../../payroll/forecastCauses';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { CauseList, CauseMark } from './CauseList';
import { ForecastChart } from './ForecastChart';

interface ForecastCardProps {
  forecast: Forecast;
  /** The forecast without the scenario, while one is tried. */
  baseline: Forecast | undefined;
}

function Legend({ hasTaxChange, hasBaseline }: { hasTaxChange: boolean; hasBaseline: boolean }): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const renderEntry = (mark: ReactNode, label: string): ReactNode => (
    <View style={styles.legendEntry}>
      {mark}
      <Text variant="caption" color="secondary" maxScale={1.4} style={styles.shrinking}>
        {label}
      </Text>
    </View>
  );
  return (
    <View style={styles.legend}>
      {hasTaxChange && renderEntry(<CauseMark isTaxChange />, t('forecast.legend.taxChange'))}
      {hasBaseline &&
        renderEntry(
          <View style={styles.dashes}>
            <View style={styles.dash} />
            <View style={styles.dash} />
          </View>,
          t('forecast.legend.baseline'),
        )}
    </View>
  );
}

export function ForecastCard({ forecast, baseline }: ForecastCardProps): ReactNode {
  const { t, formatMonth } = useTranslator();
  const styles = useStyles();
  const { months, totalNet, pattern } = forecast;
  const [touchedMonth, setTouchedMonth] = useState<MonthKey>();
  const firstTaxChange = months.find(({ causes }) => causes.some(isTaxCause));
  const selected = months.find(({ month }) => month === touchedMonth) ?? firstTaxChange ?? months[0]!;
  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <Text variant="caption" color="secondary">
            {t('forecast.total', { count: months.length })}
          </Text>
          {baseline && <Badge icon="flask" color="indigo" label={t('forecast.scenarioBadge')} />}
          {!baseline && pattern.months.length === 0 && (
            <Badge color="orange" label={t('forecast.noHistory')} />
          )}
        </View>
        <Amount testID="forecast-total" amount={totalNet} />
      </View>
      <ForecastChart
        months={months}
        baselineMonths={baseline?.months}
        selectedIndex={months.indexOf(selected)}
        onSelect={(index) => setTouchedMonth(months[index]?.month)}
      />
      {(firstTaxChange || baseline) && (
        <Legend hasTaxChange={firstTaxChange !== undefined} hasBaseline={baseline !== undefined} />
      )}
      <View testID="forecast-selection" style={styles.selection}>
        <Text variant="caption" weight="semibold">
          {formatMonth(selected.month)}
        </Text>
        <CauseList causes={selected.causes} />
        {selected.causes.length === 0 && <Text variant="caption">{t('forecast.unchanged')}</Text>}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendEntry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 2, backgroundColor: colors.gray.bright },
  selection: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
