import { backup } from './backup';
import { common } from './common';
import { legal } from './legal';
import { dayEntry, month } from './month';
import { payroll } from './payroll';
import { pro } from './pro';

export const tr = {
  backup,
  common,
  dayEntry,
  legal,
  month,
  payroll,
  pro,
};
