import type { ReactNode } from 'react';

import { useTranslator } from '../hooks/useTranslator';
import { Badge } from './Badge';

const APPEARANCES = {
  open: { icon: 'lock-open', hue: 'blue', labelKey: 'payroll.monthStates.open' },
  closed: { icon: 'lock-closed', hue: 'green', labelKey: 'payroll.monthStates.closed' },
  future: { icon: 'time', hue: 'blue', labelKey: 'month.future' },
} as const;

interface MonthStateBadgeProps {
  isClosed: boolean;
  isFuture: boolean;
  /** Replaces the state's hue, for use on a `HeroCard`. */
  color?: 'onPrimary';
}

export function MonthStateBadge({ isClosed, isFuture, color }: MonthStateBadgeProps): ReactNode {
  const { t } = useTranslator();
  const unclosedState = isFuture ? 'future' : 'open';
  const { icon, hue, labelKey } = APPEARANCES[isClosed ? 'closed' : unclosedState];
  return <Badge icon={icon} color={color ?? hue} label={t(labelKey)} />;
}
