import { findBracketIndex, getEndRatePercent } from './bracketPosition';
import { getMonthNumber } from './dates';
import { calculateMinWageTax } from './incomeTax';
import { sumEnteredAmounts } from './items';
import type { Kurus } from './money';
import { isSameSalary } from './profile';
import { ITEM_KINDS, type MonthCalculation, OVERTIME_TYPES, type Salary } from './types';

/** A reason why a month's net pay differs from the previous month's. */
export type ForecastCause =
  | { type: 'newYear' | 'higherBracket' | 'fullMonthInBracket'; ratePercent: number }
  | { type: 'exemption' | 'earnings' | 'deductions'; difference: Kurus }
  | { type: 'salary'; salary: Salary }
  | { type: 'attendance' | 'sgkCarryOver' };

/** Returns the rate on the first kuruş of the month's tax base. */
function getStartRatePercent({ input, opening }: MonthCalculation): number {
  const { brackets } = input.statutory;
  return brackets[findBracketIndex(brackets, opening.cumulativeBase + 1)]!.ratePercent;
}

function listBracketCauses(current: MonthCalculation, previous: MonthCalculation): ForecastCause[] {
  const startRate = getStartRatePercent(current);
  const endRate = getEndRatePercent(current);
  if (getMonthNumber(current.input.month) === 1) {
    const newYear: ForecastCause = { type: 'newYear', ratePercent: startRate };
    return endRate > startRate ? [newYear, { type: 'higherBracket', ratePercent: endRate }] : [newYear];
  }
  if (endRate > Math.min(startRate, getEndRatePercent(previous))) {
    return [{ type: 'higherBracket', ratePercent: endRate }];
  }
  return startRate > getStartRatePercent(previous)
    ? [{ type: 'fullMonthInBracket', ratePercent: endRate }]
    : [];
}

/** Lists the changes in the salary and its taxation, which hold whatever was logged in `previous`. */
export function listSalaryCauses(current: MonthCalculation, previous: MonthCalculation): ForecastCause[] {
  const causes: ForecastCause[] = [];
  const { salary } = current.input;
  if (!isSameSalary(salary, previous.input.salary)) {
    causes.push({ type: 'salary', salary });
  }
  causes.push(...listBracketCauses(current, previous));
  const difference = calculateMinWageTax(current.input) - calculateMinWageTax(previous.input);
  if (difference !== 0) {
    causes.push({ type: 'exemption', difference });
  }
  return causes;
}

function hasSameAttendance(current: MonthCalculation, previous: MonthCalculation): boolean {
  return (
    current.result.paidDayCount === previous.result.paidDayCount &&
    OVERTIME_TYPES.every(
      (type) =>
        current.input.attendance.overtimeHours[type] === previous.input.attendance.overtimeHours[type],
    )
  );
}

function hasSgkCarryOver({ opening }: MonthCalculation): boolean {
  return opening.sgkCarryOver.older + opening.sgkCarryOver.newer > 0;
}

/** Lists the changes in items, attendance and SGK carry-over between two forecast months. */
export function listEntryCauses(current: MonthCalculation, previous: MonthCalculation): ForecastCause[] {
  const causes: ForecastCause[] = [];
  for (const kind of ITEM_KINDS) {
    const difference =
      sumEnteredAmounts(current.input.items, kind) - sumEnteredAmounts(previous.input.items, kind);
    if (difference !== 0) {
      causes.push({ type: `${kind}s`, difference });
    }
  }
  if (!hasSameAttendance(current, previous)) {
    causes.push({ type: 'attendance' });
  }
  const hasSgkBaseChanged = current.result.sgkBase !== previous.result.sgkBase;
  if (hasSgkBaseChanged && (hasSgkCarryOver(current) || hasSgkCarryOver(previous))) {
    causes.push({ type: 'sgkCarryOver' });
  }
  return causes;
}

/** True for a change of the tax bracket or of the minimum wage exemption. */
export function isTaxCause({ type }: ForecastCause): boolean {
  return type === 'newYear' || type === 'higherBracket' || type === 'exemption';
}
