import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { MonthSummary } from '../../payroll/yearSummary';
import { useTheme } from '../../theme/theme';
import { MONTH_STATE_APPEARANCES } from './monthStateAppearance';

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
  const color = colors[MONTH_STATE_APPEARANCES[state].hue].bright;
  return (
    <>
      <Rect {...frame} rx={radius} fill={colors.card} />
      <Rect
        {...frame}
        rx={radius}
        fill={color}
        fillOpacity={{ closed: 1, open: 0.5, estimated: 0.14 }[state]}
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={state === 'estimated' ? '3 2.5' : undefined}
      />
    </>
  );
}
