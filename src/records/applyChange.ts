import type { MonthKey } from '../payroll/dates';
import { recalculateClosedMonths } from '../payroll/recalculation';
import {
  type ChangeContext,
  LIST_NAMES,
  type Records,
  type RecordsChange,
  subtractRows,
  toPayrollRecords,
} from './records';
import { recordsSchema } from './recordsSchema';

export interface ChangeOutcome {
  records: Records;
  /** The closed months that the change recalculated. */
  recalculatedMonths: MonthKey[];
}

function validateNewRows(previous: Records, next: Records): void {
  const newRows = LIST_NAMES.map((name) => [name, subtractRows<unknown>(next[name], previous[name])]);
  recordsSchema.parse({ profile: next.profile, ...Object.fromEntries(newRows) });
}

/** Applies `change`, validates the rows that it added, and recalculates the closed months that depend on them. */
export function applyChange(records: Records, change: RecordsChange, context: ChangeContext): ChangeOutcome {
  const changedRecords = change(records, context);
  validateNewRows(records, changedRecords);
  if (changedRecords.profile === null) {
    return { records: changedRecords, recalculatedMonths: [] };
  }
  const { closedMonths, recalculatedMonths } = recalculateClosedMonths(
    toPayrollRecords(changedRecords),
    context.tables,
  );
  return { records: { ...changedRecords, closedMonths }, recalculatedMonths };
}
