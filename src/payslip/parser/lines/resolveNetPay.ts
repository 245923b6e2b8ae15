import type { Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import { findMinimum } from '../layout/statistics';
import { findBalance } from './findBalance';
import { readOtherDeductions } from './otherDeductions';
import { listAmounts, listReadings, matchesAny, type Reading } from './readings';
import type { TaxOption } from './taxOptions';
import { listWithholdings, type NetPay, type NetPayEvidence, type Withholding } from './withholding';

/** A misprint below this share of an exemption or a deduction still shows whether it was applied. */
const MAX_DECISIVE_ERROR_SHARE = 0.45;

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

/** Keeps the options that follow from the printed base, or else those that need no assumption. */
function narrowOptions(options: TaxOption[]): TaxOption[] {
  const confirmedOptions = options.filter((option) => option.isConfirmed);
  return confirmedOptions.length > 0 ? confirmedOptions : options.filter((option) => !option.isSpeculative);
}

function flagAmbiguousOption(
  option: TaxOption | undefined,
  options: TaxOption[],
  error: Kurus,
): TaxOption | undefined {
  if (!option) {
    return undefined;
  }
  const hasCloseAlternative = options.some(
    ({ amount }) =>
      amount !== option.amount && error > Math.abs(amount - option.amount) * MAX_DECISIVE_ERROR_SHARE,
  );
  return { ...option, isAmbiguous: option.isAmbiguous || hasCloseAlternative };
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

  const [grossTotal] = grosses;
  const [net] = nets;
  const measureError = ({ total }: Withholding): Kurus =>
    Math.abs((grossTotal?.amount ?? 0) - total - otherAmount - (net?.amount ?? 0));
  const isSumOfItems = listAmounts(entries, 'otherDeductions').length === 0;
  // Without a balance, an unknown line may be a further deduction.
  const hasUnknownLine = listAmounts(entries, 'unknown').some(Boolean);
  // An error that equals a printed amount shows that its line is wrongly in the sum, or wrongly left out.
  const unmappedEntries = entries.filter((entry) => !entry.isMapped);
  const hasMisclassifiedLine =
    net?.isAmbiguous === false &&
    listWithholdings(evidence).some((withholding) =>
      matchesAny(measureError(withholding), listAmounts(unmappedEntries, 'deductionItem', 'ignored')),
    );
  const otherDeductions = labelledOther && {
    ...labelledOther,
    isAmbiguous: labelledOther.isAmbiguous || (isSumOfItems && (hasUnknownLine || hasMisclassifiedLine)),
  };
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
  const nearest = findMinimum(
    listWithholdings({ ...evidence, incomeTaxOptions, stampDutyOptions }),
    measureError,
  )!;
  const error = measureError(nearest);
  const isNetAfterDeductions = nets.length === 1 && error < otherAmount * MAX_DECISIVE_ERROR_SHARE;
  return {
    grossTotal,
    incomeTax: flagAmbiguousOption(nearest.incomeTax, incomeTaxOptions, error),
    stampDuty: flagAmbiguousOption(nearest.stampDuty, stampDutyOptions, error),
    otherDeductions,
    net: net && isNetAfterDeductions ? { ...net, isAmbiguous: false } : net,
    isWithholdingConfirmed: false,
  };
}
