import type { ReactNode } from 'react';

import { useTranslator } from '../hooks/useTranslator';
import { MONTH_STATE_APPEARANCES } from '../theme/payrollAppearance';
import { Badge } from './Badge';

interface MonthStateBadgeProps {
  isClosed: boolean;
  isFuture: boolean;
  /** Replaces the state's hue, for use on a `HeroCard`. */
  color?: 'onPrimary';
}

export function MonthStateBadge({ isClosed, isFuture, color }: MonthStateBadgeProps): ReactNode {
  const { t } = useTranslator();
  const unclosedState = isFuture ? 'future' : 'open';
  const state = isClosed ? 'closed' : unclosedState;
  const { icon, hue } = MONTH_STATE_APPEARANCES[state];
  const label = t(state === 'future' ? 'month.future' : `payroll.monthStates.${state}`);
  return <Badge icon={icon} color={color ?? hue} label={label} />;
}
