import { type DateKey, toDateKey } from '../payroll/dates';
import type { TaxTables } from '../payroll/taxTables';
import type { PayrollRecords, Profile } from '../payroll/types';
import type { PayslipComparison } from '../payslip/comparisonRecord';
import type { LabelMapping } from '../payslip/types';

/** Everything that the database holds. It is immutable, and each array is sorted by its key fields. */
export interface Records extends Omit<PayrollRecords, 'profile'> {
  /** Null until onboarding is complete. */
  profile: Profile | null;
  payslipComparisons: PayslipComparison[];
  labelMappings: LabelMapping[];
}

export interface ChangeContext {
  tables: TaxTables;
  today: DateKey;
  /** The current instant in ISO 8601. */
  timestamp: string;
}

export function createChangeContext(tables: TaxTables, now: Date): ChangeContext {
  return { tables, today: toDateKey(now), timestamp: now.toISOString() };
}

/** A pure edit of the records. It keeps the identity of rows that it does not change, and may throw to refuse. */
export type RecordsChange = (records: Records, context: ChangeContext) => Records;

export type ListName = Exclude<keyof Records, 'profile'>;
export type Row<Name extends ListName> = Records[Name][number];

export const KEY_FIELDS: { [Name in ListName]: (keyof Row<Name> & string)[] } = {
  salaryChanges: ['effectiveMonth'],
  openingTaxBases: ['month'],
  days: ['date'],
  items: ['id'],
  recurringItems: ['id'],
  recurringItemOverrides: ['recurringItemId', 'month'],
  closedMonths: ['month'],
  payslipComparisons: ['id'],
  labelMappings: ['normalizedLabel'],
};

export const LIST_NAMES = Object.keys(KEY_FIELDS) as ListName[];

export const EMPTY_RECORDS: Records = {
  profile: null,
  salaryChanges: [],
  openingTaxBases: [],
  days: [],
  items: [],
  recurringItems: [],
  recurringItemOverrides: [],
  closedMonths: [],
  payslipComparisons: [],
  labelMappings: [],
};

export function toPayrollRecords(records: Records): PayrollRecords {
  if (records.profile === null) {
    throw new Error('records.profile is null; payroll needs a profile');
  }
  return { ...records, profile: records.profile };
}

function compareKeys<Name extends ListName>(name: Name, first: Row<Name>, second: Row<Name>): number {
  for (const field of KEY_FIELDS[name]) {
    if (first[field] !== second[field]) {
      return first[field] < second[field] ? -1 : 1;
    }
  }
  return 0;
}

/** Inserts each of `newRows` in key order, replacing a row that has the same key. */
export function putRows<Name extends ListName>(records: Records, name: Name, newRows: Row<Name>[]): Records {
  const rows: Row<Name>[] = [...records[name]];
  for (const newRow of newRows) {
    // Most edits concern recent rows, so the search starts at the end.
    let index = rows.length;
    while (index > 0 && compareKeys(name, rows[index - 1]!, newRow) >= 0) {
      index -= 1;
    }
    const replacesRow = index < rows.length && compareKeys(name, rows[index]!, newRow) === 0;
    rows.splice(index, replacesRow ? 1 : 0, newRow);
  }
  return { ...records, [name]: rows };
}

export function removeRows<Name extends ListName>(
  records: Records,
  name: Name,
  predicate: (row: Row<Name>) => boolean,
): Records {
  const rows: Row<Name>[] = records[name];
  return { ...records, [name]: rows.filter((row) => !predicate(row)) };
}

export function getNextId(rows: { id: number }[]): number {
  return rows.reduce((maxId, row) => Math.max(maxId, row.id), 0) + 1;
}

/** Returns `preferredId` unless one of `rows` has it. */
export function getAvailableId(rows: { id: number }[], preferredId: number): number {
  return rows.some((row) => row.id === preferredId) ? getNextId(rows) : preferredId;
}

/** Returns the rows of `rows` that are not in `otherRows`, by identity. */
export function subtractRows<Element>(rows: Element[], otherRows: Element[]): Element[] {
  if (rows === otherRows) {
    return [];
  }
  // An edit usually leaves years of earlier rows in position, so those need no set.
  const firstDifferenceIndex = rows.findIndex((row, index) => row !== otherRows[index]);
  if (firstDifferenceIndex === -1) {
    return [];
  }
  const otherRowSet = new Set(otherRows.slice(firstDifferenceIndex));
  return rows.slice(firstDifferenceIndex).filter((row) => !otherRowSet.has(row));
}
