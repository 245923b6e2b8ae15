import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Chart } from '../../components/chart/Chart';
import { type ChartScale, toPercentage } from '../../components/chart/scale';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { listMonthsInYear, type MonthKey } from '../../payroll/dates';
import type { YearSummary } from '../../payroll/yearSummary';
import { SPACING } from '../../theme/tokens';
import { Bar } from './Bar';

const MONTH_STATES = ['closed', 'open', 'estimated'] as const;
/** As a fraction of the plot's width. */
const BAR_WIDTH = 0.62 / 12;
const MIN_BAR_HEIGHT = 4;

function Legend({ summary }: { summary: YearSummary }): ReactNode {
  const { t } = useTranslator();
  const states = MONTH_STATES.filter((state) => summary.months.some((month) => month.state === state));
  return (
    <View aria-hidden style={styles.legend}>
      {states.map((state) => (
        <View key={state} style={styles.legendItem}>
          <Svg width={13} height={13}>
            <Bar state={state} x={1} y={1} width={11} height={11} />
          </Svg>
          <Text variant="caption" color="secondary" maxScale={1.4}>
            {t(`payroll.monthStates.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One bar of take-home pay per month. The latest month is selected at first. */
export const YearChart = memo(function YearChart({ summary }: { summary: YearSummary }): ReactNode {
  const { t, formatMonthName } = useTranslator();
  const columns = listMonthsInYear(summary.year).map((month) => ({
    month,
    monthSummary: summary.months.find((candidate) => candidate.month === month),
  }));
  const [touchedMonth, setTouchedMonth] = useState<MonthKey>();
  const selected =
    summary.months.find(({ month }) => month === touchedMonth) ?? summary.months[summary.months.length - 1];

  function renderBars({ getPosition, getY }: ChartScale): ReactNode {
    return columns.map(({ monthSummary }, index) => {
      const net = monthSummary?.totals.net ?? 0;
      const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(net) - getY(0)));
      const y = net < 0 ? getY(0) : getY(0) - height;
      return (
        <Bar
          key={index}
          state={monthSummary?.state}
          x={toPercentage(getPosition(index) - BAR_WIDTH / 2)}
          y={y}
          width={toPercentage(BAR_WIDTH)}
          height={height}
        />
      );
    });
  }

  return (
    <>
      <Chart
        label={t('reports.chart')}
        points={columns.map(({ month, monthSummary }) => ({
          value: monthSummary?.totals.net ?? null,
          axisLabel: formatMonthName(month, 'narrow'),
          label: formatMonthName(month),
        }))}
        selectedIndex={columns.findIndex(({ month }) => month === selected?.month)}
        onSelect={(index) => setTouchedMonth(columns[index]?.month)}
        renderMarks={renderBars}
      />
      <Legend summary={summary} />
    </>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
