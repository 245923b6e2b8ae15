import { backup } from './backup';
import { chart } from './chart';
import { common } from './common';
import { exportMessages } from './export';
import { forecast } from './forecast';
import { dateRange, items } from './items';
import { legal } from './legal';
import { dayEntry, month } from './month';
import { monthResult } from './monthResult';
import { onboarding, profile } from './onboarding';
import { payroll } from './payroll';
import { payslip } from './payslip';
import { pro } from './pro';
import { reference } from './reference';
import { reports } from './reports';
import { settings } from './settings';
import { severance } from './severance';
import { workplaceRules } from './workplaceRules';

export const tr = {
  backup,
  chart,
  common,
  dateRange,
  dayEntry,
  export: exportMessages,
  forecast,
  items,
  legal,
  month,
  monthResult,
  onboarding,
  payroll,
  payslip,
  pro,
  profile,
  reference,
  reports,
  settings,
  severance,
  workplaceRules,
};
