import { countWorkedDays, summarizeAttendance } from './attendance';
import { calculateMonth } from './calculateMonth';
import { type DateKey, getMonthKey, getMonthNumber, type MonthKey, shiftMonth } from './dates';
import { expandItem, isBonusCategory, listItemOccurrences } from './items';
import { memoizeByObject } from './memoize';
import type { Kurus } from './money';
import { getSalary, getWorkplaceRules } from './profile';
import { findStatutoryFigures, type TaxTables } from './taxTables';
import type {
  Attendance,
  DayEntry,
  ExpandedItem,
  MonthCalculation,
  MonthInput,
  MonthOpening,
  PayrollRecords,
  SgkCarryOver,
} from './types';

const NO_CARRY_OVER: SgkCarryOver = { older: 0, newer: 0 };

/** `open` has day entries or one-off items; `estimated` has none, and counts at salary and recurring items. */
export interface CalculatedMonth extends MonthCalculation {
  state: 'closed' | 'open' | 'estimated';
}

export type LedgerMonth = CalculatedMonth | { state: 'beforeEmployment' | 'missingTables' };

export function isCalculated(month: LedgerMonth): month is CalculatedMonth {
  return 'result' in month;
}

/** Days are indexed once per array, since most changes to the records leave the array as it is. */
const indexDaysByMonth = memoizeByObject((days: DayEntry[]) => {
  const daysByMonth = new Map<MonthKey, DayEntry[]>();
  for (const day of days) {
    const month = getMonthKey(day.date);
    const monthDays = daysByMonth.get(month);
    if (monthDays === undefined) {
      daysByMonth.set(month, [day]);
    } else {
      monthDays.push(day);
    }
  }
  return daysByMonth;
});

/** A read-only view of the records as a chain of months. Each month is calculated on first use and cached. */
export class Ledger {
  private readonly monthCache = new Map<MonthKey, LedgerMonth>();
  private readonly daysByMonth: Map<MonthKey, DayEntry[]>;
  readonly hireMonth: MonthKey;

  constructor(
    readonly records: PayrollRecords,
    readonly tables: TaxTables,
  ) {
    this.hireMonth = getMonthKey(records.profile.employmentStart);
    this.daysByMonth = indexDaysByMonth(records.days);
  }

  getMonth(month: MonthKey): LedgerMonth {
    const ledgerMonth = this.monthCache.get(month) ?? this.evaluateMonth(month);
    this.monthCache.set(month, ledgerMonth);
    return ledgerMonth;
  }

  /** Returns the month's calculation, or undefined before the employment start and in a year without tables. */
  findCalculation(month: MonthKey): CalculatedMonth | undefined {
    const ledgerMonth = this.getMonth(month);
    return isCalculated(ledgerMonth) ? ledgerMonth : undefined;
  }

  /** Returns every stored entry of `month`, including those before the employment start. */
  getDays(month: MonthKey): DayEntry[] {
    return this.daysByMonth.get(month) ?? [];
  }

  findDay(date: DateKey): DayEntry | undefined {
    return this.getDays(getMonthKey(date)).find((day) => day.date === date);
  }

  /** Returns the stored attendance of a closed month, and otherwise that of its entries. */
  getAttendance(month: MonthKey): Attendance {
    return this.findCalculation(month)?.input.attendance ?? this.summarizeDays(month);
  }

  /** Returns the stored items of a closed month, and otherwise the current ones. */
  getItems(month: MonthKey): ExpandedItem[] {
    return this.findCalculation(month)?.input.items ?? this.expandItems(month);
  }

  countWorkedDays(month: MonthKey): number {
    return countWorkedDays(this.records.profile, this.tables, month, this.getDays(month));
  }

  /** Returns what `month` inherits from the current state of earlier months, even if `month` is closed. */
  getOpening(month: MonthKey): MonthOpening {
    return { cumulativeBase: this.getCumulativeBaseStart(month), sgkCarryOver: this.getSgkCarryOver(month) };
  }

  /** Returns the input that the current records give `month`, or undefined in a year without tables. */
  createInput(month: MonthKey): MonthInput | undefined {
    const { profile } = this.records;
    const statutory = findStatutoryFigures(this.tables, month);
    return (
      statutory && {
        month,
        employmentStart: profile.employmentStart,
        salary: getSalary(this.records, month),
        rules: getWorkplaceRules(profile),
        statutory,
        attendance: this.summarizeDays(month),
        items: this.expandItems(month),
      }
    );
  }

  private evaluateMonth(month: MonthKey): LedgerMonth {
    const { closedMonths, items } = this.records;
    const closedMonth = closedMonths.find((candidate) => candidate.month === month);
    if (closedMonth !== undefined) {
      return {
        state: 'closed',
        input: closedMonth.input,
        opening: closedMonth.opening,
        result: closedMonth.result,
      };
    }
    if (month < this.hireMonth) {
      return { state: 'beforeEmployment' };
    }
    const input = this.createInput(month);
    if (input === undefined) {
      return { state: 'missingTables' };
    }
    const opening = this.getOpening(month);
    const hasEntries = this.daysByMonth.has(month) || items.some((item) => item.month === month);
    return {
      state: hasEntries ? 'open' : 'estimated',
      input,
      opening,
      result: calculateMonth(input, opening),
    };
  }

  private summarizeDays(month: MonthKey): Attendance {
    const listEmployedDays = (dayMonth: MonthKey): DayEntry[] =>
      this.getDays(dayMonth).filter((day) => day.date >= this.records.profile.employmentStart);
    return summarizeAttendance(listEmployedDays(month), listEmployedDays(shiftMonth(month, -1)), this.tables);
  }

  private expandItems(month: MonthKey): ExpandedItem[] {
    return listItemOccurrences(this.records, month)
      .filter((occurrence) => !occurrence.isSkipped)
      .map((occurrence) => expandItem(occurrence, () => this.countWorkedDays(month)));
  }

  /** A closed month before the employment start keeps its result but is not part of the chain. */
  private findPreviousMonth(month: MonthKey): CalculatedMonth | undefined {
    return month > this.hireMonth ? this.findCalculation(shiftMonth(month, -1)) : undefined;
  }

  private getCumulativeBaseStart(month: MonthKey): Kurus {
    const openingTaxBase = this.records.openingTaxBases.find((candidate) => candidate.month === month);
    if (openingTaxBase !== undefined) {
      return openingTaxBase.amount;
    }
    return getMonthNumber(month) === 1 ? 0 : (this.findPreviousMonth(month)?.result.cumulativeBaseEnd ?? 0);
  }

  private getSgkCarryOver(month: MonthKey): SgkCarryOver {
    // Only bonuses of the two preceding months can carry over, so most years need no earlier year.
    const startsWithoutCarryOver =
      getMonthNumber(month) === 1 &&
      !this.mayHaveBonus(shiftMonth(month, -1)) &&
      !this.mayHaveBonus(shiftMonth(month, -2));
    return startsWithoutCarryOver
      ? NO_CARRY_OVER
      : (this.findPreviousMonth(month)?.result.sgkCarryOverEnd ?? NO_CARRY_OVER);
  }

  private mayHaveBonus(month: MonthKey): boolean {
    return (
      this.records.closedMonths.some((closedMonth) => closedMonth.month === month) ||
      listItemOccurrences(this.records, month).some(({ fields }) => isBonusCategory(fields.category))
    );
  }
}
