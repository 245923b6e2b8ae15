import type { MonthSummary } from '../../payroll/yearSummary';
import type { Appearance } from '../../theme/payrollAppearance';

export const MONTH_STATES = ['closed', 'open', 'estimated'] as const;

export const MONTH_STATE_APPEARANCES: Record<MonthSummary['state'], Appearance> = {
  closed: { icon: 'lock-closed', hue: 'blue' },
  open: { icon: 'lock-open-outline', hue: 'indigo' },
  estimated: { icon: 'ellipse-outline', hue: 'gray' },
};
