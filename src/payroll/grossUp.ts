import { assessEarnings, type AssessmentContext, createWageEarnings, type Earnings } from './assessment';
import type { Kurus } from './money';

/**
 * Returns by bisection an amount at which `calculateNet` reaches `targetNet`. One kuruş of gross adds at most
 * one kuruş of net, so the step that crosses the target lands on it exactly.
 */
function solveAmount(calculateNet: (amount: Kurus) => Kurus, targetNet: Kurus): Kurus {
  const initialShortfall = targetNet - calculateNet(0);
  if (initialShortfall <= 0) {
    return 0;
  }
  let lowerBound = 0;
  let upperBound = initialShortfall;
  while (calculateNet(upperBound) < targetNet) {
    lowerBound = upperBound;
    upperBound *= 2;
  }
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (calculateNet(midpoint) < targetNet) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return upperBound;
}

/** Returns the gross wages whose net, before other deductions, is `netWages`. */
export function solveGrossWages(context: AssessmentContext, netWages: Kurus): Kurus {
  return solveAmount(
    (wages) => assessEarnings(context, createWageEarnings(wages)).netBeforeOtherDeductions,
    netWages,
  );
}

/** Returns the gross amount that, added to `earnings[group]`, raises net pay by `netIncrease`. */
export function solveGrossIncrease(
  context: AssessmentContext,
  earnings: Earnings,
  group: keyof Earnings,
  netIncrease: Kurus,
): Kurus {
  const calculateNet = (grossIncrease: Kurus): Kurus =>
    assessEarnings(context, { ...earnings, [group]: earnings[group] + grossIncrease })
      .netBeforeOtherDeductions;
  return netIncrease === 0 ? 0 : solveAmount(calculateNet, calculateNet(0) + netIncrease);
}
