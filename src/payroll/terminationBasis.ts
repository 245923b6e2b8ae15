import { countWorkedDays, summarizeAttendance } from './attendance';
import { calculateMonth } from './calculateMonth';
import { createDateKey, type DateKey, getMonthKey } from './dates';
import { expandItem, listItemOccurrences, sumItemAmounts } from './items';
import type { Ledger } from './ledger';
import type { Kurus } from './money';
import { extendLedgerTo } from './termination';
import type { ExpandedItem } from './types';

export interface SuggestedBasis {
  /** Solved on the end month's cumulative base for a net contract. */
  grossSalary: Kurus;
  isNetContract: boolean;
  /** The gross total of `regularExtras`. */
  regularExtrasAmount: Kurus;
  regularExtras: ExpandedItem[];
}

/** Returns the salary and the recurring earnings of the end month, as in a full month with no overrides. */
export function suggestBasis(ledger: Ledger, endDate: DateKey): SuggestedBasis {
  const extendedLedger = extendLedgerTo(ledger, endDate);
  const { records, tables } = extendedLedger;
  const month = getMonthKey(endDate);
  const { input, opening } = extendedLedger.findCalculation(month)!;
  const profile = { ...records.profile, employmentStart: createDateKey(month, 1) };
  const regularExtras = listItemOccurrences({ ...records, items: [], recurringItemOverrides: [] }, month)
    .filter(({ fields }) => fields.kind === 'earning')
    .map((occurrence) => expandItem(occurrence, () => countWorkedDays(profile, tables, month, [])));
  const { grossSalary, itemAmounts } = calculateMonth(
    { ...input, attendance: summarizeAttendance([], [], tables), items: regularExtras },
    opening,
  );
  return {
    grossSalary,
    isNetContract: input.salary.salaryType === 'net',
    regularExtrasAmount: sumItemAmounts(regularExtras, itemAmounts, () => true),
    regularExtras,
  };
}
