import type { Entry } from '../entries/entry';
import { findMinimum } from '../layout/statistics';
import { listGapExplanations } from './otherDeductions';
import { confirmReading, listAmounts, listGuesses, sumParts, type Reading } from './readings';
import { listWithholdings, type NetPay, type NetPayEvidence } from './withholding';

/** Every guessed amount and every step of an explanation's rank makes a chance match more likely. */
const MAX_ASSUMPTION_COUNT = 2;

/** Searches for the choices with which gross pay less all deductions is exactly the net pay. */
export function findBalance(
  entries: Entry[],
  evidence: NetPayEvidence,
  grosses: Reading[],
  nets: Reading[],
): NetPay | undefined {
  const { contributions, incomeTaxOptions, stampDutyOptions } = evidence;
  const guesses = listGuesses(listAmounts(entries, 'plainTotal', 'unknown'));
  const addGuesses = (readings: Reading[]): Reading[] =>
    readings.some((reading) => !reading.isAmbiguous) ? readings : [...readings, ...guesses];
  // A base repeats the gross total, which helps when the total is missing or misread.
  const isGrossUncertain =
    entries.some((entry) => entry.isOcr) || grosses.every((gross) => gross.isAmbiguous);
  const bases = listGuesses(isGrossUncertain ? listAmounts(entries, 'stampBase', 'sgkBase') : []);
  // Amounts are read without their sign, and deductions can exceed the pay.
  const netOptions = [...addGuesses(nets), ...nets.map((net) => ({ ...net, amount: -net.amount }))];
  // Some payslips list the absence cut among the deductions, after a gross total that still includes it.
  const absenceCut = sumParts(entries, 'absenceCut')?.amount ?? 0;
  const grossesAfterCut = listGuesses(absenceCut > 0 ? grosses.map(({ amount }) => amount - absenceCut) : []);
  const grossOptions = [...addGuesses(grosses), ...bases, ...grossesAfterCut];

  const isComplete = contributions.sgkWorker && incomeTaxOptions.length > 0 && stampDutyOptions.length > 0;
  const statutoryAmounts = [
    contributions.sgkWorker,
    contributions.unemployment,
    ...incomeTaxOptions,
    ...stampDutyOptions,
  ].map((reading) => reading?.amount);
  const unknownAmounts = listAmounts(entries, 'unknown').filter(
    (amount) => !statutoryAmounts.includes(amount),
  );
  const explanations = listGapExplanations(entries, isComplete ? unknownAmounts : []);

  const balances = listWithholdings(evidence).flatMap((withholding) =>
    grossOptions.flatMap((grossTotal) =>
      netOptions.flatMap((net) => {
        const gap = grossTotal.amount - withholding.total - net.amount;
        const explanation = explanations.get(gap) ?? explanations.get(gap - 1) ?? explanations.get(gap + 1);
        const guessCount = Number(!grosses.includes(grossTotal)) + Number(!nets.includes(net));
        // Without the contributions, the tax base would pass for the gross total.
        const maxAssumptionCount = contributions.sgkWorker ? MAX_ASSUMPTION_COUNT : 0;
        const isValid =
          explanation &&
          withholding.total > 0 &&
          (guessCount === 0 || guessCount + explanation.rank <= maxAssumptionCount);
        return isValid ? { ...withholding, ...explanation, grossTotal, net } : [];
      }),
    ),
  );
  const labelledBalances = balances.filter(({ grossTotal }) => !grossTotal.isAmbiguous);
  const balance = findMinimum(labelledBalances.length > 0 ? labelledBalances : balances, ({ rank }) => rank);
  if (!balance) {
    return undefined;
  }
  // Two unknown lines can be a deduction and the amount paid after it, or two payments.
  const hasConflictingNet =
    listAmounts(entries, 'net').length === 0 &&
    balances.some(({ net, rank }) => rank < 2 && net.amount !== balance.net.amount);
  return {
    ...balance,
    grossTotal: confirmReading(balance.grossTotal, true),
    net: { ...balance.net, isConfirmed: !hasConflictingNet, isAmbiguous: hasConflictingNet },
    isWithholdingConfirmed: true,
  };
}
