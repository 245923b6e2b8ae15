import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';

import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { Kurus } from '../../payroll/money';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text';
import { ChartTooltip } from './ChartTooltip';
import { formatTick } from './formatTick';
import { type ChartScale, createChartScale, createTicks } from './scale';

const PLOT_TOP = 12;
const PLOT_HEIGHT = 116;
const COLUMN_LABEL_TOP = PLOT_TOP + PLOT_HEIGHT + 6;
const LABEL_HEIGHT = 18;
const HEIGHT = COLUMN_LABEL_TOP + LABEL_HEIGHT;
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
}

/** The frame of a chart of amounts: a zero-based axis, and a tooltip that follows a tap or a horizontal drag. */
export function Chart(props: ChartProps): ReactNode {
  const { label, points, extraValues = [], selectedIndex, onSelect, renderMarks } = props;
  const translator = useTranslator();
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);

  const descriptions = points.flatMap(({ label, value }, index) =>
    value === null ? [] : [{ index, label, value: translator.formatMoney(value) }],
  );
  const selected = descriptions.find(({ index }) => index === selectedIndex);
  const ticks = createTicks([...points.map(({ value }) => value ?? 0), ...extraValues]);
  const left = CHARACTER_WIDTH * Math.max(...ticks.map((tick) => formatTick(translator, tick).length)) + 4;
  const area = { left, top: PLOT_TOP, width: width - left, height: PLOT_HEIGHT };
  const scale = createChartScale(area, ticks, points.length);
  const getColumnLeft = (index: number): number => scale.getX(index) - scale.columnWidth / 2;

  function selectColumn({ x }: { x: number }): void {
    const index = scale.getIndex(x);
    if (index !== selectedIndex && points[index]?.value !== null) {
      playHaptic('selection');
      onSelect(index);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(selectColumn),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${descriptions.map((point) => `${point.label}: ${point.value}`).join('; ')}`}
      testID="chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {selected && (
        <ChartTooltip
          label={selected.label}
          value={selected.value}
          position={width > 0 ? scale.getX(selectedIndex) / width : 0}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.plot}>
          {width > 0 && (
            <>
              <Svg width={width} height={HEIGHT} style={styles.svg}>
                {selected && (
                  <Rect
                    x={scale.getX(selectedIndex) - 1}
                    width={2}
                    height={scale.getY(0)}
                    fill={colors.track}
                  />
                )}
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x1={left}
                    x2={width}
                    y1={scale.getY(tick)}
                    y2={scale.getY(tick)}
                    stroke={tick === 0 ? colors.gray.bright : colors.separator}
                    strokeWidth={tick === 0 ? 0.5 : 1}
                  />
                ))}
                {renderMarks(scale)}
              </Svg>
              {ticks.map((tick) => (
                <View key={tick} style={[styles.label, { top: scale.getY(tick) - LABEL_HEIGHT / 2 }]}>
                  <Text {...AXIS_TEXT} weight="regular" color="secondary" isNumeric>
                    {formatTick(translator, tick)}
                  </Text>
                </View>
              ))}
              {points.map(({ axisLabel }, index) => (
                <View
                  key={index}
                  style={[
                    styles.label,
                    { top: COLUMN_LABEL_TOP, left: getColumnLeft(index), width: scale.columnWidth },
                  ]}
                >
                  <Text
                    {...AXIS_TEXT}
                    align="center"
                    weight={index === selectedIndex ? 'bold' : 'regular'}
                    color={index === selectedIndex ? 'default' : 'secondary'}
                  >
                    {axisLabel}
                  </Text>
                </View>
              ))}
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  svg: { position: 'absolute' },
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
});
