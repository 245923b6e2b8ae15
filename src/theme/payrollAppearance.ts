import type { IconName } from '../components/Icon';
import type { CalculatedMonth } from '../payroll/ledger';
import type { DayStatus, ItemCategory } from '../payroll/types';
import type { Hue } from './tokens';

export interface Appearance {
  icon: IconName;
  hue: Hue;
}

export const OVERTIME_APPEARANCE: Appearance = { icon: 'time', hue: 'orange' };

export const DAY_STATUS_APPEARANCES: Record<DayStatus, Appearance> = {
  worked: { icon: 'briefcase', hue: 'blue' },
  leave: { icon: 'sunny', hue: 'green' },
  sick: { icon: 'medkit', hue: 'teal' },
  missing: { icon: 'close-circle', hue: 'red' },
};

export const MONTH_STATE_APPEARANCES: Record<CalculatedMonth['state'] | 'future', Appearance> = {
  closed: { icon: 'lock-closed', hue: 'blue' },
  open: { icon: 'lock-open-outline', hue: 'indigo' },
  estimated: { icon: 'ellipse-outline', hue: 'gray' },
  future: { icon: 'time', hue: 'gray' },
};

export const CATEGORY_ICONS: Record<ItemCategory, IconName> = {
  meal: 'restaurant',
  transport: 'bus',
  premium: 'trophy',
  bonus: 'gift',
  advance: 'cash',
  garnishment: 'document-text',
  pension: 'umbrella',
  unionDues: 'people',
  other: 'pricetag',
};
