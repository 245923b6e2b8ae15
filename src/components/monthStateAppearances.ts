import type { CalculatedMonth } from '../payroll/ledger';
import type { Appearance } from '../theme/payrollAppearance';

export const MONTH_STATE_APPEARANCES: Record<CalculatedMonth['state'] | 'future', Appearance> = {
  closed: { icon: 'lock-closed', hue: 'blue' },
  open: { icon: 'lock-open-outline', hue: 'indigo' },
  estimated: { icon: 'ellipse-outline', hue: 'gray' },
  future: { icon: 'time', hue: 'gray' },
};
