import { calculateBracketTax, calculateMinWageTax } from './incomeTax';
import { applyRate, type Kurus, multiplyDivide } from './money';
import type { MonthInput, MonthOpening, SgkCarryOver, StatutoryLines, TaxBracket } from './types';

/** Every month counts as 30 days for pay and contributions. Law 5510, Art. 80. */
export const PAYROLL_MONTH_DAY_COUNT = 30;

/** A month's gross earnings, grouped by how SGK and tax treat them. */
export interface Earnings {
  wages: Kurus;
  /** Premium and bonus pay, whose excess over the SGK ceiling carries over. */
  bonuses: Kurus;
  /** Meal pay that qualifies for the daily exemption. */
  mealPay: Kurus;
  nonTaxable: Kurus;
}

/** The constants of one month, computed once so that a gross-up can assess many amounts cheaply. */
export interface AssessmentContext {
  brackets: TaxBracket[];
  cumulativeBaseStart: Kurus;
  sgkCarryOver: SgkCarryOver;
  sgkCeiling: Kurus;
  sgkWorkerRate: number;
  unemploymentRate: number;
  stampRate: number;
  mealSgkLimit: Kurus;
  mealTaxLimit: Kurus;
  /** The disability allowance and union dues. */
  taxAllowances: Kurus;
  minWageTax: Kurus;
  minWageStampDuty: Kurus;
}

export function createWageEarnings(wages: Kurus): Earnings {
  return { wages, bonuses: 0, mealPay: 0, nonTaxable: 0 };
}

export function getContributionRates({
  rules,
  statutory,
}: MonthInput): Pick<AssessmentContext, 'sgkWorkerRate' | 'unemploymentRate'> {
  return rules.isRetired
    ? { sgkWorkerRate: statutory.sgkRetiredWorkerRate, unemploymentRate: 0 }
    : { sgkWorkerRate: statutory.sgkWorkerRate, unemploymentRate: statutory.unemploymentRate };
}

export function getDisabilityAllowance({ rules, statutory }: MonthInput): Kurus {
  return rules.disabilityDegree === null ? 0 : statutory.disabilityAllowance[rules.disabilityDegree];
}

/** Returns the context of a full month with no union dues. */
export function createAssessmentContext(input: MonthInput, opening: MonthOpening): AssessmentContext {
  const { statutory } = input;
  const { sgkWorkerRate, unemploymentRate } = getContributionRates(input);
  // A month's meal items share one limit, on the largest day count.
  const mealDayCount = Math.max(
    0,
    ...input.items.map((item) => (item.taxable ? (item.mealDayCount ?? 0) : 0)),
  );
  return {
    brackets: statutory.brackets,
    cumulativeBaseStart: opening.cumulativeBase,
    sgkCarryOver: opening.sgkCarryOver,
    sgkCeiling: statutory.sgkCeiling,
    sgkWorkerRate,
    unemploymentRate,
    stampRate: statutory.stampRate,
    mealSgkLimit: statutory.dailyMealSgkExemption * mealDayCount,
    mealTaxLimit: statutory.dailyMealTaxExemption * mealDayCount,
    taxAllowances: getDisabilityAllowance(input),
    minWageTax: calculateMinWageTax(input),
    minWageStampDuty: applyRate(statutory.minWageGross, statutory.stampRate),
  };
}

/** Scales the SGK ceiling of a full-month context to `sgkDayCount` days. Law 5510, Art. 82. */
export function prorateSgkCeiling(
  fullMonthContext: AssessmentContext,
  sgkDayCount: number,
): AssessmentContext {
  if (sgkDayCount === PAYROLL_MONTH_DAY_COUNT) {
    return fullMonthContext;
  }
  const sgkCeiling = multiplyDivide(fullMonthContext.sgkCeiling, sgkDayCount, PAYROLL_MONTH_DAY_COUNT);
  return { ...fullMonthContext, sgkCeiling };
}

function calculateSgkWages(context: AssessmentContext, earnings: Earnings): Kurus {
  return earnings.wages + Math.max(0, earnings.mealPay - context.mealSgkLimit);
}

/** Returns the contributions and taxes on `earnings`. */
export function assessEarnings(context: AssessmentContext, earnings: Earnings): StatutoryLines {
  const { wages, bonuses, mealPay, nonTaxable } = earnings;
  const grossTotal = wages + bonuses + mealPay + nonTaxable;
  const taxableEarnings = wages + bonuses + Math.max(0, mealPay - context.mealTaxLimit);
  const carryOver = context.sgkCarryOver.older + context.sgkCarryOver.newer;

  const sgkBase = Math.min(context.sgkCeiling, calculateSgkWages(context, earnings) + carryOver + bonuses);
  const sgkWorker = applyRate(sgkBase, context.sgkWorkerRate);
  const unemployment = applyRate(sgkBase, context.unemploymentRate);

  // Contributions on tax-exempt meal pay are not deductible.
  const deductibleBase = taxableEarnings + carryOver;
  const deductibleContributions =
    deductibleBase < sgkBase
      ? applyRate(deductibleBase, context.sgkWorkerRate) + applyRate(deductibleBase, context.unemploymentRate)
      : sgkWorker + unemployment;
  const taxBase = Math.max(0, taxableEarnings - deductibleContributions - context.taxAllowances);
  const cumulativeBaseEnd = context.cumulativeBaseStart + taxBase;
  const taxBeforeExemption = calculateBracketTax(
    context.brackets,
    context.cumulativeBaseStart,
    cumulativeBaseEnd,
  );
  const minWageTaxExemption = Math.min(taxBeforeExemption, context.minWageTax);
  const incomeTax = taxBeforeExemption - minWageTaxExemption;

  const stampBeforeExemption = applyRate(taxableEarnings, context.stampRate);
  const minWageStampExemption = Math.min(stampBeforeExemption, context.minWageStampDuty);
  const stampDuty = stampBeforeExemption - minWageStampExemption;

  return {
    grossTotal,
    taxableEarnings,
    sgkBase,
    sgkWorker,
    unemployment,
    deductibleContributions,
    taxBase,
    cumulativeBaseEnd,
    taxBeforeExemption,
    minWageTaxExemption,
    incomeTax,
    minWageStampExemption,
    stampDuty,
    netBeforeOtherDeductions: grossTotal - sgkWorker - unemployment - incomeTax - stampDuty,
  };
}

/**
 * Returns the carry-over for the next month. The ceiling is filled by wages, then carry-over, oldest first,
 * then this month's bonuses. What remains of the older carry-over lapses. Law 5510, Art. 80.
 */
export function calculateSgkCarryOverEnd(context: AssessmentContext, earnings: Earnings): SgkCarryOver {
  const { older, newer } = context.sgkCarryOver;
  const capacityAfterOlder = Math.max(0, context.sgkCeiling - calculateSgkWages(context, earnings) - older);
  const capacityAfterNewer = Math.max(0, capacityAfterOlder - newer);
  return {
    older: Math.max(0, newer - capacityAfterOlder),
    newer: Math.max(0, earnings.bonuses - capacityAfterNewer),
  };
}
