import { getContributionRates } from '../payroll/assessment';
import { calculateBracketTax, calculateMinWageTax } from '../payroll/incomeTax';
import { applyRate, type Kurus } from '../payroll/money';
import type { MonthCalculation } from '../payroll/types';
import { changeGrossTotal } from './causes/recalculate';
import { exceedsTolerance, listLineKeys, type SlipAmounts } from './comparison';
import type { ComparisonLineKey } from './comparisonRecord';

/** A payslip line that does not follow from the payslip's own amounts above it. */
export interface Inconsistency {
  key: ComparisonLineKey;
  slipValue: Kurus;
  expectedValue: Kurus;
}

/** Returns what each line should be given the printed lines that it derives from, so that an error counts once. */
function deriveExpectedAmounts(calculation: MonthCalculation, slip: SlipAmounts): SlipAmounts {
  const { input, opening, result } = calculation;
  const { sgkWorkerRate, unemploymentRate } = getContributionRates(input);
  const sgkBase = slip.sgkBase ?? result.sgkBase;
  const sgkWorker = applyRate(sgkBase, sgkWorkerRate);
  const unemployment = applyRate(sgkBase, unemploymentRate);
  const contributions =
    slip.contributionTotal ?? (slip.sgkWorker ?? sgkWorker) + (slip.unemployment ?? unemployment);

  const derivedTaxBase = Math.max(0, result.taxBase + result.sgkWorker + result.unemployment - contributions);
  const isAppTaxBase = slip.taxBase !== undefined && !exceedsTolerance(slip.taxBase - result.taxBase);
  const taxBase = slip.taxBase ?? derivedTaxBase;
  const { cumulativeBase } = opening;
  const fullTax = calculateBracketTax(input.statutory.brackets, cumulativeBase, cumulativeBase + taxBase);
  const printedFullTax = slip.taxBeforeExemption ?? fullTax;
  const exemption = Math.min(printedFullTax, calculateMinWageTax(input));
  const incomeTax = Math.max(0, printedFullTax - (slip.minWageTaxExemption ?? exemption));

  const withholdings = contributions + (slip.incomeTax ?? incomeTax) + (slip.stampDuty ?? result.stampDuty);
  return {
    sgkBase: result.sgkBase,
    sgkWorker,
    unemployment,
    contributionTotal: sgkWorker + unemployment,
    taxBase: isAppTaxBase ? result.taxBase : derivedTaxBase,
    taxBeforeExemption: fullTax,
    minWageTaxExemption: exemption,
    incomeTax,
    stampDuty: result.stampDuty,
    // Without the other deductions, any net amount is possible.
    net:
      slip.otherDeductions === undefined
        ? undefined
        : result.grossTotal - withholdings - slip.otherDeductions,
  };
}

/** Checks the payslip's SGK, taxes and net pay against its own gross total, under the rules of `calculation`. */
export function auditPayslip(calculation: MonthCalculation, slip: SlipAmounts): Inconsistency[] {
  if (slip.grossTotal === undefined) {
    return [];
  }
  const expectedAmounts = deriveExpectedAmounts(changeGrossTotal(calculation, slip.grossTotal), slip);
  return listLineKeys(slip).flatMap((key) => {
    const slipValue = slip[key];
    const expectedValue = expectedAmounts[key];
    return slipValue !== undefined &&
      expectedValue !== undefined &&
      exceedsTolerance(slipValue - expectedValue)
      ? [{ key, slipValue, expectedValue }]
      : [];
  });
}
