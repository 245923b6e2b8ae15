import { getMonthNumber, getYear, listMonthsInYear, type MonthKey } from '../../payroll/dates';
import { calculateBracketTax, calculateMinWageTax } from '../../payroll/incomeTax';
import { type Kurus, MAX_AMOUNT } from '../../payroll/money';
import type { MonthCalculation, MonthInput } from '../../payroll/types';
import { exceedsTolerance, getDifference, type SlipAmounts } from '../comparison';
import { type Candidate, RANKS } from './cause';
import { changeCumulativeBase, changeGrossTotal, changeInput } from './recalculate';

function estimateTaxBase(app: MonthCalculation, slip: SlipAmounts): Kurus {
  return slip.taxBase ?? changeGrossTotal(app, slip.grossTotal ?? app.result.grossTotal).result.taxBase;
}

function differsInTax({ result }: MonthCalculation, slip: SlipAmounts): boolean {
  return exceedsTolerance(getDifference(result, slip, 'incomeTax') ?? 0);
}

/** Returns the month on the payslip's printed cumulative base, or undefined if that base is the app's. */
export function findCumulativeBaseCandidate(app: MonthCalculation, slip: SlipAmounts): Candidate | undefined {
  const appBase = app.opening.cumulativeBase;
  if (slip.cumulativeBaseEnd === undefined) {
    return undefined;
  }
  const slipBase = slip.cumulativeBaseEnd - estimateTaxBase(app, slip);
  if (!exceedsTolerance(slipBase - appBase) || (slipBase < 0 && exceedsTolerance(slipBase))) {
    return undefined;
  }
  const cumulativeBase = Math.max(0, slipBase);
  const calculation = changeCumulativeBase(app, cumulativeBase);
  // An amount equal to `appBase` is the base before the month, unless the tax shows that it lacks a month.
  const equalsAppBase = !exceedsTolerance(slip.cumulativeBaseEnd - appBase);
  if (equalsAppBase && (!differsInTax(app, slip) || differsInTax(calculation, slip))) {
    return undefined;
  }
  return {
    cause: { kind: 'cumulativeBase', appBase, slipBase: cumulativeBase },
    calculation,
    rank: RANKS.whole,
    originKeys: [equalsAppBase ? 'incomeTax' : 'cumulativeBaseEnd'],
  };
}

/** Bisects for a cumulative base that gives the payslip's tax. January has none to vary. */
function findUnknownBaseCandidate(app: MonthCalculation, slip: SlipAmounts): Candidate | undefined {
  const { input } = app;
  if (
    slip.cumulativeBaseEnd !== undefined ||
    slip.incomeTax === undefined ||
    getMonthNumber(input.month) === 1
  ) {
    return undefined;
  }
  const taxBase = estimateTaxBase(app, slip);
  const targetTax = slip.taxBeforeExemption ?? slip.incomeTax + calculateMinWageTax(input);
  let lowerBound = 0;
  let upperBound = MAX_AMOUNT;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    // A tolerance of one kuruş stops the search in the right bracket when the payslip rounds its tax up.
    if (calculateBracketTax(input.statutory.brackets, midpoint, midpoint + taxBase) < targetTax - 1) {
      lowerBound = midpoint + 1;
    } else {
      upperBound = midpoint;
    }
  }
  return {
    cause: { kind: 'unknownCumulativeBase' },
    calculation: changeCumulativeBase(app, lowerBound),
    rank: RANKS.arbitrary,
    originKeys: ['incomeTax'],
  };
}

/** Returns `input` with the minimum wage exemption of `month`, or with none when `month` is null. */
function replaceExemption(input: MonthInput, month: MonthKey | null): MonthInput {
  const { statutory, rules } = input;
  const minWageGross = month === null ? 0 : statutory.minWageGross;
  const earlierMinWages = Array.from(
    { length: month === null ? 0 : getMonthNumber(month) - 1 },
    (_, index) => statutory.earlierMinWages[index] ?? minWageGross,
  );
  return {
    ...input,
    rules: { ...rules, exemptionBasis: 'calendarYear' },
    statutory: { ...statutory, minWageGross, earlierMinWages },
  };
}

/** Lists each distinct exemption of the year once, under the nearest month that has it. */
function listExemptionCandidates(app: MonthCalculation): Candidate[] {
  const getDistance = (month: MonthKey): number =>
    Math.abs(getMonthNumber(month) - getMonthNumber(app.input.month));
  const months = listMonthsInYear(getYear(app.input.month)).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const seenExemptions = new Set([calculateMinWageTax(app.input)]);
  const candidates: Candidate[] = [];
  for (const month of [...months, null]) {
    const input = replaceExemption(app.input, month);
    const exemption = calculateMinWageTax(input);
    if (!seenExemptions.has(exemption)) {
      seenExemptions.add(exemption);
      candidates.push({
        cause: { kind: 'exemption', month },
        calculation: changeInput(app, input),
        rank: RANKS.whole,
        originKeys: ['minWageTaxExemption', 'incomeTax'],
      });
    }
  }
  return candidates;
}

export function listTaxCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const baseCandidate = findCumulativeBaseCandidate(app, slip) ?? findUnknownBaseCandidate(app, slip);
  return [...listExemptionCandidates(app), ...(baseCandidate ? [baseCandidate] : [])];
}
