import { getTotalOvertimeHours, sumHours } from './attendance';
import { type DateKey, getDateInYear, getMonthKey, getYear, listMonthsInYear, type MonthKey } from './dates';
import { sumItemAmounts } from './items';
import type { CalculatedMonth, Ledger } from './ledger';
import { type Kurus, sumBy } from './money';
import { ANNUAL_OVERTIME_LIMIT_HOURS, sumOvertimeHoursToDate } from './notices';
import { getOvertimeTotal } from './wages';

/** The figures that can be added across months. */
export interface PayTotals {
  basePay: Kurus;
  absenceCut: Kurus;
  overtimePay: Kurus;
  extras: Kurus;
  grossTotal: Kurus;
  sgkWorker: Kurus;
  unemployment: Kurus;
  incomeTax: Kurus;
  stampDuty: Kurus;
  otherDeductions: Kurus;
  /** Statutory and other deductions together. */
  deductions: Kurus;
  net: Kurus;
  overtimeHours: number;
  leaveDayCount: number;
  sickDayCount: number;
  missingDayCount: number;
}

export interface MonthSummary {
  month: MonthKey;
  state: CalculatedMonth['state'];
  totals: PayTotals;
}

export type EmptyYearReason = 'future' | 'beforeEmployment' | 'missingTables';

export interface YearSummary {
  year: number;
  /** The months up to the current one that have a result, in chronological order. */
  months: MonthSummary[];
  totals: PayTotals;
  /** Why the year has no results other than closed months. */
  emptyReason: EmptyYearReason | null;
}

export interface OvertimeUsage {
  hours: number;
  /** Negative above the annual limit. */
  remainingHours: number;
  /** `hours` as a fraction of the annual limit. */
  progress: number;
}

export function sumPayTotals(calculations: CalculatedMonth[]): PayTotals {
  const sumMonths = (getValue: (calculation: CalculatedMonth) => number): number =>
    sumBy(calculations, getValue);
  return {
    basePay: sumMonths(({ result }) => result.basePay),
    absenceCut: sumMonths(({ result }) => result.absenceCut),
    overtimePay: sumMonths(({ result }) => getOvertimeTotal(result)),
    extras: sumMonths(({ input, result }) =>
      sumItemAmounts(input.items, result.itemAmounts, (item) => item.kind === 'earning'),
    ),
    grossTotal: sumMonths(({ result }) => result.grossTotal),
    sgkWorker: sumMonths(({ result }) => result.sgkWorker),
    unemployment: sumMonths(({ result }) => result.unemployment),
    incomeTax: sumMonths(({ result }) => result.incomeTax),
    stampDuty: sumMonths(({ result }) => result.stampDuty),
    otherDeductions: sumMonths(({ result }) => result.otherDeductions),
    deductions: sumMonths(({ result }) => result.grossTotal - result.net),
    net: sumMonths(({ result }) => result.net),
    overtimeHours: sumHours(calculations.map(({ input }) => getTotalOvertimeHours(input.attendance))),
    leaveDayCount: sumMonths(({ input }) => input.attendance.leaveDayCount),
    sickDayCount: sumMonths(({ input }) => input.attendance.sickDayCount),
    missingDayCount: sumMonths(({ input }) => input.attendance.missingDayCount),
  };
}

function findEmptyReason(ledger: Ledger, year: number, startedMonths: MonthKey[]): EmptyYearReason | null {
  const lastMonth = startedMonths[startedMonths.length - 1];
  if (lastMonth === undefined) {
    return 'future';
  }
  if (lastMonth < ledger.hireMonth) {
    return 'beforeEmployment';
  }
  return ledger.tables[year] === undefined ? 'missingTables' : null;
}

export function summarizeYear(ledger: Ledger, year: number, today: DateKey): YearSummary {
  const startedMonths = listMonthsInYear(year).filter((month) => month <= getMonthKey(today));
  const calculations = startedMonths.flatMap((month) => ledger.findCalculation(month) ?? []);
  return {
    year,
    months: calculations.map((calculation) => ({
      month: calculation.input.month,
      state: calculation.state,
      totals: sumPayTotals([calculation]),
    })),
    totals: sumPayTotals(calculations),
    emptyReason: findEmptyReason(ledger, year, startedMonths),
  };
}

/** Counts the overtime up to the current month. It needs no tax tables. */
export function getOvertimeUsage(ledger: Ledger, year: number, today: DateKey): OvertimeUsage {
  const hours =
    year > getYear(today) ? 0 : sumOvertimeHoursToDate(ledger, getMonthKey(getDateInYear(year, today)));
  return {
    hours,
    remainingHours: sumHours([ANNUAL_OVERTIME_LIMIT_HOURS, -hours]),
    progress: hours / ANNUAL_OVERTIME_LIMIT_HOURS,
  };
}
