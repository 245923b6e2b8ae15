import type { DateKey, MonthKey } from './dates';
import type { Kurus } from './money';

export const AMOUNT_TYPES = ['gross', 'net'] as const;
export type AmountType = (typeof AMOUNT_TYPES)[number];

export const DAY_STATUSES = ['worked', 'leave', 'sick', 'missing'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const OVERTIME_TYPES = ['weekday', 'rest', 'holiday'] as const;
export type OvertimeType = (typeof OVERTIME_TYPES)[number];

export const EARNING_CATEGORIES = ['meal', 'transport', 'premium', 'bonus', 'other'] as const;
export const DEDUCTION_CATEGORIES = ['advance', 'garnishment', 'pension', 'unionDues', 'other'] as const;
export type ItemCategory = (typeof EARNING_CATEGORIES)[number] | (typeof DEDUCTION_CATEGORIES)[number];
export const ITEM_KINDS = ['earning', 'deduction'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const HOLIDAY_PAY_MODES = ['multiplier', 'dailyWage'] as const;
export const SICK_PAY_MODES = ['unpaid', 'firstTwoDaysPaid', 'paid'] as const;
export const ABSENCE_DAY_BASES = ['thirtyDay', 'calendar'] as const;
export const EXEMPTION_BASES = ['calendarYear', 'hireMonth'] as const;

export type DisabilityDegree = 1 | 2 | 3;

export interface Salary {
  salaryType: AmountType;
  monthlyAmount: Kurus;
}

/** The settings that a month's calculation reads. docs/payroll-rules.md explains each. */
export interface WorkplaceRules {
  otMultWeekday: number;
  otMultRest: number;
  otMultHoliday: number;
  standardHours: number;
  isRetired: boolean;
  disabilityDegree: DisabilityDegree | null;
  /** A fraction of the SGK base, such as 0.03. */
  pensionRate: number;
  holidayPayMode: (typeof HOLIDAY_PAY_MODES)[number];
  sickPayMode: (typeof SICK_PAY_MODES)[number];
  absenceDayBasis: (typeof ABSENCE_DAY_BASES)[number];
  netContractBasis: AmountType;
  exemptionBasis: (typeof EXEMPTION_BASES)[number];
}

export interface Profile extends Salary, WorkplaceRules {
  employmentStart: DateKey;
  birthDate: DateKey | null;
  /** 0 is Sunday. */
  weeklyRestDay: number;
  /** With 5, the day before `weeklyRestDay` is also off. It affects the days worked, but not leave. */
  weeklyWorkDayCount: 5 | 6;
  carriedOverLeaveDayCount: number;
  /** An ISO 8601 instant. */
  createdAt: string;
}

export interface SalaryChange extends Salary {
  effectiveMonth: MonthKey;
}

/** The cumulative tax base before `month`, taken from a payslip. It replaces the calculated one. */
export interface OpeningTaxBase {
  month: MonthKey;
  amount: Kurus;
}

export interface DayEntry {
  date: DateKey;
  status: DayStatus;
  otHours: number;
  /** Null exactly when `otHours` is 0. */
  otType: OvertimeType | null;
  note: string | null;
}

/** The fields that one-off items, recurring items and their overrides share. */
export interface ItemFields {
  kind: ItemKind;
  category: ItemCategory;
  label: string | null;
  /** The amount for one day when `isDailyRate` is set, otherwise for the month. */
  amount: Kurus;
  amountType: AmountType;
  taxable: boolean;
  isDailyRate: boolean;
  /** Applies the daily meal exemption to meal pay. */
  hasMealExemption: boolean;
  /** The days for the daily rate and the meal exemption. Null follows the calendar. */
  dayCount: number | null;
}

export interface MonthItem extends ItemFields {
  id: number;
  month: MonthKey;
}

export interface RecurringItem extends ItemFields {
  id: number;
  startMonth: MonthKey;
  /** The last month in which the item applies. */
  endMonth: MonthKey | null;
}

/** Replaces the fields of a recurring item in one month, or skips that month. */
export interface RecurringItemOverride extends ItemFields {
  recurringItemId: number;
  month: MonthKey;
  isSkipped: boolean;
}

/** An item as it applies to one month, with its total amount resolved. */
export interface ExpandedItem {
  /** The table that `id` refers to. */
  source: 'oneOff' | 'recurring';
  id: number;
  kind: ItemKind;
  category: ItemCategory;
  label: string | null;
  amount: Kurus;
  amountType: AmountType;
  taxable: boolean;
  mealDayCount: number | null;
}

export interface TaxBracket {
  upTo: Kurus | null;
  ratePercent: number;
}

/** The statutory figures in force on a month's last day. */
export interface StatutoryFigures {
  brackets: TaxBracket[];
  minWageGross: Kurus;
  /** The gross minimum wage of each earlier month of the year, from January. */
  earlierMinWages: Kurus[];
  sgkCeiling: Kurus;
  sgkWorkerRate: number;
  sgkRetiredWorkerRate: number;
  unemploymentRate: number;
  stampRate: number;
  dailyMealTaxExemption: Kurus;
  dailyMealSgkExemption: Kurus;
  disabilityAllowance: Record<DisabilityDegree, Kurus>;
}

export interface HolidayShift {
  hours: number;
  isHalfDay: boolean;
}

/** A month's day entries, summarized without reference to the workplace rules. */
export interface Attendance {
  missingDayCount: number;
  sickDayCount: number;
  /** The sick days whose two preceding dates are sick days too. */
  extendedSickDayCount: number;
  leaveDayCount: number;
  overtimeHours: Record<OvertimeType, number>;
  holidayShifts: HolidayShift[];
}

/** Everything that a month's result depends on, apart from earlier months. */
export interface MonthInput {
  month: MonthKey;
  employmentStart: DateKey;
  salary: Salary;
  rules: WorkplaceRules;
  statutory: StatutoryFigures;
  attendance: Attendance;
  items: ExpandedItem[];
}

/** Premium and bonus pay above the SGK ceiling of the two preceding months. */
export interface SgkCarryOver {
  older: Kurus;
  newer: Kurus;
}

/** What a month inherits from earlier months. */
export interface MonthOpening {
  cumulativeBase: Kurus;
  sgkCarryOver: SgkCarryOver;
}

export interface DayCounts {
  employedDayCount: number;
  paidDayCount: number;
  sgkDayCount: number;
}

export interface WageLines {
  /** The gross monthly salary, entered or solved from the net salary. */
  grossSalary: Kurus;
  basePay: Kurus;
  absenceCut: Kurus;
  overtimeWeekday: Kurus;
  overtimeRest: Kurus;
  overtimeHoliday: Kurus;
}

export interface StatutoryLines {
  grossTotal: Kurus;
  /** The earnings that income tax and stamp duty apply to. */
  taxableEarnings: Kurus;
  sgkBase: Kurus;
  sgkWorker: Kurus;
  unemployment: Kurus;
  /** The part of `sgkWorker` and `unemployment` that reduces the tax base. */
  deductibleContributions: Kurus;
  taxBase: Kurus;
  cumulativeBaseEnd: Kurus;
  taxBeforeExemption: Kurus;
  minWageTaxExemption: Kurus;
  incomeTax: Kurus;
  minWageStampExemption: Kurus;
  stampDuty: Kurus;
  netBeforeOtherDeductions: Kurus;
}

export interface MonthResult extends DayCounts, WageLines, StatutoryLines {
  /** The payslip amount of each of `MonthInput.items`, by index. Earnings promised as net are grossed up. */
  itemAmounts: Kurus[];
  pensionContribution: Kurus;
  otherDeductions: Kurus;
  net: Kurus;
  /** The carry-over that the next month inherits. */
  sgkCarryOverEnd: SgkCarryOver;
}

export interface MonthCalculation {
  input: MonthInput;
  opening: MonthOpening;
  result: MonthResult;
}

export interface ClosedMonth extends MonthCalculation {
  month: MonthKey;
  /** An ISO 8601 instant. */
  closedAt: string;
}

/** The stored records that payroll reads. */
export interface PayrollRecords {
  profile: Profile;
  salaryChanges: SalaryChange[];
  openingTaxBases: OpeningTaxBase[];
  days: DayEntry[];
  items: MonthItem[];
  recurringItems: RecurringItem[];
  recurringItemOverrides: RecurringItemOverride[];
  closedMonths: ClosedMonth[];
}
