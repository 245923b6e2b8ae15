import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { Kurus } from '../../payroll/money';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text';
import { ChartTooltip } from './ChartTooltip';
import { formatTick } from './formatTick';
import { PlotTouchArea } from './PlotTouchArea';
import { type ChartScale, createChartScale, createTicks, toPercentage } from './scale';

const PLOT = { top: 12, height: 116 };
const SVG_HEIGHT = PLOT.top + PLOT.height + 6;
const LABEL_HEIGHT = 18;
/** An upper bound on the width of a character of an axis label, at `AXIS_TEXT.maxScale`. */
const CHARACTER_WIDTH = 9;
const AXIS_TEXT = { variant: 'micro', maxScale: 1.2, numberOfLines: 1 } as const;

interface ChartPoint {
  /** Null leaves the column empty and not selectable. */
  value: Kurus | null;
  /** Below the column. Twelve columns have room for one letter each. */
  axisLabel: string;
  /** In the tooltip and the text equivalent. */
  label: string;
}

interface ChartProps {
  /** Starts the text equivalent, which then lists every point. */
  label: string;
  points: ChartPoint[];
  /** The values of a second series, which the axis must also enclose. */
  extraValues?: Kurus[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Returns the SVG elements of the data. */
  renderMarks: (scale: ChartScale) => ReactNode;
  /** For marks that cannot take percentages as coordinates, such as a polyline. */
  onPlotWidthChange?: (width: number) => void;
}

const ColumnLabel = memo(function ColumnLabel({
  text,
  isSelected,
}: {
  text: string;
  isSelected: boolean;
}): ReactNode {
  return (
    <Text
      {...AXIS_TEXT}
      align="center"
      weight={isSelected ? 'bold' : 'regular'}
      color={isSelected ? 'default' : 'secondary'}
      style={styles.columnLabel}
    >
      {text}
    </Text>
  );
});

/** The frame of a chart of amounts: a zero-based axis, and a tooltip that follows a tap or a horizontal drag. */
export function Chart(props: ChartProps): ReactNode {
  const { label, points, extraValues = [], selectedIndex, onSelect, renderMarks, onPlotWidthChange } = props;
  const translator = useTranslator();
  const { colors } = useTheme();
  const playHaptic = useHaptics();

  const descriptions = points.flatMap(({ label, value }, index) =>
    value === null ? [] : [{ index, label, value, amountText: translator.formatMoney(value) }],
  );
  const selected = descriptions.find(({ index }) => index === selectedIndex);
  const ticks = createTicks([...points.map(({ value }) => value ?? 0), ...extraValues]);
  const tickLabels = ticks.map((tick) => formatTick(translator, tick));
  const axisWidth = CHARACTER_WIDTH * Math.max(...tickLabels.map((tickLabel) => tickLabel.length)) + 4;
  const scale = createChartScale(PLOT, ticks, points.length);
  const selectedPosition = scale.getPosition(selectedIndex);

  function selectColumn(position: number): void {
    const index = scale.getIndex(position);
    if (index !== selectedIndex && points[index]?.value !== null) {
      playHaptic('selection');
      onSelect(index);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${descriptions.map((point) => `${point.label}: ${point.amountText}`).join('; ')}`}
      testID="chart"
    >
      {selected && (
        <ChartTooltip label={selected.label} value={selected.amountText} position={selectedPosition} />
      )}
      <View>
        {ticks.map((tick, index) => (
          <Text
            key={index}
            {...AXIS_TEXT}
            weight="regular"
            color="secondary"
            isNumeric
            style={[styles.tickLabel, { top: scale.getY(tick) - LABEL_HEIGHT / 2 }]}
          >
            {tickLabels[index]}
          </Text>
        ))}
        <PlotTouchArea
          onTouch={selectColumn}
          onWidthChange={onPlotWidthChange}
          style={{ marginLeft: axisWidth }}
        >
          <Svg width="100%" height={SVG_HEIGHT}>
            {ticks.map((tick, index) => (
              <Line
                key={index}
                x2="100%"
                y1={scale.getY(tick)}
                y2={scale.getY(tick)}
                stroke={tick === 0 ? colors.gray.bright : colors.separator}
                strokeWidth={tick === 0 ? 0.5 : 1}
              />
            ))}
            {selected && (
              <Line
                x1={toPercentage(selectedPosition)}
                x2={toPercentage(selectedPosition)}
                y2={scale.getY(Math.max(0, selected.value))}
                stroke={colors.gray.bright}
                strokeOpacity={0.4}
                strokeWidth={1.5}
              />
            )}
            {renderMarks(scale)}
          </Svg>
          <View style={styles.columnLabels}>
            {points.map(({ axisLabel }, index) => (
              <ColumnLabel key={index} text={axisLabel} isSelected={index === selectedIndex} />
            ))}
          </View>
        </PlotTouchArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', lineHeight: LABEL_HEIGHT },
  columnLabels: { flexDirection: 'row' },
  columnLabel: { flex: 1, lineHeight: LABEL_HEIGHT },
});
