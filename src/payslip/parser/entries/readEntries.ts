import { toKurus } from '../../../payroll/money';
import { classifyTags, hasAnyTag, hasOnlyTags, joinTags, type Tags } from '../labels/classifyLabel';
import { SUBJECT_TAGS, type Concept } from '../labels/labelRules';
import { isAmountCell, type AmountCell, type Cell, type TextCell } from '../layout/cells';
import { classifyInContext, isGenericLabel } from './classifyInContext';
import { findColumnLabels } from './columnLabels';
import { findColumnQualifiers } from './columnQualifiers';
import type { Entry } from './entry';
import { findMergedCellTags, findSectionTags } from './groups';
import { isSpecificLabel } from './headerStacks';
import { splitIntoRuns, type Run } from './runs';

/** Days, hours and rates are often printed with two decimals, like amounts. */
const MAX_QUANTITY = toKurus(400);
const QUANTITY_STEP = toKurus(0.25);
const OVERTIME_CONCEPTS: Concept[] = ['overtimeTotal', 'overtimePart'];
const TIMED_CONCEPTS: Concept[] = ['basePay', 'basePart', 'absenceCut', ...OVERTIME_CONCEPTS];

type PageEntry = Omit<Entry, 'isOcr'>;

function resemblesQuantity(amount: number): boolean {
  return amount > 0 && amount <= MAX_QUANTITY && amount % QUANTITY_STEP === 0;
}

function createEntry({ amount, left, y, height }: Omit<AmountCell, 'kind'>, label?: TextCell): PageEntry {
  const { concept, isTentative } = classifyTags(label?.tags ?? new Set());
  return {
    amount,
    x: label?.left ?? left,
    y,
    textHeight: height,
    label: label?.text ?? '',
    concept,
    isTentative,
  };
}

/** Returns the run's amounts with their column headers, without the days, hours, rates and unit prices. */
function listAmounts(run: Run, rows: Cell[][]): { cell: AmountCell; column?: Tags }[] {
  const columns = findColumnQualifiers(run, rows);
  return run.numbers
    .flatMap((cell, index) => (isAmountCell(cell) ? { cell, column: columns[index] } : []))
    .filter(({ cell, column }, index, amounts) => {
      const isSmall = cell.amount <= MAX_QUANTITY;
      if (column && column.size > 0) {
        return !(isSmall && column.has('quantity')) && !(column.has('unitRate') && amounts.length > 1);
      }
      return index === amounts.length - 1 || !resemblesQuantity(cell.amount);
    });
}

/** A spreadsheet may print `7497` or `535,5`. Such a number counts only when arithmetic confirms it. */
function readUnformattedAmount({ numbers }: Run, label: TextCell): PageEntry[] {
  const cell = numbers.at(-1);
  if (!cell || !/^[1-9]\d{2,6}([.,]\d)?$/.test(cell.text)) {
    return [];
  }
  const entry = createEntry({ ...cell, amount: toKurus(Number(cell.text.replace(',', '.'))) }, label);
  const isMoney = entry.concept !== 'unknown' && !hasAnyTag(label.tags, ['quantity', 'unknownWord']);
  return isMoney ? [{ ...entry, isTentative: true }] : [];
}

function readRun(run: Run, label: TextCell, rows: Cell[][], runRows: Run[][]): PageEntry[] {
  const amounts = listAmounts(run, rows);
  if (amounts.length === 0) {
    return readUnformattedAmount(run, label);
  }
  const section = findSectionTags(run, runRows);
  const needsGroup = isGenericLabel(label.tags) || hasOnlyTags(label.tags, ['total', 'amount']);
  const group = needsGroup ? findMergedCellTags(label, runRows.flat(), runRows[run.rowIndex]!) : undefined;
  const entries = amounts.map(({ cell, column }): PageEntry => {
    const inColumn = classifyInContext(label.tags, { column, group, section });
    // A lone amount may belong to a later table that merely lies under the header.
    const mayBeOutsideColumn =
      amounts.length === 1 &&
      inColumn.concept === 'ignored' &&
      column !== undefined &&
      hasAnyTag(column, ['base', 'cumulative']);
    const { concept, isTentative } = mayBeOutsideColumn
      ? { ...classifyInContext(label.tags, { group, section }), isTentative: true }
      : inColumn;
    return { ...createEntry(cell, label), concept, isTentative };
  });

  const listConflictingEntries = (entry: PageEntry): PageEntry[] =>
    entries.filter((other) => other.concept === entry.concept && other.amount !== entry.amount);
  return entries.flatMap((entry) => {
    if (listConflictingEntries(entry).length === 0 || entry.concept === 'ignored') {
      return entry;
    }
    // Without headers, a row such as `SGK 50.000,00 7.000,00 10.875,00` may hold a base and both shares.
    const tentative = { ...entry, isTentative: true };
    const isLargest = listConflictingEntries(entry).every((other) => other.amount < entry.amount);
    if (hasAnyTag(label.tags, SUBJECT_TAGS) && isLargest) {
      return { ...tentative, concept: classifyTags(joinTags(label.tags, ['base'])).concept };
    }
    return TIMED_CONCEPTS.includes(entry.concept) && !isLargest ? [] : tentative;
  });
}

/** Drops a count of days or hours, except that the pay for one hour of overtime can be as small as a count. */
function filterQuantity(entry: PageEntry): PageEntry[] {
  if (!TIMED_CONCEPTS.includes(entry.concept) || !resemblesQuantity(entry.amount)) {
    return [entry];
  }
  return OVERTIME_CONCEPTS.includes(entry.concept) ? [{ ...entry, concept: 'overtimeHoursOrPay' }] : [];
}

/** Returns every amount of a page with its label, from top to bottom. */
export function readEntries(rows: Cell[][], isOcr: boolean): Entry[] {
  const columnLabels = findColumnLabels(rows);
  const runRows = rows.map(splitIntoRuns);
  const entries = runRows.flat().flatMap((run) => {
    const { label } = run;
    const amounts = run.numbers.filter(isAmountCell);
    if (
      label &&
      hasOnlyTags(label.tags, ['quantity']) &&
      amounts.every(({ amount }) => amount <= MAX_QUANTITY)
    ) {
      return [];
    }
    if (!label || amounts.flatMap((cell) => columnLabels.get(cell) ?? []).some(isSpecificLabel)) {
      return amounts.map((cell) => createEntry(cell, columnLabels.get(cell)));
    }
    return readRun(run, label, rows, runRows);
  });
  return entries.flatMap(filterQuantity).map((entry) => ({ ...entry, isOcr }));
}
