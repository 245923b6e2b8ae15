import type { DateKey, MonthKey } from '../../src/payroll/dates';
import { toKurus } from '../../src/payroll/money';
import { PROFILE_DEFAULTS } from '../../src/payroll/profile';
import type {
  DayEntry,
  DayStatus,
  ItemFields,
  MonthItem,
  OvertimeType,
  Profile,
  RecurringItem,
  RecurringItemOverride,
} from '../../src/payroll/types';
import { closeMonth } from '../../src/records/monthChanges';
import { type ChangeContext, EMPTY_RECORDS, type Records } from '../../src/records/records';

/** The item fields of ₺350 for each day worked. */
export const DAILY_MEAL_PAY = {
  category: 'meal',
  amount: toKurus(350),
  isDailyRate: true,
  hasMealExemption: true,
} as const;

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    ...PROFILE_DEFAULTS,
    salaryType: 'gross',
    monthlyAmount: toKurus(67_500),
    employmentStart: '2021-03-01',
    createdAt: '2027-01-01T09:00:00.000Z',
    ...fields,
  };
}

/** Returns records with a profile, which `fields.profile` adjusts, and any of the lists. */
export function createRecords(
  fields: Partial<Omit<Records, 'profile'>> & { profile?: Partial<Profile> } = {},
): Records & { profile: Profile } {
  return { ...EMPTY_RECORDS, ...fields, profile: createProfile(fields.profile) };
}

export function createOvertimeDay(
  date: DateKey,
  otHours: number,
  otType: OvertimeType = 'weekday',
): DayEntry {
  return { date, status: 'worked', otHours, otType, note: null };
}

export function createAbsenceDay(date: DateKey, status: Exclude<DayStatus, 'worked'>): DayEntry {
  return { date, status, otHours: 0, otType: null, note: null };
}

/** Defaults to a taxable gross premium. */
export function createItemFields(fields: Partial<ItemFields> = {}): ItemFields {
  return {
    kind: 'earning',
    category: 'premium',
    label: null,
    amount: toKurus(4_000),
    amountType: 'gross',
    taxable: fields.kind !== 'deduction',
    isDailyRate: false,
    hasMealExemption: false,
    dayCount: null,
    ...fields,
  };
}

export function createItem(id: number, month: MonthKey, fields: Partial<ItemFields> = {}): MonthItem {
  return { id, month, ...createItemFields(fields) };
}

export function createRecurringItem(
  id: number,
  startMonth: MonthKey,
  fields: Partial<RecurringItem> = {},
): RecurringItem {
  return { id, startMonth, endMonth: null, ...createItemFields(fields) };
}

export function createOverride(
  recurringItemId: number,
  month: MonthKey,
  fields: Partial<RecurringItemOverride> = {},
): RecurringItemOverride {
  return { recurringItemId, month, isSkipped: false, ...createItemFields(fields) };
}

export function closeMonths(records: Records, months: MonthKey[], context: ChangeContext): Records {
  return months.reduce((current, month) => closeMonth(month)(current, context), records);
}
