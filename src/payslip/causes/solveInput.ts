import type { Kurus } from '../../payroll/money';
import type { MonthCalculation } from '../../payroll/types';
import type { NumberLimits } from '../../records/fieldSchemas';
import { exceedsTolerance, getDifference, type SlipAmounts, TOLERANCE } from '../comparison';
import type { ComparisonLineKey } from '../comparisonRecord';

const MAX_ITERATION_COUNT = 6;

/** An integer input of the month, such as kuruş, days or hundredths of an hour. */
export interface NumericInput {
  /** The lines that the input moves, most direct first. The first one on the payslip is solved for. */
  targetKeys: ComparisonLineKey[];
  appValue: number;
  /** The distance from `appValue` of the second point of the first secant. */
  probeDistance: number;
  limits: NumberLimits;
  /** The steps to round the solution to, plainest first. The first one that fits the target line is taken. */
  roundings: { step: number; rank: number; tolerance?: Kurus }[];
  recalculate(value: number): MonthCalculation;
}

export interface Solution {
  value: number;
  rank: number;
  calculation: MonthCalculation;
}

/**
 * Returns the value of `input` that gives the payslip's amount on the target line, or undefined if that line
 * already matches or no value fits. Lines are piecewise linear in each input, so the secant method needs only a
 * few recalculations, where bisection would need thirty.
 */
export function solveInput(
  app: MonthCalculation,
  slip: SlipAmounts,
  input: NumericInput,
): Solution | undefined {
  const { appValue, limits } = input;
  const targetKey = input.targetKeys.find((key) => slip[key] !== undefined);
  if (targetKey === undefined || !exceedsTolerance(getDifference(app.result, slip, targetKey))) {
    return undefined;
  }

  const calculations = new Map([[appValue, app]]);
  function getResidual(value: number): Kurus {
    const calculation = calculations.get(value) ?? input.recalculate(value);
    calculations.set(value, calculation);
    return getDifference(calculation.result, slip, targetKey!)!;
  }

  let previous = appValue;
  let current = appValue + input.probeDistance;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && current !== previous; iteration += 1) {
    const slope = (getResidual(current) - getResidual(previous)) / (current - previous);
    const next = slope === 0 ? current : Math.round(current - getResidual(current) / slope);
    previous = current;
    current = Math.min(limits.max, Math.max(limits.min, next));
  }

  for (const { step, rank, tolerance = TOLERANCE } of input.roundings) {
    const value = Math.round(current / step) * step;
    if (value >= limits.min && value <= limits.max && Math.abs(getResidual(value)) <= tolerance) {
      return { value, rank, calculation: calculations.get(value)! };
    }
  }
  return undefined;
}
