import { assessEarnings, type AssessmentContext, createWageEarnings, type Earnings } from './assessment';
import type { Kurus } from './money';

/** Below the net share of a kuruş at the top rate. It keeps rounding from flattening a secant. */
const MIN_SLOPE = 0.25;

/**
 * Returns an amount at which `calculateNet` equals `targetNet`, by bisection. Net pay is piecewise linear in gross
 * pay, so the interval is split at the secant's estimate where possible, which takes about 6 steps instead of 24.
 * One kuruş of gross adds at most one kuruş of net, so the search cannot step over the target.
 */
function solveAmount(calculateNet: (amount: Kurus) => Kurus, targetNet: Kurus): Kurus {
  let amount = 0;
  let net = calculateNet(amount);
  if (net >= targetNet) {
    return amount;
  }
  let lowerBound = 0;
  let upperBound = Infinity;
  let slope = 1;
  while (net !== targetNet && upperBound - lowerBound > 1) {
    const estimate = amount + Math.round((targetNet - net) / slope);
    const isWithinBounds = lowerBound < estimate && estimate < upperBound;
    const nextAmount = isWithinBounds ? estimate : Math.floor((lowerBound + upperBound) / 2);
    const nextNet = calculateNet(nextAmount);
    slope = Math.min(1, Math.max(MIN_SLOPE, (nextNet - net) / (nextAmount - amount)));
    amount = nextAmount;
    net = nextNet;
    if (net < targetNet) {
      lowerBound = amount;
    } else {
      upperBound = amount;
    }
  }
  return amount;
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
