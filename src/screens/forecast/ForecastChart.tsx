import { type ReactNode, useState } from 'react';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Chart } from '../../components/chart/Chart';
import type { ChartScale } from '../../components/chart/scale';
import { useTranslator } from '../../hooks/useTranslator';
import type { ForecastMonth } from '../../payroll/forecast';
import { isTaxCause } from '../../payroll/forecastCauses';
import { useTheme } from '../../theme/theme';

/** More columns than this have room for one letter each. */
const MAX_ABBREVIATED_COUNT = 6;

interface ForecastChartProps {
  months: ForecastMonth[];
  /** The same months without the scenario, drawn as a dashed line. */
  baselineMonths: ForecastMonth[] | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function formatDiamondPoints(x: number, y: number, radius: number): string {
  return `${x},${y - radius} ${x + radius},${y} ${x},${y + radius} ${x - radius},${y}`;
}

export function ForecastChart({
  months,
  baselineMonths,
  selectedIndex,
  onSelect,
}: ForecastChartProps): ReactNode {
  const { t, formatMonth, formatMonthName } = useTranslator();
  const { colors } = useTheme();
  const nameWidth = months.length > MAX_ABBREVIATED_COUNT ? 'narrow' : 'abbreviated';
  const [plotWidth, setPlotWidth] = useState(0);
  const getX = (index: number, scale: ChartScale): number => scale.getPosition(index) * plotWidth;

  function formatLinePoints(lineMonths: ForecastMonth[], scale: ChartScale): string {
    return lineMonths.map(({ net }, index) => `${getX(index, scale)},${scale.getY(net)}`).join(' ');
  }

  function renderPoint({ month, net, causes }: ForecastMonth, index: number, scale: ChartScale): ReactNode {
    const [x, y] = [getX(index, scale), scale.getY(net)];
    const radius = index === selectedIndex ? 6 : 4;
    const outline = { stroke: colors.card, strokeWidth: 1.5 };
    return causes.some(isTaxCause) ? (
      <Polygon
        key={month}
        points={formatDiamondPoints(x, y, radius + 2)}
        fill={colors.orange.bright}
        {...outline}
      />
    ) : (
      <Circle key={month} cx={x} cy={y} r={radius} fill={colors.blue.bright} {...outline} />
    );
  }

  function renderMarks(scale: ChartScale): ReactNode {
    if (plotWidth === 0) {
      return null;
    }
    const linePoints = formatLinePoints(months, scale);
    const zeroY = scale.getY(0);
    const selectedX = getX(selectedIndex, scale);
    return (
      <>
        <Polygon
          points={`${getX(0, scale)},${zeroY} ${linePoints} ${getX(months.length - 1, scale)},${zeroY}`}
          fill={colors.blue.bright}
          fillOpacity={0.1}
        />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={scale.getY(months[selectedIndex]!.net)}
          y2={zeroY}
          stroke={colors.blue.bright}
          strokeOpacity={0.4}
          strokeWidth={1.5}
        />
        {baselineMonths && (
          <Polyline
            points={formatLinePoints(baselineMonths, scale)}
            fill="none"
            stroke={colors.gray.bright}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.blue.bright}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {months.map((month, index) => renderPoint(month, index, scale))}
      </>
    );
  }

  return (
    <Chart
      label={t('forecast.chart')}
      points={months.map(({ month, net }) => ({
        value: net,
        axisLabel: formatMonthName(month, nameWidth),
        label: formatMonth(month),
      }))}
      extraValues={baselineMonths?.map(({ net }) => net)}
      selectedIndex={selectedIndex}
      onSelect={onSelect}
      renderMarks={renderMarks}
      onPlotWidthChange={setPlotWidth}
    />
  );
}
