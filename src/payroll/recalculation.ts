import { calculateMonth } from './calculateMonth';
import type { MonthKey } from './dates';
import { Ledger } from './ledger';
import type { TaxTables } from './taxTables';
import type { ClosedMonth, MonthOpening, PayrollRecords } from './types';

export interface Recalculation {
  closedMonths: ClosedMonth[];
  /** The months whose opening changed, in ascending order. */
  recalculatedMonths: MonthKey[];
}

function isSameOpening(first: MonthOpening, second: MonthOpening): boolean {
  return (
    first.cumulativeBase === second.cumulativeBase &&
    first.sgkCarryOver.older === second.sgkCarryOver.older &&
    first.sgkCarryOver.newer === second.sgkCarryOver.newer
  );
}

/** Recalculates, from its stored input, each closed month whose opening no longer follows from earlier months. */
export function recalculateClosedMonths(records: PayrollRecords, tables: TaxTables): Recalculation {
  const closedMonths = [...records.closedMonths].sort((first, second) =>
    first.month < second.month ? -1 : 1,
  );
  // The ledger reads only months before the current one, so it sees each replacement before it caches that month.
  const ledger = new Ledger({ ...records, closedMonths }, tables);
  const recalculatedMonths: MonthKey[] = [];
  closedMonths.forEach((closedMonth, index) => {
    const { month, input } = closedMonth;
    const opening = month < ledger.hireMonth ? closedMonth.opening : ledger.getOpening(month);
    if (!isSameOpening(opening, closedMonth.opening)) {
      closedMonths[index] = { ...closedMonth, opening, result: calculateMonth(input, opening) };
      recalculatedMonths.push(month);
    }
  });
  return {
    closedMonths: recalculatedMonths.length > 0 ? closedMonths : records.closedMonths,
    recalculatedMonths,
  };
}
