import { applyRate, type Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import { chooseReading, listAmounts, listReadings, matchesAny, type Reading } from './readings';
import type { Statute } from './statute';

/** How far the share of the base may be from 15% for a misprinted amount to count as merged. */
const MERGED_RATE_TOLERANCE = 0.004;

export interface Contributions {
  sgkBase?: Reading;
  sgkWorker?: Reading;
  unemployment?: Reading;
  isUnemploymentMerged: boolean;
  /** The possible unemployment shares; some programs deduct it without printing it. */
  unemploymentAmounts: Kurus[];
}

/** Finds the SGK base and the worker's shares, which are fixed rates of it. */
export function resolveContributions(entries: Entry[], { figures }: Statute): Contributions {
  const { sgkWorkerRate, sgkRetiredWorkerRate, unemploymentRate } = figures;
  const mergedRate = sgkWorkerRate + unemploymentRate;
  const baseReadings = listReadings(entries, 'sgkBase');
  const unlabelledBases = listAmounts(entries, 'plainBase', 'unknown');
  const unlabelledShares = listAmounts(entries, 'plainShare', 'unknown');
  const labelledBases = baseReadings.map(({ amount }) => amount);
  const bases = [
    ...labelledBases,
    ...listAmounts(entries, 'grossTotal', 'plainGross', 'stampBase', 'plainBase'),
  ];
  const listShares = (...rates: number[]): Kurus[] =>
    rates.flatMap((rate) => bases.map((base) => applyRate(base, rate)));

  const workerReadings = listReadings(entries, 'sgkWorker');
  const separate = chooseReading(
    workerReadings,
    listShares(sgkWorkerRate, sgkRetiredWorkerRate),
    unlabelledShares,
  );
  // A label such as `SGK + İşsizlik` reads as the unemployment share.
  const unemploymentAmounts = listAmounts(entries, 'unemployment');
  const isSeparate =
    separate?.isConfirmed ||
    unemploymentAmounts.some((amount) => matchesAny(amount, listShares(unemploymentRate)));
  const sgkWorker = isSeparate
    ? separate
    : chooseReading(workerReadings, listShares(mergedRate), unemploymentAmounts);

  const unemploymentReadings = listReadings(entries, 'unemployment').filter(
    ({ amount }) => amount === 0 || amount !== sgkWorker?.amount,
  );
  const unemployment = chooseReading(unemploymentReadings, listShares(unemploymentRate), unlabelledShares);

  const fitsShares = (base: Kurus): boolean =>
    matchesAny(
      sgkWorker?.amount ?? 0,
      [sgkWorkerRate, sgkRetiredWorkerRate, mergedRate].map((rate) => applyRate(base, rate)),
    ) || matchesAny(unemployment?.amount ?? 0, [applyRate(base, unemploymentRate)]);
  const sgkBase = chooseReading(
    baseReadings,
    [...labelledBases, ...unlabelledBases].filter(fitsShares),
    unlabelledBases,
  );

  const base = sgkBase?.amount ?? bases[0] ?? 0;
  const isUnemploymentMerged =
    !unemployment?.amount && Math.abs((sgkWorker?.amount ?? 0) / base - mergedRate) < MERGED_RATE_TOLERANCE;
  const unprintedAmounts = isUnemploymentMerged ? [0] : [applyRate(base, unemploymentRate), 0];
  return {
    sgkBase,
    sgkWorker,
    unemployment,
    isUnemploymentMerged,
    unemploymentAmounts: unemployment ? [unemployment.amount] : unprintedAmounts,
  };
}
