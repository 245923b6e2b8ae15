import type { Records } from '../records/records';

export const RECORD_COUNT_NAMES = ['days', 'items', 'closedMonths', 'payslipComparisons'] as const;

/** Counts the records that a user recognizes, to compare a backup with the data that it would replace. */
export function countRecords(records: Records): Record<(typeof RECORD_COUNT_NAMES)[number], number> {
  return {
    days: records.days.length,
    items: records.items.length + records.recurringItems.length,
    closedMonths: records.closedMonths.length,
    payslipComparisons: records.payslipComparisons.length,
  };
}
