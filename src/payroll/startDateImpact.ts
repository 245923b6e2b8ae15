import { type DateKey, type MonthKey, shiftMonth } from './dates';
import type { Ledger } from './ledger';
import { recalculateClosedMonths } from './recalculation';
import { deriveLedger } from './sampleMonth';

export interface StartDateImpact {
  /** The months from the earlier to the later of the two start dates. */
  affectedMonths: MonthKey[];
  /** The closed months that leave the cumulative base and the leave count. */
  excludedClosedMonths: MonthKey[];
  recalculatedMonths: MonthKey[];
}

export function getStartDateImpact(ledger: Ledger, employmentStart: DateKey): StartDateImpact {
  const nextLedger = deriveLedger(ledger, { employmentStart });
  const [firstMonth, lastMonth] =
    ledger.hireMonth < nextLedger.hireMonth
      ? [ledger.hireMonth, nextLedger.hireMonth]
      : [nextLedger.hireMonth, ledger.hireMonth];
  const affectedMonths: MonthKey[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    affectedMonths.push(month);
  }
  return {
    affectedMonths,
    excludedClosedMonths: ledger.records.closedMonths
      .map(({ month }) => month)
      .filter((month) => month >= ledger.hireMonth && month < nextLedger.hireMonth),
    recalculatedMonths: recalculateClosedMonths(nextLedger.records, ledger.tables).recalculatedMonths,
  };
}
