import type { Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import { findMinimum } from '../layout/statistics';
import { listGapExplanations, readOtherDeductions } from './otherDeductions';
import {
  confirmReading,
  listAmounts,
  listGuesses,
  listReadings,
  matchesAny,
  sumParts,
  type Reading,
} from './readings';
import type { Contributions } from './resolveContributions';
import type { TaxOption } from './taxOptions';

/** A misprint below this share of an exemption or a deduction still shows whether it was applied. */
const MAX_DECISIVE_ERROR_SHARE = 0.45;

const MAX_ASSUMPTION_COUNT = 2;

/** One choice for each statutory deduction. An absent line counts as zero. */
interface Withholding {
  incomeTax?: TaxOption;
  stampDuty?: TaxOption;
  total: Kurus;
}

export interface NetPay extends Omit<Withholding, 'total'> {
  grossTotal?: Reading;
  otherDeductions?: Reading;
  net?: Reading;
  /** True when the contributions and taxes add up to a printed result. */
  isWithholdingConfirmed: boolean;
}

export interface NetPayEvidence {
  contributions: Contributions;
  incomeTaxOptions: TaxOption[];
  stampDutyOptions: TaxOption[];
}

function orAbsent<Option>(options: Option[]): (Option | undefined)[] {
  return options.length > 0 ? options : [undefined];
}

function listWithholdings({
  contributions,
  incomeTaxOptions,
  stampDutyOptions,
}: NetPayEvidence): Withholding[] {
  return contributions.unemploymentAmounts.flatMap((unemployment) =>
    orAbsent(incomeTaxOptions.slice(0, 8)).flatMap((incomeTax) =>
      orAbsent(stampDutyOptions.slice(0, 8)).map((stampDuty) => ({
        incomeTax,
        stampDuty,
        total:
          (contributions.sgkWorker?.amount ?? 0) +
          unemployment +
          (incomeTax?.amount ?? 0) +
          (stampDuty?.amount ?? 0),
      })),
    ),
  );
}

/** `Brüt Ücret` is the total only when no total is printed and no other earning is. */
function listGrossReadings(entries: Entry[]): Reading[] {
  const totals = listReadings(entries, 'grossTotal');
  const hasOtherEarnings = listAmounts(
    entries,
    'overtimePart',
    'overtimeTotal',
    'extraEarning',
    'absenceCut',
  ).some(Boolean);
  const plainReadings = listReadings(entries, 'plainGross').map((reading) => ({
    ...reading,
    isAmbiguous:
      reading.isAmbiguous || (hasOtherEarnings && !listAmounts(entries, 'sgkBase').includes(reading.amount)),
  }));
  return totals.length > 0 ? totals : plainReadings;
}

/** `Net Ücret` may be the pay before the other deductions, so it counts only without a `Net Ödenen`. */
function listNetReadings(entries: Entry[], hasOtherDeductions: boolean): Reading[] {
  const paidReadings = listReadings(entries, 'net');
  const plainReadings = listReadings(entries, 'plainNet').map((reading) => ({
    ...reading,
    isAmbiguous: reading.isAmbiguous || hasOtherDeductions || reading.amount === 0,
  }));
  return paidReadings.length > 0 ? paidReadings : plainReadings;
}

/** Searches for the choices with which gross pay less all deductions is exactly the net pay. */
function findBalance(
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
  const isGrossDoubtful = entries.some((entry) => entry.isOcr) || grosses.every((gross) => gross.isAmbiguous);
  const bases = listGuesses(isGrossDoubtful ? listAmounts(entries, 'stampBase', 'sgkBase') : []);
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
  const balance = findMinimum(balances, ({ rank }) => rank);
  if (!balance) {
    return undefined;
  }
  // Two unknown lines can be a deduction and the amount paid after it, or two payments.
  const hasRivalNet =
    listAmounts(entries, 'net').length === 0 &&
    balances.some(({ net, rank }) => rank < 2 && net.amount !== balance.net.amount);
  return {
    ...balance,
    grossTotal: confirmReading(balance.grossTotal, true),
    net: { ...balance.net, isConfirmed: !hasRivalNet, isAmbiguous: hasRivalNet },
    isWithholdingConfirmed: true,
  };
}

/** Keeps the options that follow from the printed base, or else those that need no assumption. */
function narrowOptions(options: TaxOption[]): TaxOption[] {
  const confirmedOptions = options.filter((option) => option.isConfirmed);
  return confirmedOptions.length > 0 ? confirmedOptions : options.filter((option) => !option.isSpeculative);
}

function flagCloseCall(
  option: TaxOption | undefined,
  options: TaxOption[],
  error: Kurus,
): TaxOption | undefined {
  if (!option) {
    return undefined;
  }
  const isCloseCall = options.some(
    ({ amount }) =>
      amount !== option.amount && error > Math.abs(amount - option.amount) * MAX_DECISIVE_ERROR_SHARE,
  );
  return { ...option, isAmbiguous: option.isAmbiguous || isCloseCall };
}

/**
 * Chooses the gross pay, the payable taxes, the other deductions and the net pay. When they cannot be made to
 * balance, the payslip or its reading has an error, and the lines are returned as labelled.
 */
export function resolveNetPay(entries: Entry[], evidence: NetPayEvidence): NetPay {
  const labelledOther = readOtherDeductions(entries);
  const otherAmount = labelledOther?.amount ?? 0;
  const grosses = listGrossReadings(entries);
  const nets = listNetReadings(entries, otherAmount > 0);
  const balance = findBalance(entries, evidence, grosses, nets);
  if (balance) {
    return balance;
  }

  // Without a balance, an unknown line may be a further deduction.
  const isSumOfItems = listAmounts(entries, 'otherDeductions').length === 0;
  const mayBeIncomplete = isSumOfItems && listAmounts(entries, 'unknown').some(Boolean);
  const otherDeductions = labelledOther && {
    ...labelledOther,
    isAmbiguous: labelledOther.isAmbiguous || mayBeIncomplete,
  };
  const [grossTotal] = grosses;
  const [net] = nets;
  const subtotals = [
    ...listAmounts(entries, 'statutoryTotal'),
    ...listAmounts(entries, 'deductionTotal').map((amount) => amount - otherAmount),
    ...listAmounts(entries, 'plainNet').map((amount) => (grossTotal?.amount ?? 0) - amount),
  ];
  const subtotalMatch = listWithholdings(evidence).find(({ total }) => matchesAny(total, subtotals));
  if (subtotalMatch) {
    return { ...subtotalMatch, grossTotal, otherDeductions, net, isWithholdingConfirmed: true };
  }

  const incomeTaxOptions = narrowOptions(evidence.incomeTaxOptions);
  const stampDutyOptions = narrowOptions(evidence.stampDutyOptions);
  const measureError = ({ total }: Withholding): Kurus =>
    Math.abs((grossTotal?.amount ?? 0) - total - otherAmount - (net?.amount ?? 0));
  const nearest = findMinimum(
    listWithholdings({ ...evidence, incomeTaxOptions, stampDutyOptions }),
    measureError,
  )!;
  return {
    grossTotal,
    incomeTax: flagCloseCall(nearest.incomeTax, incomeTaxOptions, measureError(nearest)),
    stampDuty: flagCloseCall(nearest.stampDuty, stampDutyOptions, measureError(nearest)),
    otherDeductions,
    net:
      net && nets.length === 1 && measureError(nearest) < otherAmount * MAX_DECISIVE_ERROR_SHARE
        ? { ...net, isAmbiguous: false }
        : net,
    isWithholdingConfirmed: false,
  };
}
