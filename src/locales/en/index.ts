import type { tr } from '../tr';
import { common } from './common';
import { legal } from './legal';
import { dayEntry, month } from './month';
import { payroll } from './payroll';
import { pro } from './pro';

export const en: typeof tr = {
  common,
  dayEntry,
  legal,
  month,
  payroll,
  pro,
};
