import type { tr } from '../tr';
import { common } from './common';
import { dayEntry, month } from './month';
import { payroll } from './payroll';

export const en: typeof tr = {
  common,
  dayEntry,
  month,
  payroll,
};
