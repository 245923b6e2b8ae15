import type { Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import type { Concept } from '../labels/labelRules';
import {
  confirmReading,
  listAmounts,
  listGuesses,
  listReadings,
  listSubsetSums,
  matchesAny,
  sumParts,
  type Reading,
} from './readings';

/** Earnings further from the gross total are net amounts or lack a part, rather than being misprinted. */
const MAX_MISPRINT_SHARE = 0.1;

export interface Earnings {
  basePay?: Reading;
  absenceCut?: Reading;
  overtimeTotal?: Reading;
  /** True when the earnings add up to the gross total. */
  isBalanced: boolean;
}

/** Returns the readings of a line that is printed as a total, as parts, or as both. */
function listLineReadings(entries: Entry[], totalConcept: Concept, partConcept: Concept): Reading[] {
  const totals = listReadings(entries, totalConcept);
  const partSum = sumParts(entries, partConcept);
  if (!partSum) {
    return totals;
  }
  const parts = listAmounts(entries, partConcept).filter(Boolean);
  // A total whose label reads like that of a part.
  const subtotals = parts.filter((part) => parts.length > 1 && matchesAny(part, [partSum.amount - part]));
  if (totals.length === 0) {
    return [...subtotals.map((amount) => ({ ...partSum, amount })).slice(0, 1), partSum];
  }
  // `Normal Kazanç` is the whole base pay on some payslips, and one of its parts on others.
  return [
    ...totals.map((total) => ({ ...total, isConfirmed: matchesAny(total.amount, [partSum.amount]) })),
    ...listGuesses([totals[0]!.amount + partSum.amount]),
    // The parts replace a total only when it may be misread.
    ...listGuesses(entries.some((entry) => entry.isOcr) ? [partSum.amount] : []),
  ];
}

/** Returns the other base pays that the labels allow, which count only when the earnings add up with them. */
function listBasePayGuesses(entries: Entry[], basePay: Kurus): Reading[] {
  const [firstPart = 0] = listAmounts(entries, 'basePart');
  // `Raporlu Gün` may be pay rather than a cut, and `Temel Ücret` the contract rate above the month's parts.
  return listGuesses([
    ...listAmounts(entries, 'absenceCut').map((amount) => basePay + amount),
    basePay - firstPart,
  ]);
}

/** Chooses the base pay, the absence cut and the overtime so that the earnings add up to `grossTotal`. */
export function resolveEarnings(entries: Entry[], grossTotal: Kurus | undefined): Earnings {
  const baseReadings = listLineReadings(entries, 'basePay', 'basePart');
  const overtimeReadings = listLineReadings(entries, 'overtimeTotal', 'overtimePart');
  const contractRates = listAmounts(entries, 'contractRate', 'plainGross');
  const cutSum = sumParts(entries, 'absenceCut');
  const cut = cutSum?.amount ? cutSum : undefined;
  // The contract rate is this month's pay only when the earnings add up with it.
  const baseOptions =
    baseReadings.length > 0
      ? [...baseReadings, ...listBasePayGuesses(entries, baseReadings[0]!.amount)]
      : listGuesses(contractRates);
  const overtimeSums = listSubsetSums(listAmounts(entries, 'overtimeHoursOrPay')).slice(1);
  const overtimeOptions = [
    ...(overtimeReadings.length > 0 ? overtimeReadings : [undefined]),
    ...listGuesses(overtimeSums.map((sum) => sum + (overtimeReadings[0]?.amount ?? 0))),
  ];
  const extras = listAmounts(entries, 'extraEarning');

  const findBalance = (extraSums: Kurus[]): Earnings | undefined => {
    for (const basePay of baseOptions) {
      for (const overtimeTotal of overtimeOptions) {
        for (const absenceCut of cut ? [undefined, cut] : [undefined]) {
          const wages = basePay.amount - (absenceCut?.amount ?? 0) + (overtimeTotal?.amount ?? 0);
          if (extraSums.some((extraSum) => matchesAny(wages + extraSum, [grossTotal ?? 0]))) {
            return { basePay, overtimeTotal, absenceCut, isBalanced: true };
          }
        }
      }
    }
    return undefined;
  };

  const balance = findBalance(listSubsetSums(extras));
  if (balance) {
    // A gross total alone says nothing of the base pay when other earnings are printed.
    const mayHaveOtherEarnings = listAmounts(entries, 'extraEarning', 'unknown').some(Boolean);
    const isRepeatedTotal =
      baseReadings.length === 0 && balance.basePay?.amount === grossTotal && mayHaveOtherEarnings;
    return {
      basePay: isRepeatedTotal ? undefined : confirmReading(balance.basePay, true),
      absenceCut: confirmReading(balance.absenceCut, true),
      overtimeTotal: confirmReading(balance.overtimeTotal, true),
      isBalanced: true,
    };
  }

  // An unknown label may be a misread part of either line, so a sum of parts stays unconfirmed.
  const looseBalance = findBalance(listSubsetSums([...extras, ...listAmounts(entries, 'unknown')]));
  const { basePay, overtimeTotal, absenceCut } = looseBalance ?? {
    basePay: baseOptions.find(({ amount }) => baseReadings.length > 0 || amount !== grossTotal),
    overtimeTotal: overtimeReadings[0],
    absenceCut: cut && { ...cut, isAmbiguous: true },
  };
  const isBalanced = looseBalance !== undefined;
  const wages = (basePay?.amount ?? NaN) + (overtimeTotal?.amount ?? 0);
  const exceedsMisprintShare = listSubsetSums(extras).every(
    (extraSum) => Math.abs((wages + extraSum) / (grossTotal ?? NaN) - 1) > MAX_MISPRINT_SHARE,
  );
  if (!isBalanced && exceedsMisprintShare) {
    const flagAmbiguous = (reading?: Reading): Reading | undefined =>
      reading && { ...reading, isAmbiguous: true };
    return {
      basePay: flagAmbiguous(basePay),
      overtimeTotal: flagAmbiguous(overtimeTotal),
      absenceCut,
      isBalanced,
    };
  }
  const confirmTotal = (reading: Reading | undefined, totals: Kurus[]): Reading | undefined =>
    confirmReading(reading, isBalanced && totals.includes(reading?.amount ?? 0));
  return {
    basePay: confirmTotal(basePay, [...listAmounts(entries, 'basePay'), ...contractRates]),
    overtimeTotal: confirmTotal(overtimeTotal, listAmounts(entries, 'overtimeTotal')),
    absenceCut: confirmReading(absenceCut, isBalanced),
    isBalanced,
  };
}
