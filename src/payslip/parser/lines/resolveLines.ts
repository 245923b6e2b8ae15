import type { MonthKey } from '../../../payroll/dates';
import type { Kurus } from '../../../payroll/money';
import { PAYSLIP_LINE_KEYS, type ParsedPayslip, type PayslipLineKey } from '../../types';
import type { Entry } from '../entries/entry';
import {
  chooseReading,
  confirmReading,
  listAmounts,
  listGuesses,
  listReadings,
  matchesAny,
  type Reading,
} from './readings';
import { resolveContributions } from './resolveContributions';
import { resolveEarnings } from './resolveEarnings';
import { resolveNetPay } from './resolveNetPay';
import { resolveCumulativeBase, resolveTaxBase } from './resolveTaxBases';
import { findStatute, type Statute } from './statute';
import {
  findExemptions,
  listFullIncomeTaxes,
  listIncomeTaxOptions,
  listStampDutyOptions,
} from './taxOptions';
import type { NetPay } from './withholding';

type Readings = Partial<Record<PayslipLineKey, Reading>>;

const CORE_LINE_KEYS: PayslipLineKey[] = ['grossTotal', 'sgkWorker', 'incomeTax', 'stampDuty', 'net'];
const MIN_UNMATCHED_AMOUNT_COUNT = 3;
const MIN_WORKER_RATE = 0.07;
const MAX_WORKER_RATE = 0.16;

/** Beyond these shares of the gross total, an amount may belong to another label, even if the sums hold. */
const PLAUSIBLE_SHARES: Partial<Record<PayslipLineKey, [min: number, max: number]>> = {
  basePay: [0.02, 30],
  overtimeTotal: [0, 0.9],
  sgkBase: [0.05, 10],
  sgkWorker: [0.005, 0.19],
  unemployment: [0, 0.018],
  taxBase: [0.05, 1.1],
  incomeTax: [0, 0.42],
  taxBeforeExemption: [0, 0.42],
  minWageTaxExemption: [0, 0.27],
  stampDuty: [0, 0.012],
  otherDeductions: [0, 0.5],
  net: [0.15, 1.2],
};

/** The tax before the exemption, the exemption and the payable tax confirm each other. */
function resolveExemption(
  entries: Entry[],
  statute: Statute,
  { incomeTax, isWithholdingConfirmed }: NetPay,
  fullTaxes: Kurus[],
): Pick<Readings, 'taxBeforeExemption' | 'minWageTaxExemption'> {
  const payable = incomeTax?.amount ?? 0;
  // A payable tax that was derived from the other two proves nothing about them.
  const isPayableIndependent = incomeTax?.amountBeforeExemption === undefined || isWithholdingConfirmed;
  const knownPayable = incomeTax && isPayableIndependent ? payable : NaN;
  const exemptions = findExemptions(entries, statute).tax;
  const labelledReadings = listReadings(entries, 'taxBeforeExemption');
  const plainReadings = listReadings(entries, 'plainIncomeTax').filter(
    (reading) => incomeTax && reading.amount > payable && !reading.isAmbiguous,
  );
  const subtractedReadings = listGuesses([incomeTax?.amountBeforeExemption ?? 0]);
  const taxBeforeExemption = chooseReading(
    labelledReadings.length > 0 ? labelledReadings : [...plainReadings, ...subtractedReadings],
    [...fullTaxes, ...exemptions.map(({ amount }) => knownPayable + amount)],
  );
  const differences = [taxBeforeExemption?.amount ?? 0, ...fullTaxes].map(
    (fullTax) => fullTax - knownPayable,
  );
  const exemption = chooseReading(exemptions, [...differences, ...statute.taxExemptions]);
  // When no tax is payable, the printed exemption may be the statutory limit, or include the stamp duty's.
  const mayExceedTax =
    exemption && knownPayable === 0 && fullTaxes.length > 0 && !matchesAny(exemption.amount, differences);
  return {
    taxBeforeExemption,
    minWageTaxExemption: mayExceedTax ? { ...exemption, isConfirmed: false, isAmbiguous: true } : exemption,
  };
}

function isPlausible(key: PayslipLineKey, amount: Kurus, grossTotal = 0): boolean {
  const [minShare, maxShare] = PLAUSIBLE_SHARES[key] ?? [0, Infinity];
  return grossTotal === 0 || (amount >= grossTotal * minShare && amount <= grossTotal * maxShare);
}

/** Returns whether so much is unexplained that labels may have been paired with the wrong amounts. */
function isLayoutAmbiguous(entries: Entry[], readings: Readings): boolean {
  const unmatchedAmounts = listAmounts(entries, 'unknown', 'plainBase', 'plainShare').filter(Boolean);
  const lacksCoreLine = CORE_LINE_KEYS.some((key) => !readings[key] || readings[key].isAmbiguous);
  return unmatchedAmounts.length >= MIN_UNMATCHED_AMOUNT_COUNT && lacksCoreLine && !readings.net?.isConfirmed;
}

/** OCR can add the same digit to several amounts, such as a 1 for `₺`, which sums do not reveal. */
function hasScaleError({ sgkBase, sgkWorker, net }: Readings): boolean {
  const rate = (sgkWorker?.amount ?? NaN) / (sgkBase?.amount ?? NaN);
  return (rate < MIN_WORKER_RATE || rate > MAX_WORKER_RATE) && !sgkWorker?.isConfirmed && !net?.isConfirmed;
}

/** A text layer is exact, so a clear label suffices. A recognized amount also needs arithmetic to agree. */
function toParsedLines(entries: Entry[], readings: Readings): ParsedPayslip['lines'] {
  const isOcr = entries.some((entry) => entry.isOcr);
  const areLabelsReliable = !isOcr && !isLayoutAmbiguous(entries, readings);
  const isArithmeticReliable = !(isOcr && hasScaleError(readings));
  const lines: ParsedPayslip['lines'] = {};
  for (const key of PAYSLIP_LINE_KEYS) {
    const reading = readings[key];
    if (reading) {
      const isInRange = isPlausible(key, reading.amount, readings.grossTotal?.amount);
      const isClear = areLabelsReliable && !reading.isAmbiguous && isInRange;
      const isProven = isArithmeticReliable && reading.isConfirmed && (isInRange || !isOcr);
      lines[key] = { amount: reading.amount, isUncertain: !isClear && !isProven };
    }
  }
  return lines;
}

/** Chooses the amount of each line from the entries of one payslip. */
export function resolveLines(
  entries: Entry[],
  month: MonthKey | null,
): Pick<ParsedPayslip, 'lines' | 'isUnemploymentMerged'> {
  const statute = findStatute(month);
  const contributions = resolveContributions(entries, statute);
  const taxBase = resolveTaxBase(entries, contributions);
  const fullTaxes = taxBase ? listFullIncomeTaxes(entries, statute, taxBase.amount) : [];
  const netPay = resolveNetPay(entries, {
    contributions,
    incomeTaxOptions: listIncomeTaxOptions(entries, statute, fullTaxes),
    stampDutyOptions: listStampDutyOptions(entries, statute),
  });
  const { grossTotal, incomeTax, isWithholdingConfirmed } = netPay;
  const earnings = resolveEarnings(entries, grossTotal?.amount);
  const exemption = resolveExemption(entries, statute, netPay, fullTaxes);

  const exemptions = exemption.minWageTaxExemption
    ? [exemption.minWageTaxExemption.amount]
    : statute.taxExemptions;
  const printedFullTaxes = exemption.taxBeforeExemption
    ? [exemption.taxBeforeExemption.amount]
    : exemptions.flatMap((amount) => (incomeTax?.amount ? incomeTax.amount + amount : []));
  const confirmedTaxBase = confirmReading(
    taxBase,
    printedFullTaxes.some((tax) => matchesAny(tax, fullTaxes)),
  );
  const isGrossRepeated = matchesAny(grossTotal?.amount ?? 0, listAmounts(entries, 'sgkBase', 'stampBase'));

  const readings: Readings = {
    ...contributions,
    ...netPay,
    ...earnings,
    ...exemption,
    grossTotal: confirmReading(grossTotal, earnings.isBalanced || isGrossRepeated),
    sgkBase: confirmReading(contributions.sgkBase, contributions.sgkBase?.amount === grossTotal?.amount),
    sgkWorker: confirmReading(contributions.sgkWorker, isWithholdingConfirmed),
    unemployment: confirmReading(contributions.unemployment, isWithholdingConfirmed),
    incomeTax: confirmReading(incomeTax, isWithholdingConfirmed),
    stampDuty: confirmReading(netPay.stampDuty, isWithholdingConfirmed),
    taxBase: confirmedTaxBase,
    cumulativeBaseEnd: resolveCumulativeBase(entries, {
      month,
      statute,
      taxBase: confirmedTaxBase,
      basePay: earnings.basePay,
      fullTaxes: printedFullTaxes,
    }),
  };
  return {
    lines: toParsedLines(entries, readings),
    isUnemploymentMerged: contributions.isUnemploymentMerged,
  };
}
