import type { MonthKey } from '../../payroll/dates';
import type { TextPage } from '../types';
import type { Entry } from './entries/entry';
import { readEntries } from './entries/readEntries';
import { findPeriod } from './findPeriod';
import { normalizeLabel } from './labels/foldText';
import type { Concept } from './labels/labelRules';
import { readCellRows } from './layout/readCellRows';
import { readWordRows } from './layout/words';
import { listPersonWords } from './personalData';

/** A payslip has one value for each of these. */
const UNIQUE_CONCEPTS: Concept[] = ['net', 'plainNet', 'grossTotal', 'sgkBase', 'sgkWorker', 'taxBase'];

/** A payslip may list several amounts for each of these. */
const ITEM_CONCEPTS: Concept[] = ['basePart', 'overtimePart', 'extraEarning', 'deductionItem'];

const COLUMN_MARGIN_SHARE = 0.03;

/** The text of one payslip, or of the part of it that is on one page. */
export interface PayslipText {
  pageIndexes: number[];
  month: MonthKey | null;
  entries: Entry[];
  personWords: string[];
}

function getEntryKey({ concept, label }: Entry): string {
  return `${concept} ${normalizeLabel(label)}`;
}

function isUnique(entry: Entry): boolean {
  return UNIQUE_CONCEPTS.includes(entry.concept) && !entry.isTentative;
}

/** Returns whether two lines differ under the same label. One difference may be a misreading of a copy. */
function areDifferentPayslips(first: Entry[], second: Entry[]): boolean {
  const firstUnique = first.filter(isUnique);
  const differing = second.filter(isUnique).filter((entry) => {
    const sameLabelEntries = firstUnique.filter(
      ({ concept, label }) => concept === entry.concept && label === entry.label,
    );
    return sameLabelEntries.length > 0 && sameLabelEntries.every(({ amount }) => amount !== entry.amount);
  });
  return new Set(differing.map(({ concept }) => concept)).size >= 2;
}

/** Returns the first entry of each record when the labels of a page start over, and otherwise nothing. */
function findRecordStarts(entries: Entry[]): Entry[] {
  const entriesByKey = new Map<string, Entry[]>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  }
  const repeats = [...entriesByKey.values()].filter((sameLabelEntries) => sameLabelEntries.length > 1);
  const uniqueRepeats = repeats.filter((sameLabelEntries) => sameLabelEntries.every(isUnique));
  const recordCount = Math.min(...uniqueRepeats.map((sameLabelEntries) => sameLabelEntries.length));
  return uniqueRepeats.length < 2
    ? []
    : (repeats.find((sameLabelEntries) => sameLabelEntries.length === recordCount) ?? []);
}

/** Splits a register, or a sheet with several payslips above or beside each other. */
function splitRecords(entries: Entry[]): Entry[][] {
  const starts = findRecordStarts(entries);
  const [first, second] = starts;
  if (!first || !second) {
    return [entries];
  }
  const width = second.x - first.x;
  if (width > Math.abs(second.y - first.y)) {
    const pageLeft = Math.min(...entries.map(({ x }) => x)) - width * COLUMN_MARGIN_SHARE;
    const getColumnIndex = ({ x }: Entry): number =>
      Math.min(Math.floor((x - pageLeft) / width), starts.length - 1);
    return starts.map((_, index) => entries.filter((entry) => getColumnIndex(entry) === index));
  }
  const startIndexes = [0, ...starts.slice(1).map((start) => entries.indexOf(start))];
  return startIndexes.map((startIndex, index) => entries.slice(startIndex, startIndexes[index + 1]));
}

function readPage(page: TextPage, pageIndex: number): PayslipText[] {
  const isOcr = page.source === 'ocr';
  const wordRows = readWordRows(page);
  const rows = readCellRows(wordRows, isOcr);
  const personWords = listPersonWords(rows);
  const records = splitRecords(readEntries(rows, isOcr));
  const pageMonth = findPeriod(wordRows);
  return records.map((entries, index) => {
    const top = records[index - 1]?.at(-1)?.y ?? -Infinity;
    const bottom = entries.at(-1)?.y ?? Infinity;
    const ownRows = wordRows.filter(
      ([word]) => word && word.y > top + word.height && word.y < bottom + word.height,
    );
    const month = records.length > 1 ? (findPeriod(ownRows) ?? pageMonth) : pageMonth;
    return { pageIndexes: [pageIndex], month, entries, personWords };
  });
}

/** Returns the unbroken list of entries with the concept of `entry` that is printed directly above it. */
function listItemsAbove(entry: Entry, earlierEntries: Entry[]): Entry[] {
  const column = earlierEntries.filter(({ x }) => Math.abs(x - entry.x) < entry.textHeight).reverse();
  const endIndex = column.findIndex(({ concept, y }) => concept !== entry.concept || y >= entry.y);
  return endIndex === -1 ? column : column.slice(0, endIndex);
}

/**
 * Drops the entries that repeat a label and its amount, as a copy or a summary does. Equal items of one list,
 * such as two advances, are kept.
 */
function removeRepeats(entries: Entry[]): Entry[] {
  const keys = new Map(entries.map((entry) => [entry, `${getEntryKey(entry)} ${entry.amount}`]));
  const keyedEntries = entries.map((entry, index): [string, Entry] => {
    const itemsAbove = ITEM_CONCEPTS.includes(entry.concept)
      ? listItemsAbove(entry, entries.slice(0, index))
      : [];
    const repeatIndex = itemsAbove.filter((item) => keys.get(item) === keys.get(entry)).length;
    return [`${keys.get(entry)} ${repeatIndex}`, entry];
  });
  return [...new Map(keyedEntries).values()];
}

/** Returns the text of each distinct payslip. A continuation page and a duplicate copy join their payslip. */
export function splitPayslips(pages: TextPage[]): PayslipText[] {
  const payslips: PayslipText[] = [];
  for (const part of pages.flatMap(readPage)) {
    const owner = payslips
      .filter(
        ({ month, entries }) =>
          (month === null || part.month === null || month === part.month) &&
          !areDifferentPayslips(entries, part.entries),
      )
      .pop();
    if (owner) {
      owner.pageIndexes = [...new Set([...owner.pageIndexes, ...part.pageIndexes])];
      owner.month ??= part.month;
      owner.entries = [...owner.entries, ...part.entries];
      owner.personWords = [...owner.personWords, ...part.personWords];
    } else {
      payslips.push(part);
    }
  }
  return payslips
    .filter(({ entries }) => entries.length > 0)
    .map((payslip) => ({ ...payslip, entries: removeRepeats(payslip.entries) }));
}
