import type { Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import { listAmounts, listReadings, listSubsetSums, matchesAny, sumParts, type Reading } from './readings';

/** An account of the gap between net pay and gross pay less the statutory deductions. */
export interface GapExplanation {
  otherDeductions?: Reading;
  /** Lower for an explanation that assumes less. */
  rank: number;
}

/** Returns the other deductions as labelled: their printed total, or the sum of their items. */
export function readOtherDeductions(entries: Entry[]): Reading | undefined {
  const [total] = listReadings(entries, 'otherDeductions');
  const itemSum = sumParts(entries, 'deductionItem');
  if (!total || !itemSum) {
    return total ?? itemSum;
  }
  return {
    ...total,
    isConfirmed: matchesAny(total.amount, [itemSum.amount]),
    isAmbiguous: total.isAmbiguous || itemSum.amount > total.amount,
  };
}

/**
 * Returns the gaps that the printed amounts can explain. Besides the labelled deductions, a gap may hold items
 * outside their total, lines with unknown labels, rounding, and earnings that are paid in kind or on top of the
 * net pay. `unknownAmounts` is empty when one of them could be a missing statutory line.
 */
export function listGapExplanations(entries: Entry[], unknownAmounts: Kurus[]): Map<Kurus, GapExplanation> {
  const labelled = readOtherDeductions(entries);
  const hasTotal = listAmounts(entries, 'otherDeductions').length > 0;
  const itemsOutsideTotal = hasTotal ? listAmounts(entries, 'deductionItem') : [];
  const additions = listSubsetSums([...itemsOutsideTotal, ...unknownAmounts]);
  const adjustments = listSubsetSums(listAmounts(entries, 'rounding', 'extraEarning').slice(0, 5)).slice(1);

  const explanations = new Map<Kurus, GapExplanation>();
  const addExplanation = (gap: Kurus, explanation: GapExplanation): void => {
    if (!explanations.has(gap)) {
      explanations.set(gap, explanation);
    }
  };
  const labelledAmount = labelled?.amount ?? 0;
  const confirmed = labelled && { ...labelled, isConfirmed: true };
  addExplanation(labelledAmount, { otherDeductions: confirmed, rank: 0 });
  // An item that is repeated under a second label counts once.
  const distinctSum = listSubsetSums([...new Set(listAmounts(entries, 'deductionItem'))]).pop() ?? 0;
  const amounts = [
    ...additions.map((addition) => labelledAmount + addition),
    ...(hasTotal ? [] : [distinctSum, ...listAmounts(entries, 'deductionTotal')]),
  ];
  for (const amount of amounts) {
    addExplanation(amount, { otherDeductions: { amount, isConfirmed: true, isAmbiguous: false }, rank: 1 });
  }
  for (const adjustment of adjustments) {
    addExplanation(labelledAmount + adjustment, { otherDeductions: confirmed, rank: 2 });
    addExplanation(labelledAmount - adjustment, { otherDeductions: confirmed, rank: 2 });
  }
  return explanations;
}
