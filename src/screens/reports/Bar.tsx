import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { MonthSummary } from '../../payroll/yearSummary';
import { useTheme } from '../../theme/theme';

const BAR_STYLES = {
  closed: { hue: 'blue', fillOpacity: 1, strokeDasharray: undefined },
  open: { hue: 'indigo', fillOpacity: 0.5, strokeDasharray: undefined },
  estimated: { hue: 'blue', fillOpacity: 0.14, strokeDasharray: '3 2.5' },
} as const;

interface BarProps {
  /** Undefined for a month without a result. */
  state: MonthSummary['state'] | undefined;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** States differ in outline as well as colour: closed is solid, open is lighter, and estimated is dashed. */
export function Bar({ state, ...frame }: BarProps): ReactNode {
  const { colors } = useTheme();
  const radius = Math.min(frame.width / 3.5, frame.height / 2);
  if (state === undefined) {
    return <Rect {...frame} rx={radius} fill={colors.gray.tint} />;
  }
  const { hue, ...paint } = BAR_STYLES[state];
  const color = colors[hue].bright;
  return (
    <>
      <Rect {...frame} rx={radius} fill={colors.card} />
      <Rect {...frame} rx={radius} fill={color} {...paint} stroke={color} strokeWidth={1.5} />
    </>
  );
}
