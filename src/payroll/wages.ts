import {
  type AssessmentContext,
  createWageEarnings,
  PAYROLL_MONTH_DAY_COUNT,
  prorateSgkCeiling,
} from './assessment';
import { solveGrossIncrease, solveGrossWages } from './grossUp';
import { type Kurus, multiplyDivide, sumBy, toHundredths } from './money';
import { MULTIPLIER_KEYS } from './profile';
import type { DayCounts, HolidayShift, MonthInput, OvertimeType, WageLines, WorkplaceRules } from './types';

export const DAILY_WORK_HOURS = 7.5;

/** Hours and multipliers are both scaled by 100. */
const HOURS_TIMES_MULTIPLIER_SCALE = 10_000;

export const OVERTIME_LINE_KEYS = {
  weekday: 'overtimeWeekday',
  rest: 'overtimeRest',
  holiday: 'overtimeHoliday',
} as const satisfies Record<OvertimeType, keyof WageLines>;

export function getOvertimeTotal(lines: WageLines): Kurus {
  return lines.overtimeWeekday + lines.overtimeRest + lines.overtimeHoliday;
}

/** Returns `hours × salary ÷ standardHours × multiplier`, without rounding the hourly rate. */
function calculateHourlyPay(salary: Kurus, standardHours: number, hours: number, multiplier: number): Kurus {
  const scaledHours = toHundredths(hours) * toHundredths(multiplier);
  return multiplyDivide(salary, scaledHours, standardHours * HOURS_TIMES_MULTIPLIER_SCALE);
}

/** Returns the daily wages earned by `shifts`, in steps of 0.5, and the hours beyond a normal day. */
export function summarizeHolidayShifts(shifts: HolidayShift[]): { dayCount: number; excessHours: number } {
  const getDayFraction = (shift: HolidayShift): number => (shift.isHalfDay ? 0.5 : 1);
  const getExcessHundredths = (shift: HolidayShift): number =>
    Math.max(0, toHundredths(shift.hours - DAILY_WORK_HOURS * getDayFraction(shift)));
  return { dayCount: sumBy(shifts, getDayFraction), excessHours: sumBy(shifts, getExcessHundredths) / 100 };
}

/** Returns a daily wage per holiday worked, plus excess hours at the weekday multiplier. Law 4857, Art. 47. */
function calculateHolidayDailyWages(salary: Kurus, rules: WorkplaceRules, shifts: HolidayShift[]): Kurus {
  const { dayCount, excessHours } = summarizeHolidayShifts(shifts);
  // Both terms share one denominator, so that the line is rounded once.
  const hourDenominator = rules.standardHours * HOURS_TIMES_MULTIPLIER_SCALE;
  const dayTerm = dayCount * hourDenominator;
  const hourTerm = toHundredths(excessHours) * toHundredths(rules.otMultWeekday) * PAYROLL_MONTH_DAY_COUNT;
  return multiplyDivide(salary, dayTerm + hourTerm, hourDenominator * PAYROLL_MONTH_DAY_COUNT);
}

export function calculateOvertimePay(
  salary: Kurus,
  { rules, attendance }: MonthInput,
  type: OvertimeType,
): Kurus {
  if (type === 'holiday' && rules.holidayPayMode === 'dailyWage') {
    return calculateHolidayDailyWages(salary, rules, attendance.holidayShifts);
  }
  return calculateHourlyPay(
    salary,
    rules.standardHours,
    attendance.overtimeHours[type],
    rules[MULTIPLIER_KEYS[type]],
  );
}

export function calculateDailyPay(salary: Kurus, dayCount: number): Kurus {
  return multiplyDivide(salary, dayCount, PAYROLL_MONTH_DAY_COUNT);
}

function calculateLinesOnSalary(salary: Kurus, input: MonthInput, dayCounts: DayCounts): WageLines {
  return {
    grossSalary: salary,
    basePay: calculateDailyPay(salary, dayCounts.employedDayCount),
    absenceCut: calculateDailyPay(salary, dayCounts.employedDayCount - dayCounts.paidDayCount),
    overtimeWeekday: calculateOvertimePay(salary, input, 'weekday'),
    overtimeRest: calculateOvertimePay(salary, input, 'rest'),
    overtimeHoliday: calculateOvertimePay(salary, input, 'holiday'),
  };
}

function grossUpLines(
  netLines: WageLines,
  dayCounts: DayCounts,
  fullMonthContext: AssessmentContext,
): WageLines {
  const { employedDayCount, sgkDayCount } = dayCounts;
  const context = prorateSgkCeiling(fullMonthContext, sgkDayCount);
  const grossSalary = solveGrossWages(fullMonthContext, netLines.grossSalary);
  const basePay =
    employedDayCount === PAYROLL_MONTH_DAY_COUNT
      ? grossSalary
      : solveGrossWages(prorateSgkCeiling(fullMonthContext, employedDayCount), netLines.basePay);
  const absenceCut =
    netLines.absenceCut === 0
      ? 0
      : basePay - solveGrossWages(context, netLines.basePay - netLines.absenceCut);

  const lines = { ...netLines, grossSalary, basePay, absenceCut };
  let wages = basePay - absenceCut;
  for (const key of Object.values(OVERTIME_LINE_KEYS)) {
    lines[key] = solveGrossIncrease(context, createWageEarnings(wages), 'wages', netLines[key]);
    wages += lines[key];
  }
  return lines;
}

/** True when absence and overtime are calculated on the net salary and then grossed up. */
export function usesNetBasis({ salary, rules }: MonthInput): boolean {
  return salary.salaryType === 'net' && rules.netContractBasis === 'net';
}

export function calculateWageLines(
  input: MonthInput,
  dayCounts: DayCounts,
  fullMonthContext: AssessmentContext,
): WageLines {
  const { salaryType, monthlyAmount } = input.salary;
  if (usesNetBasis(input)) {
    return grossUpLines(calculateLinesOnSalary(monthlyAmount, input, dayCounts), dayCounts, fullMonthContext);
  }
  const grossSalary = salaryType === 'net' ? solveGrossWages(fullMonthContext, monthlyAmount) : monthlyAmount;
  return calculateLinesOnSalary(grossSalary, input, dayCounts);
}
