import { common } from './common';
import { dayEntry, month } from './month';
import { payroll } from './payroll';

export const tr = {
  common,
  dayEntry,
  month,
  payroll,
};
