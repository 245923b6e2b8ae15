import type { MonthCalculation } from '../../payroll/types';
import { listDifferingKeys, listLineKeys, type SlipAmounts } from '../comparison';
import type { ComparisonLineKey } from '../comparisonRecord';
import { type Candidate, type Cause, RANKS } from './cause';
import { listItemCandidates } from './itemCandidates';
import { listRuleCandidates } from './ruleCandidates';
import { findCumulativeBaseCandidate, listTaxCandidates } from './taxCandidates';
import { listDayCandidates, listOvertimeCandidates, listSalaryCandidates } from './wageCandidates';

/** A cause must not introduce a difference in these lines, since a second cause would have to cancel it exactly. */
const INVARIANT_KEYS: ComparisonLineKey[] = ['basePay', 'absenceCut', 'overtimeTotal', 'grossTotal', 'net'];

/** Within a rank, earlier generators win: a workplace rule accuses nobody, so it comes first. */
const CANDIDATE_GENERATORS = [
  listRuleCandidates,
  listOvertimeCandidates,
  listDayCandidates,
  listTaxCandidates,
  listItemCandidates,
  listSalaryCandidates,
];

export interface Explanation {
  cause: Cause;
  /** The payslip line that shows the cause, or null when the cause is inferred from totals alone. */
  originKey: ComparisonLineKey | null;
}

export interface Finding extends Explanation {
  /** Less plain causes that account for the same lines. */
  alternatives: Explanation[];
}

export interface CauseSearch {
  findings: Finding[];
  /** The month with every finding applied. Lines that still differ from the payslip are unexplained. */
  calculation: MonthCalculation;
}

interface ScoredCandidate extends Candidate, Explanation {
  /** The index of the first line that still differs, or Infinity when the payslip is reproduced. */
  firstDifferenceIndex: number;
}

function getFirstDifferenceIndex(differingKeys: ComparisonLineKey[], slip: SlipAmounts): number {
  return differingKeys.length === 0 ? Infinity : listLineKeys(slip).indexOf(differingKeys[0]!);
}

/** Returns the candidates that account for the longest run of lines from the top, plainest first. */
function listBestCandidates(app: MonthCalculation, slip: SlipAmounts): ScoredCandidate[] {
  const differingKeys = listDifferingKeys(app.result, slip);
  const currentIndex = getFirstDifferenceIndex(differingKeys, slip);
  if (currentIndex === Infinity) {
    return [];
  }
  const candidates = CANDIDATE_GENERATORS.flatMap((listCandidates) => listCandidates(app, slip)).flatMap(
    (candidate): ScoredCandidate[] => {
      const remainingKeys = listDifferingKeys(candidate.calculation.result, slip);
      const firstDifferenceIndex = getFirstDifferenceIndex(remainingKeys, slip);
      const originKey =
        candidate.originKeys.find((key) => differingKeys.includes(key) && !remainingKeys.includes(key)) ??
        null;
      const breaksMatchingLine = remainingKeys.some(
        (key) => INVARIANT_KEYS.includes(key) && !differingKeys.includes(key),
      );
      // An arbitrary value fits any total, so it counts only where the payslip prints the cause's own line.
      const hasEvidence = originKey !== null || candidate.rank < RANKS.arbitrary;
      const isAccepted = hasEvidence && !breaksMatchingLine && firstDifferenceIndex > currentIndex;
      return isAccepted ? [{ ...candidate, originKey, firstDifferenceIndex }] : [];
    },
  );
  const bestIndex = Math.max(...candidates.map((candidate) => candidate.firstDifferenceIndex));
  return candidates
    .filter((candidate) => candidate.firstDifferenceIndex === bestIndex)
    .sort((first, second) => first.rank - second.rank);
}

/**
 * Finds the inputs in which the payslip departs from the app. Each round changes one input, and a change that
 * reproduces the whole payslip ends the search. Otherwise the search keeps the change that accounts for the most
 * lines from the top and continues below them, so it ends within one round per line.
 */
export function findCauses(app: MonthCalculation, slip: SlipAmounts): CauseSearch {
  const findings: Finding[] = [];
  let calculation = app;

  // Two printed lines give the cumulative base directly. It goes first because a net salary's gross depends on it.
  const baseCandidate = slip.taxBase === undefined ? undefined : findCumulativeBaseCandidate(app, slip);
  if (baseCandidate !== undefined) {
    findings.push({ cause: baseCandidate.cause, originKey: baseCandidate.originKeys[0]!, alternatives: [] });
    calculation = baseCandidate.calculation;
  }

  let [best, ...others] = listBestCandidates(calculation, slip);
  while (best !== undefined) {
    const alternatives = others
      .filter(({ rank }) => rank < RANKS.arbitrary)
      .map(({ cause, originKey }) => ({ cause, originKey }));
    findings.push({ cause: best.cause, originKey: best.originKey, alternatives });
    calculation = best.calculation;
    [best, ...others] = listBestCandidates(calculation, slip);
  }
  return { findings, calculation };
}
