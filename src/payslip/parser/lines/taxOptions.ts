import { applyRate, type Kurus } from '../../../payroll/money';
import type { Entry } from '../entries/entry';
import { listAmounts, listGuesses, listReadings, matchesAny, type Reading } from './readings';
import { calculateTaxAfter, listFlatTaxes, type Statute } from './statute';

/** One way to read the payable amount of a tax. It is confirmed when it follows from the payslip's own base. */
export interface TaxOption extends Reading {
  /** The printed amount from which an exemption was subtracted. */
  amountBeforeExemption?: Kurus;
  /** True when only an exact net pay can justify this option. */
  isSpeculative?: boolean;
}

interface TaxEvidence {
  payable: Reading[];
  /** Labelled without saying whether the exemption is deducted. */
  plain: Reading[];
  beforeExemption: Reading[];
  unlabelledAmounts: Kurus[];
  printedExemptions: Kurus[];
  statutoryExemptions: Kurus[];
  /** The possible results of applying the statutory rate to the printed base. */
  fullTaxes: Kurus[];
}

function listOptions(evidence: TaxEvidence): TaxOption[] {
  const { payable, plain, beforeExemption, printedExemptions, statutoryExemptions, fullTaxes } = evidence;
  const exemptions = printedExemptions.length > 0 ? printedExemptions : statutoryExemptions;
  const results = fullTaxes.flatMap((fullTax) => exemptions.map((exemption) => fullTax - exemption));
  const subtractExemptions = (reading: Reading): TaxOption[] =>
    exemptions.map((exemption) => ({
      ...reading,
      amount: Math.max(reading.amount - exemption, 0),
      // A misread exemption would cancel out of `results`, so it must be the statutory one.
      isConfirmed:
        printedExemptions.length > 0 &&
        matchesAny(reading.amount, fullTaxes) &&
        matchesAny(exemption, statutoryExemptions),
      amountBeforeExemption: reading.amount,
      isSpeculative: printedExemptions.length === 0,
    }));

  const printed = payable.length > 0 ? payable : plain;
  const isPlainPayable = beforeExemption.length > 0 && beforeExemption[0]?.amount !== printed[0]?.amount;
  const isPayablePrinted =
    printed.some((reading) => !reading.isAmbiguous) && (payable.length > 0 || isPlainPayable);
  const guesses = listGuesses(evidence.unlabelledAmounts.filter((amount) => matchesAny(amount, results)));
  const checkResult = (reading: Reading): TaxOption => ({
    ...reading,
    isConfirmed: matchesAny(reading.amount, results),
  });
  return [
    ...printed.map(checkResult),
    ...(isPayablePrinted ? [] : [...printed, ...beforeExemption].flatMap(subtractExemptions)),
    ...(printed.length > 0 ? [] : guesses.map(checkResult)),
  ];
}

/** Returns the printed exemptions, with one that covers both taxes split by the statutory stamp exemption. */
export function findExemptions(entries: Entry[], statute: Statute): { tax: Reading[]; stamp: Kurus[] } {
  const { taxExemptions, stampExemption } = statute;
  const candidates = [
    ...listReadings(entries, 'minWageTaxExemption'),
    ...listGuesses(listAmounts(entries, 'livingAllowance')),
  ];
  const isCombined = ({ amount }: Reading): boolean => matchesAny(amount - stampExemption, taxExemptions);
  const isStamp = ({ amount }: Reading): boolean => matchesAny(amount, [stampExemption]);
  const combined = [...listReadings(entries, 'combinedExemption'), ...candidates.filter(isCombined)].filter(
    ({ amount }) => amount > stampExemption,
  );
  const hasStampExemption = combined.length > 0 || candidates.some(isStamp);
  return {
    tax: [
      ...candidates.filter((reading) => !isCombined(reading) && !isStamp(reading)),
      ...combined.map((reading) => ({
        ...reading,
        amount: reading.amount - stampExemption,
        isAmbiguous: !isCombined(reading),
      })),
    ],
    stamp: [
      ...listReadings(entries, 'stampExemption').map(({ amount }) => amount),
      ...(hasStampExemption ? [stampExemption] : []),
    ],
  };
}

/** Returns the taxes before the exemption that `taxBase` can yield, given the printed cumulative bases. */
export function listFullIncomeTaxes(entries: Entry[], statute: Statute, taxBase: Kurus): Kurus[] {
  const baseStarts = [
    ...listReadings(entries, 'cumulativeBaseStart'),
    ...listReadings(entries, 'cumulativeBaseEnd'),
  ]
    .flatMap(({ amount }) => [amount, amount - taxBase])
    .filter((baseStart) => baseStart >= 0);
  return [
    ...listFlatTaxes(statute, taxBase),
    ...baseStarts.map((baseStart) => calculateTaxAfter(statute, baseStart, taxBase)),
  ];
}

export function listIncomeTaxOptions(entries: Entry[], statute: Statute, fullTaxes: Kurus[]): TaxOption[] {
  return listOptions({
    payable: listReadings(entries, 'incomeTax'),
    plain: listReadings(entries, 'plainIncomeTax'),
    beforeExemption: listReadings(entries, 'taxBeforeExemption'),
    unlabelledAmounts: listAmounts(entries, 'unknown'),
    printedExemptions: findExemptions(entries, statute).tax.map(({ amount }) => amount),
    statutoryExemptions: statute.taxExemptions,
    fullTaxes,
  });
}

export function listStampDutyOptions(entries: Entry[], statute: Statute): TaxOption[] {
  const bases = listAmounts(entries, 'stampBase', 'grossTotal', 'plainGross', 'sgkBase');
  return listOptions({
    payable: listReadings(entries, 'stampDuty'),
    plain: listReadings(entries, 'plainStampDuty'),
    beforeExemption: listReadings(entries, 'stampBeforeExemption'),
    unlabelledAmounts: listAmounts(entries, 'unknown'),
    printedExemptions: findExemptions(entries, statute).stamp,
    statutoryExemptions: [statute.stampExemption],
    fullTaxes: bases.map((base) => applyRate(base, statute.figures.stampRate)),
  });
}
