import { getMonthNumber, type MonthKey } from '../../../payroll/dates';
import { calculateMinWageBase } from '../../../payroll/incomeTax';
import type { Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import {
  chooseReading,
  listAmounts,
  listReadings,
  listSubsetSums,
  matchesAny,
  type Reading,
} from './readings';
import type { Contributions } from './resolveContributions';
import { calculateTaxAfter, listFlatTaxes, type Statute } from './statute';

const MAX_TAX_SHARE = 0.6;

/** The tax base is gross pay less contributions and reductions, and the step between the cumulative bases. */
export function resolveTaxBase(entries: Entry[], contributions: Contributions): Reading | undefined {
  const { sgkWorker, unemploymentAmounts } = contributions;
  const grosses = [
    ...new Set(listAmounts(entries, 'grossTotal', 'plainGross', 'sgkBase', 'stampBase')),
  ].slice(0, 4);
  const reducedGrosses = grosses.flatMap((gross) =>
    unemploymentAmounts.map((unemployment) => gross - (sgkWorker?.amount ?? Infinity) - unemployment),
  );
  const cumulativeSteps = listReadings(entries, 'cumulativeBaseEnd').flatMap((end) =>
    listReadings(entries, 'cumulativeBaseStart').map((start) => end.amount - start.amount),
  );
  const readings = listReadings(entries, 'taxBase');
  const unlabelledAmounts = listAmounts(entries, 'plainBase', 'cumulativeBaseEnd', 'unknown');
  const reading = chooseReading(readings, [...reducedGrosses, ...cumulativeSteps], unlabelledAmounts);
  if (!reading || reading.isConfirmed) {
    return reading;
  }
  const reductions = listSubsetSums(listAmounts(entries, 'baseReduction', 'extraEarning', 'deductionItem'));
  return chooseReading(
    readings,
    reducedGrosses.flatMap((gross) => reductions.map((sum) => gross - sum)),
  );
}

export interface CumulativeEvidence {
  month: MonthKey | null;
  statute: Statute;
  taxBase?: Reading;
  basePay?: Reading;
  /** The possible amounts of the month's tax before the exemption. */
  fullTaxes: Kurus[];
}

/** Returns the cumulative base after the month. `Kümülatif Matrah` is the one before it on some payslips. */
export function resolveCumulativeBase(entries: Entry[], evidence: CumulativeEvidence): Reading | undefined {
  const { month, statute, taxBase, basePay, fullTaxes } = evidence;
  const ends = listReadings(entries, 'cumulativeBaseEnd');
  const starts = listReadings(entries, 'cumulativeBaseStart');
  if (!taxBase) {
    return ends[0];
  }
  const earlierMonthCount = month === null ? NaN : getMonthNumber(month) - 1;
  const monthlyBaseCandidates = [taxBase.amount, calculateMinWageBase(statute.figures, basePay?.amount ?? 0)];
  const fitsTax = (baseStart: Kurus): boolean =>
    baseStart >= 0 && matchesAny(calculateTaxAfter(statute, baseStart, taxBase.amount), fullTaxes);
  const matchesConstantSalary = (baseStart: Kurus): boolean =>
    monthlyBaseCandidates.some((base) => base > 0 && baseStart === base * earlierMonthCount);
  // The tax depends on the exact cumulative base only in a month that crosses a bracket limit.
  const isTaxDecisive = !fullTaxes.some((tax) => matchesAny(tax, listFlatTaxes(statute, taxBase.amount)));
  const deriveEnd = (baseStart: Kurus, isAmbiguous: boolean): Reading => ({
    amount: baseStart + taxBase.amount,
    isConfirmed:
      taxBase.isConfirmed && (matchesConstantSalary(baseStart) || (isTaxDecisive && fitsTax(baseStart))),
    isAmbiguous: isAmbiguous || (taxBase.isAmbiguous && !taxBase.isConfirmed),
  });

  const printedStarts = listAmounts(
    entries,
    'cumulativeBaseStart',
    'cumulativeBaseEnd',
    'ignored',
    'unknown',
  );
  const stepResults = [...printedStarts.filter(Boolean), ...starts.map(({ amount }) => amount)].map(
    (amount) => amount + taxBase.amount,
  );
  const unlabelledEnds = starts.length > 0 ? listAmounts(entries, 'plainBase', 'plainTotal', 'unknown') : [];
  const end = chooseReading(ends, stepResults, unlabelledEnds);
  const [start] = starts;
  if (end?.isConfirmed) {
    return end;
  }
  if (start && (!end || end.isAmbiguous || end.amount === start.amount)) {
    return deriveEnd(start.amount, start.isAmbiguous);
  }
  if (!end) {
    return undefined;
  }
  const baseStart = end.amount - taxBase.amount;
  if (baseStart < 0 || (!fitsTax(baseStart) && fitsTax(end.amount))) {
    const isEmptyField = end.amount === 0 && earlierMonthCount !== 0;
    return deriveEnd(end.amount, end.isAmbiguous || isEmptyField);
  }
  // Both a constant salary before this month and a hire in February print this amount; so does a monthly total.
  const isUndecidable = earlierMonthCount > 0 && (matchesConstantSalary(end.amount) || baseStart === 0);
  // `Kümülatif Gelir Vergisi` is a base when it is too large to be the tax paid so far.
  const exceedsAnyTax =
    ends.length === 1 && end.amount > MAX_TAX_SHARE * taxBase.amount * (earlierMonthCount + 1);
  return deriveEnd(baseStart, (end.isAmbiguous && !exceedsAnyTax) || isUndecidable);
}
