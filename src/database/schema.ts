import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  ABSENCE_DAY_BASES,
  AMOUNT_TYPES,
  DAY_STATUSES,
  EXEMPTION_BASES,
  HOLIDAY_PAY_MODES,
  OVERTIME_TYPES,
  SICK_PAY_MODES,
} from '../payroll/types';
import { LIMITS } from '../records/fieldSchemas';
import {
  checkCondition,
  checkDate,
  checkEnum,
  checkItem,
  checkJson,
  checkMonth,
  checkRange,
  checkSalary,
} from './constraints';

const salaryColumns = {
  salaryType: text('salary_type').notNull(),
  monthlyAmount: integer('monthly_amount').notNull(),
};

const itemColumns = {
  kind: text('kind').notNull(),
  category: text('category').notNull(),
  label: text('label'),
  amount: integer('amount').notNull(),
  amountType: text('amount_type').notNull(),
  taxable: integer('taxable', { mode: 'boolean' }).notNull(),
  isDailyRate: integer('is_daily_rate', { mode: 'boolean' }).notNull(),
  hasMealExemption: integer('has_meal_exemption', { mode: 'boolean' }).notNull(),
  dayCount: integer('day_count'),
};

export const profile = sqliteTable(
  'profile',
  {
    id: integer('id').primaryKey(),
    ...salaryColumns,
    employmentStart: text('employment_start').notNull(),
    birthDate: text('birth_date'),
    otMultWeekday: real('ot_mult_weekday').notNull(),
    otMultRest: real('ot_mult_rest').notNull(),
    otMultHoliday: real('ot_mult_holiday').notNull(),
    standardHours: integer('standard_hours').notNull(),
    isRetired: integer('is_retired', { mode: 'boolean' }).notNull(),
    disabilityDegree: integer('disability_degree'),
    pensionRate: real('pension_rate').notNull(),
    holidayPayMode: text('holiday_pay_mode').notNull(),
    sickPayMode: text('sick_pay_mode').notNull(),
    absenceDayBasis: text('absence_day_basis').notNull(),
    netContractBasis: text('net_contract_basis').notNull(),
    exemptionBasis: text('exemption_basis').notNull(),
    weeklyRestDay: integer('weekly_rest_day').notNull(),
    weeklyWorkDayCount: integer('weekly_work_day_count').notNull(),
    carriedOverLeaveDayCount: integer('carried_over_leave_day_count').notNull(),
    createdAt: text('created_at').notNull(),
  },
  () => [
    checkCondition('profile_single_row', 'id = 1'),
    ...checkSalary('profile'),
    checkDate('profile', 'employment_start'),
    checkDate('profile', 'birth_date'),
    checkRange('profile', 'ot_mult_weekday', LIMITS.multiplier),
    checkRange('profile', 'ot_mult_rest', LIMITS.multiplier),
    checkRange('profile', 'ot_mult_holiday', LIMITS.multiplier),
    checkRange('profile', 'standard_hours', LIMITS.standardHours),
    checkRange('profile', 'disability_degree', { min: 1, max: 3 }),
    checkRange('profile', 'pension_rate', LIMITS.rate),
    checkEnum('profile', 'holiday_pay_mode', HOLIDAY_PAY_MODES),
    checkEnum('profile', 'sick_pay_mode', SICK_PAY_MODES),
    checkEnum('profile', 'absence_day_basis', ABSENCE_DAY_BASES),
    checkEnum('profile', 'net_contract_basis', AMOUNT_TYPES),
    checkEnum('profile', 'exemption_basis', EXEMPTION_BASES),
    checkRange('profile', 'weekly_rest_day', { min: 0, max: 6 }),
    checkRange('profile', 'weekly_work_day_count', { min: 5, max: 6 }),
    checkRange('profile', 'carried_over_leave_day_count', LIMITS.leaveDayCount),
  ],
);

export const salaryChanges = sqliteTable(
  'salary_changes',
  { effectiveMonth: text('effective_month').primaryKey(), ...salaryColumns },
  () => [checkMonth('salary_changes', 'effective_month'), ...checkSalary('salary_changes')],
);

export const openingTaxBases = sqliteTable(
  'opening_tax_bases',
  { month: text('month').primaryKey(), amount: integer('amount').notNull() },
  () => [checkMonth('opening_tax_bases', 'month'), checkRange('opening_tax_bases', 'amount', LIMITS.amount)],
);

export const days = sqliteTable(
  'days',
  {
    date: text('date').primaryKey(),
    status: text('status').notNull(),
    otHours: real('ot_hours').notNull(),
    otType: text('ot_type'),
    note: text('note'),
  },
  () => [
    checkDate('days', 'date'),
    checkEnum('days', 'status', DAY_STATUSES),
    checkRange('days', 'ot_hours', LIMITS.hours),
    checkEnum('days', 'ot_type', OVERTIME_TYPES),
    checkCondition(
      'days_overtime',
      "(ot_hours = 0) = (ot_type is null) and (status = 'worked' or ot_hours = 0)",
    ),
  ],
);

export const items = sqliteTable(
  'items',
  { id: integer('id').primaryKey(), month: text('month').notNull(), ...itemColumns },
  () => [checkMonth('items', 'month'), ...checkItem('items')],
);

export const recurringItems = sqliteTable(
  'recurring_items',
  {
    id: integer('id').primaryKey(),
    startMonth: text('start_month').notNull(),
    endMonth: text('end_month'),
    ...itemColumns,
  },
  () => [
    checkMonth('recurring_items', 'start_month'),
    checkMonth('recurring_items', 'end_month'),
    checkCondition('recurring_items_month_order', 'start_month <= end_month'),
    ...checkItem('recurring_items'),
  ],
);

export const recurringItemOverrides = sqliteTable(
  'recurring_item_overrides',
  {
    recurringItemId: integer('recurring_item_id')
      .notNull()
      .references(() => recurringItems.id),
    month: text('month').notNull(),
    isSkipped: integer('is_skipped', { mode: 'boolean' }).notNull(),
    ...itemColumns,
  },
  (table) => [
    primaryKey({ columns: [table.recurringItemId, table.month] }),
    checkMonth('recurring_item_overrides', 'month'),
    ...checkItem('recurring_item_overrides'),
  ],
);

export const closedMonths = sqliteTable(
  'closed_months',
  {
    month: text('month').primaryKey(),
    closedAt: text('closed_at').notNull(),
    input: text('input', { mode: 'json' }).notNull(),
    opening: text('opening', { mode: 'json' }).notNull(),
    result: text('result', { mode: 'json' }).notNull(),
  },
  () => [
    checkMonth('closed_months', 'month'),
    ...['input', 'opening', 'result'].map((column) => checkJson('closed_months', column)),
  ],
);

export const payslipComparisons = sqliteTable(
  'payslip_comparisons',
  {
    id: integer('id').primaryKey(),
    month: text('month').notNull(),
    source: text('source').notNull(),
    lines: text('lines', { mode: 'json' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  () => [
    checkMonth('payslip_comparisons', 'month'),
    checkEnum('payslip_comparisons', 'source', ['photo', 'pdf', 'manual']),
    checkJson('payslip_comparisons', 'lines'),
  ],
);

export const labelMappings = sqliteTable('label_mappings', {
  normalizedLabel: text('normalized_label').primaryKey(),
  lineKey: text('line_key').notNull(),
});
