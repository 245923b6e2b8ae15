import { memo, type ReactNode } from 'react';
import { type NumberProp, Rect } from 'react-native-svg';

import type { MonthSummary } from '../../payroll/yearSummary';
import { MONTH_STATE_APPEARANCES } from '../../theme/payrollAppearance';
import { useTheme } from '../../theme/theme';

const MAX_RADIUS = 4;

const { closed, open } = MONTH_STATE_APPEARANCES;

const BAR_STYLES = {
  closed: { hue: closed.hue, fillOpacity: 1 },
  open: { hue: open.hue, fillOpacity: 0.5 },
  estimated: { hue: closed.hue, fillOpacity: 0.14, strokeDasharray: '3 2.5' },
};

interface BarProps {
  /** Undefined for a month without a result. */
  state: MonthSummary['state'] | undefined;
  x: NumberProp;
  y: number;
  width: NumberProp;
  height: number;
}

/** States differ in outline as well as colour: closed is solid, open is lighter, and estimated is dashed. */
export const Bar = memo(function Bar({ state, ...frame }: BarProps): ReactNode {
  const { colors } = useTheme();
  const radius = Math.min(MAX_RADIUS, frame.height / 3);
  if (state === undefined) {
    return <Rect {...frame} rx={radius} fill={colors.gray.tint} />;
  }
  const { hue, ...paint } = BAR_STYLES[state];
  const color = colors[hue].bright;
  return <Rect {...frame} {...paint} rx={radius} fill={color} stroke={color} strokeWidth={1.5} />;
});
