import { PAYROLL_MONTH_DAY_COUNT } from './assessment';
import { sumHours } from './attendance';
import type { MonthKey } from './dates';
import type { Ledger } from './ledger';
import { multiplyDivide, sumBy, toHundredths } from './money';
import type { ExpandedItem, HolidayShift, MonthInput, OvertimeType, WorkplaceRules } from './types';
import { DAILY_WORK_HOURS, summarizeHolidayShifts } from './wages';

const MAX_HISTORY_MONTH_COUNT = 6;

const FULL_HOLIDAY_SHIFT: HolidayShift = { hours: DAILY_WORK_HOURS, isHalfDay: false };

/** The monthly averages of the latest closed months. */
export interface WorkPattern {
  /** The months averaged, in ascending order. Empty when there is no history. */
  months: MonthKey[];
  overtimeHours: Record<OvertimeType, number>;
  /** Every holiday worked in `months`, which prices a holiday hour in the `dailyWage` mode. */
  holidayShifts: HolidayShift[];
  /** One average per category and amount type. */
  extras: ExpandedItem[];
}

function isOneOffTaxableEarning(item: ExpandedItem): boolean {
  return item.source === 'oneOff' && item.kind === 'earning' && item.taxable;
}

/** Items with different keys are taxed or grossed up differently, so they are averaged separately. */
export function getExtraKey({ category, amountType, mealDayCount }: ExpandedItem): string {
  return `${category}-${amountType}-${mealDayCount === null ? 'taxed' : 'exempt'}`;
}

function averageExtras(history: MonthInput[]): ExpandedItem[] {
  const extrasByMonth = history.map((input) => input.items.filter(isOneOffTaxableEarning));
  const extrasByKey = new Map(extrasByMonth.flat().map((item) => [getExtraKey(item), item]));
  return [...extrasByKey].map(([key, extra]) => {
    const itemsByMonth = extrasByMonth.map((items) => items.filter((item) => getExtraKey(item) === key));
    const totalAmount = sumBy(itemsByMonth.flat(), (item) => item.amount);
    const totalMealDayCount = sumBy(itemsByMonth, (items) =>
      Math.max(0, ...items.map((item) => item.mealDayCount ?? 0)),
    );
    return {
      ...extra,
      label: null,
      amount: multiplyDivide(totalAmount, 1, history.length),
      mealDayCount: extra.mealDayCount === null ? null : Math.round(totalMealDayCount / history.length),
    };
  });
}

/** Closed months before the employment start belong to another job and are left out. */
export function getWorkPattern({ records, hireMonth }: Ledger): WorkPattern {
  const history = records.closedMonths
    .filter(({ month }) => month >= hireMonth)
    .sort((first, second) => (first.month < second.month ? -1 : 1))
    .slice(-MAX_HISTORY_MONTH_COUNT)
    .map(({ input }) => input);
  const averageHours = (type: OvertimeType): number => {
    const totalHours = sumHours(history.map((input) => input.attendance.overtimeHours[type]));
    return multiplyDivide(toHundredths(totalHours), 1, Math.max(1, history.length)) / 100;
  };
  return {
    months: history.map((input) => input.month),
    overtimeHours: {
      weekday: averageHours('weekday'),
      rest: averageHours('rest'),
      holiday: averageHours('holiday'),
    },
    holidayShifts: history.flatMap((input) => input.attendance.holidayShifts),
    extras: averageExtras(history),
  };
}

/** Returns the hours at the plain hourly rate that pay as much as `shifts` do in the `dailyWage` mode. */
function convertShiftsToPaidHours(shifts: HolidayShift[], rules: WorkplaceRules): number {
  const { dayCount, excessHours } = summarizeHolidayShifts(shifts);
  return (dayCount * rules.standardHours) / PAYROLL_MONTH_DAY_COUNT + excessHours * rules.otMultWeekday;
}

/**
 * An average is a fraction of a holiday, which `holidayShifts` cannot hold. So in the `dailyWage` mode the average
 * hours are priced like the past shifts, and passed on as hours at a multiplier of 1.
 */
function applyOvertime(input: MonthInput, pattern: WorkPattern): MonthInput {
  const { attendance, rules } = input;
  const getHours = (type: OvertimeType): number =>
    Math.max(attendance.overtimeHours[type], pattern.overtimeHours[type]);
  const replaceHours = (holiday: number): MonthInput['attendance'] => ({
    ...attendance,
    overtimeHours: { weekday: getHours('weekday'), rest: getHours('rest'), holiday },
  });
  if (rules.holidayPayMode === 'multiplier') {
    return { ...input, attendance: replaceHours(getHours('holiday')) };
  }
  const shifts = pattern.holidayShifts.length > 0 ? pattern.holidayShifts : [FULL_HOLIDAY_SHIFT];
  const paidHours =
    (pattern.overtimeHours.holiday * convertShiftsToPaidHours(shifts, rules)) /
    sumBy(shifts, (shift) => shift.hours);
  if (paidHours <= convertShiftsToPaidHours(attendance.holidayShifts, rules)) {
    return { ...input, attendance: replaceHours(attendance.overtimeHours.holiday) };
  }
  return {
    ...input,
    rules: { ...rules, holidayPayMode: 'multiplier', otMultHoliday: 1 },
    attendance: replaceHours(paidHours),
  };
}

/**
 * Adds the averages to what is already logged in the month, without counting anything twice: overtime of each type
 * is at least its average, and a logged one-off earning replaces the average of its category.
 */
export function applyWorkPattern(input: MonthInput, pattern: WorkPattern): MonthInput {
  const loggedCategories = input.items.filter(isOneOffTaxableEarning).map((item) => item.category);
  const extras = pattern.extras.filter((extra) => !loggedCategories.includes(extra.category));
  return { ...applyOvertime(input, pattern), items: [...input.items, ...extras] };
}
