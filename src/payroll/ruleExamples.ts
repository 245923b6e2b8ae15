import { countWorkedDays } from './attendance';
import { countDaysInMonth, createDateKey, createMonthKey, getYear, type MonthKey, shiftMonth } from './dates';
import { Ledger } from './ledger';
import type { Kurus } from './money';
import {
  calculateAttendanceEffect,
  calculateOvertimeEffect,
  calculateSampleMonth,
  deriveLedger,
} from './sampleMonth';
import type { MonthCalculation, MonthResult, Profile } from './types';

/** The situations that the examples calculate. The texts that describe them name the same figures. */
const SHIFT_HOURS = 7.5;
const OVERTIME_HOURS = 10;
const SICK_REPORT = { sickDayCount: 3, extendedSickDayCount: 1 };
const MID_YEAR_HIRE_MONTH_NUMBER = 7;

/** A ledger with the rule under comparison applied, and its sample month. */
export interface ExampleContext {
  ledger: Ledger;
  sample: MonthCalculation;
}

/** Returns undefined in a year without tables. */
export function createExampleContext(
  baseLedger: Ledger,
  month: MonthKey,
  rule: Partial<Profile>,
): ExampleContext | undefined {
  const ledger = deriveLedger(baseLedger, rule);
  const sample = calculateSampleMonth(ledger, month);
  return sample && { ledger, sample };
}

/** Calculates `month` for a worker with the sample's salary and rules, `profileFields`, and no records. */
function calculateVariant(
  { ledger, sample }: ExampleContext,
  month: MonthKey,
  profileFields: Partial<Profile>,
): MonthCalculation {
  const records = {
    ...ledger.records,
    profile: { ...ledger.records.profile, ...sample.input.salary, ...profileFields },
    salaryChanges: [],
    openingTaxBases: [],
    days: [],
    items: [],
    recurringItems: [],
    closedMonths: [],
  };
  // `month` is in the sample's year, which has tables.
  return calculateSampleMonth(new Ledger(records, ledger.tables), month)!;
}

export function calculateShiftGain({ sample }: ExampleContext, type: 'rest' | 'holiday'): Kurus {
  return calculateOvertimeEffect(sample, type, SHIFT_HOURS).net;
}

export function calculateSickReportEffect({ sample }: ExampleContext): Kurus {
  return calculateAttendanceEffect(sample, SICK_REPORT).net;
}

/** The two day bases differ only in a month that does not have 30 days. */
export function calculateLongMonthAbsenceEffect({ ledger, sample }: ExampleContext): Kurus {
  const { month } = sample.input;
  // A shorter month is always followed by a 31-day month of the same year.
  const longMonth = countDaysInMonth(month) === 31 ? month : shiftMonth(month, 1);
  return calculateAttendanceEffect(calculateSampleMonth(ledger, longMonth)!, { missingDayCount: 1 }).net;
}

/** A gross salary is replaced by the net salary that it yields, since the rule applies only to a net one. */
export function calculateNetContractGain(context: ExampleContext): Kurus {
  const { input, result } = context.sample;
  const netSalary = { salaryType: 'net', monthlyAmount: result.netBeforeOtherDeductions } as const;
  const sample =
    input.salary.salaryType === 'net' ? context.sample : calculateVariant(context, input.month, netSalary);
  return calculateOvertimeEffect(sample, 'weekday', OVERTIME_HOURS).net;
}

/** The two exemption bases differ only late in the year of hire. */
export function calculateDecemberAfterMidYearHire(context: ExampleContext): MonthResult {
  const year = getYear(context.sample.input.month);
  const employmentStart = createDateKey(createMonthKey(year, MID_YEAR_HIRE_MONTH_NUMBER), 1);
  return calculateVariant(context, createMonthKey(year, 12), { employmentStart }).result;
}

/** Returns the month's scheduled work days, and meal pay for them at the daily tax-exempt limit. */
export function calculateMealPayExample({ ledger, sample }: ExampleContext): {
  dayCount: number;
  dailyRate: Kurus;
  amount: Kurus;
} {
  const dayCount = countWorkedDays(ledger.records.profile, ledger.tables, sample.input.month, []);
  const dailyRate = sample.input.statutory.dailyMealTaxExemption;
  return { dayCount, dailyRate, amount: dayCount * dailyRate };
}
