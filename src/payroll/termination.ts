import { createDateKey, createMonthKey, type DateKey, getMonthKey, getMonthNumber, getYear } from './dates';
import { calculateBracketTax, listBracketSlices } from './incomeTax';
import { Ledger } from './ledger';
import { applyRate, type Kurus, multiplyDivide } from './money';
import { findSubstituteTableYear, getEarliestTableYear, projectTaxTables } from './projectedTables';
import { getServiceCompletionDate, measureServiceLength, type ServiceLength } from './serviceLength';
import { type DatedFigure, getFigureOnDate, type TaxTables } from './taxTables';
import type { MonthCalculation } from './types';
import { calculateDailyPay } from './wages';

const SEVERANCE_MIN_MONTH_COUNT = 12;
const DAYS_PER_YEAR = 365;

export interface TerminationInput {
  endDate: DateKey;
  grossSalary: Kurus;
  regularExtrasAmount: Kurus;
  /** Used only when the tables lack the ceiling of `endDate`. */
  enteredCeiling: Kurus | null;
}

interface SeveranceCeiling {
  amount: Kurus;
  source: 'published' | 'lastKnown' | 'entered';
}

interface SeverancePay {
  /** The date on which one year of service is complete. Before it, every amount is 0. */
  eligibilityDate: DateKey;
  isEligible: boolean;
  ceiling: SeveranceCeiling;
  /** The basis, capped at the ceiling. */
  amountPerYear: Kurus;
  isCapped: boolean;
  /** True when the tables lack a ceiling that the result depends on. */
  needsCeiling: boolean;
  /** True when the last known ceiling caps the basis, so that the actual amount can be higher. */
  isMinimum: boolean;
  gross: Kurus;
  stampDuty: Kurus;
  net: Kurus;
}

interface NoticePay {
  weekCount: number;
  dayCount: number;
  gross: Kurus;
  /** The end month's cumulative base, on top of which `gross` is taxed. */
  cumulativeBase: Kurus;
  taxRatePercents: number[];
  incomeTax: Kurus;
  stampDuty: Kurus;
  net: Kurus;
}

export interface Termination {
  service: ServiceLength;
  /** The gross salary plus the regular extras. */
  basis: Kurus;
  stampRatePercent: number;
  severance: SeverancePay;
  notice: NoticePay;
  totalNet: Kurus;
  /** The year of the tables used, when the end date's year has none. */
  substituteTableYear: number | null;
}

type EndDateError = 'beforeEmployment' | 'beforeTables';

export function findEndDateError({ records, tables }: Ledger, endDate: DateKey): EndDateError | undefined {
  if (endDate < records.profile.employmentStart) {
    return 'beforeEmployment';
  }
  return getYear(endDate) < getEarliestTableYear(tables) ? 'beforeTables' : undefined;
}

/** Returns a ledger that can calculate the month of `endDate`, on the latest tables if its year has none. */
export function extendLedgerTo(ledger: Ledger, endDate: DateKey): Ledger {
  const error = findEndDateError(ledger, endDate);
  if (error !== undefined) {
    throw new RangeError(`endDate ${endDate} is refused: ${error}`);
  }
  const year = getYear(endDate);
  return year in ledger.tables ? ledger : new Ledger(ledger.records, projectTaxTables(ledger.tables, [year]));
}

function listKnownCeilings(tables: TaxTables): DatedFigure[] {
  return Object.values(tables)
    .flatMap((params) => params!.severanceCeiling)
    .filter((figure): figure is DatedFigure => figure.amount !== null);
}

export function getLastKnownCeiling(tables: TaxTables): Kurus {
  return listKnownCeilings(tables).pop()!.amount;
}

/** A ceiling is published for one half year. For a later one, it is only the last known ceiling. */
function getTableCeiling(tables: TaxTables, date: DateKey): SeveranceCeiling {
  const { from, amount } = getFigureOnDate(listKnownCeilings(tables), date);
  const halfYearStart = createDateKey(createMonthKey(getYear(date), getMonthNumber(date) <= 6 ? 1 : 7), 1);
  return { amount, source: from >= halfYearStart ? 'published' : 'lastKnown' };
}

/** Labour Law 4857, Art. 17. */
function getNoticeWeekCount({ completedMonthCount, remainingDayCount }: ServiceLength): number {
  if (completedMonthCount < 6) {
    return 2;
  }
  if (completedMonthCount < 18) {
    return 4;
  }
  const isExactlyThreeYears = completedMonthCount === 36 && remainingDayCount === 0;
  return completedMonthCount < 36 || isExactlyThreeYears ? 6 : 8;
}

/** Notice pay has no ceiling, no SGK contribution and no minimum wage exemption. */
function calculateNoticePay(basis: Kurus, service: ServiceLength, endMonth: MonthCalculation): NoticePay {
  const { brackets, stampRate } = endMonth.input.statutory;
  const cumulativeBase = endMonth.result.cumulativeBaseEnd;
  const weekCount = getNoticeWeekCount(service);
  const dayCount = 7 * weekCount;
  const gross = calculateDailyPay(basis, dayCount);
  const slices = listBracketSlices(brackets, cumulativeBase, cumulativeBase + gross);
  const incomeTax = calculateBracketTax(brackets, cumulativeBase, cumulativeBase + gross);
  const stampDuty = applyRate(gross, stampRate);
  return {
    weekCount,
    dayCount,
    gross,
    cumulativeBase,
    taxRatePercents: slices.map((slice) => slice.ratePercent),
    incomeTax,
    stampDuty,
    net: gross - incomeTax - stampDuty,
  };
}

/** Thirty days' pay per year of service, up to the ceiling, less stamp duty only. Law 1475, Art. 14. */
function calculateSeverancePay(
  { records, tables }: Ledger,
  { endDate, enteredCeiling }: TerminationInput,
  { basis, service, stampRate }: { basis: Kurus; service: ServiceLength; stampRate: number },
): SeverancePay {
  const eligibilityDate = getServiceCompletionDate(
    records.profile.employmentStart,
    SEVERANCE_MIN_MONTH_COUNT,
  );
  const isEligible = endDate >= eligibilityDate;
  const tableCeiling = getTableCeiling(tables, endDate);
  const needsCeiling = isEligible && tableCeiling.source === 'lastKnown' && basis > tableCeiling.amount;
  const ceiling: SeveranceCeiling =
    needsCeiling && enteredCeiling !== null ? { amount: enteredCeiling, source: 'entered' } : tableCeiling;
  const amountPerYear = Math.min(basis, ceiling.amount);
  const gross = isEligible ? multiplyDivide(amountPerYear, service.totalDayCount, DAYS_PER_YEAR) : 0;
  const stampDuty = applyRate(gross, stampRate);
  return {
    eligibilityDate,
    isEligible,
    ceiling,
    amountPerYear,
    isCapped: basis > ceiling.amount,
    needsCeiling,
    isMinimum: needsCeiling && enteredCeiling === null,
    gross,
    stampDuty,
    net: gross - stampDuty,
  };
}

/** Throws a `RangeError` for an `endDate` that `findEndDateError` refuses. */
export function calculateTermination(ledger: Ledger, input: TerminationInput): Termination {
  const { endDate } = input;
  const endMonth = extendLedgerTo(ledger, endDate).findCalculation(getMonthKey(endDate))!;
  const { stampRate } = endMonth.input.statutory;
  const service = measureServiceLength(ledger.records.profile.employmentStart, endDate);
  const basis = input.grossSalary + input.regularExtrasAmount;
  const severance = calculateSeverancePay(ledger, input, { basis, service, stampRate });
  const notice = calculateNoticePay(basis, service, endMonth);
  return {
    service,
    basis,
    stampRatePercent: stampRate * 100,
    severance,
    notice,
    totalNet: severance.net + notice.net,
    substituteTableYear: findSubstituteTableYear(ledger.tables, getYear(endDate)),
  };
}
