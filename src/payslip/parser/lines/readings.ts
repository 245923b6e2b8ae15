import { sumBy, type Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import type { Concept } from '../labels/labelRules';

/** Payroll programs round each line separately. */
const ROUNDING_TOLERANCE: Kurus = 1;
/** Bound the searches over combinations of amounts. */
const MAX_CANDIDATE_COUNT = 4;
const MAX_SUBSET_SIZE = 9;

/** The value chosen for a line. */
export interface Reading {
  amount: Kurus;
  /** True when the payslip's arithmetic agrees with the amount. */
  isConfirmed: boolean;
  /** True when the labels alone do not settle the amount. */
  isAmbiguous: boolean;
}

function isClose(a: Kurus, b: Kurus): boolean {
  return Math.abs(a - b) <= ROUNDING_TOLERANCE;
}

/** Zero is close to too many results to confirm anything. */
export function matchesAny(amount: Kurus, results: Kurus[]): boolean {
  return amount > 0 && results.some((result) => isClose(amount, result));
}

export function confirmReading(reading: Reading | undefined, isConfirmed: boolean): Reading | undefined {
  return reading && { ...reading, isConfirmed: reading.isConfirmed || isConfirmed };
}

function selectEntries(entries: Entry[], ...concepts: Concept[]): Entry[] {
  return concepts.flatMap((concept) => entries.filter((entry) => entry.concept === concept));
}

export function listAmounts(entries: Entry[], ...concepts: Concept[]): Kurus[] {
  return selectEntries(entries, ...concepts).map((entry) => entry.amount);
}

/** Returns the distinct readings that the labels offer for `concept`, the most likely first. */
export function listReadings(entries: Entry[], concept: Concept): Reading[] {
  const labelled = selectEntries(entries, concept);
  const mapped = labelled.filter((entry) => entry.isMapped);
  const getRank = (entry: Entry): number => (entry.isTentative ? 2 : 0) + (entry.amount === 0 ? 1 : 0);
  const rankedEntries = (mapped.length > 0 ? mapped : labelled).sort((a, b) => getRank(a) - getRank(b));
  return rankedEntries
    .filter((entry, index) => rankedEntries.findIndex(({ amount }) => amount === entry.amount) === index)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((entry, index, distinct) => ({
      amount: entry.amount,
      isConfirmed: false,
      isAmbiguous:
        entry.isTentative === true || index > 0 || (distinct.length > 1 && getRank(distinct[1]!) === 0),
    }));
}

/** Returns readings that count only when arithmetic confirms them. */
export function listGuesses(amounts: Kurus[]): Reading[] {
  return [...new Set(amounts)]
    .filter((amount) => amount > 0)
    .slice(0, MAX_SUBSET_SIZE)
    .map((amount) => ({ amount, isConfirmed: false, isAmbiguous: true }));
}

/**
 * Returns the labelled reading that equals one of `results`, or else the most likely one as printed. An amount
 * in `unlabelledAmounts` is taken only when it equals a result and no label is clear.
 */
export function chooseReading(
  readings: Reading[],
  results: Kurus[],
  unlabelledAmounts: Kurus[] = [],
): Reading | undefined {
  const hasClearLabel = readings.some((reading) => !reading.isAmbiguous);
  const amounts = [...readings.map(({ amount }) => amount), ...(hasClearLabel ? [] : unlabelledAmounts)];
  const amount = amounts.find((candidate) => matchesAny(candidate, results));
  return amount === undefined ? readings[0] : { amount, isConfirmed: true, isAmbiguous: false };
}

/** Returns the sum of the entries of `concept`, which are the parts of one line. */
export function sumParts(entries: Entry[], concept: Concept): Reading | undefined {
  const parts = selectEntries(entries, concept);
  const sum = sumBy(parts, (part) => part.amount);
  const isAmbiguous = parts.some((part) => part.isTentative);
  return parts.length === 0 ? undefined : { amount: sum, isConfirmed: false, isAmbiguous };
}

/** Returns the sums of all subsets of `amounts`, starting with 0 for the empty subset. */
export function listSubsetSums(amounts: Kurus[]): Kurus[] {
  return amounts
    .filter((amount) => amount > 0)
    .slice(0, MAX_SUBSET_SIZE)
    .reduce((sums, amount) => [...sums, ...sums.map((sum) => sum + amount)], [0]);
}
