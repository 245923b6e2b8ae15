import type { MonthKey } from '../payroll/dates';
import type { Records } from './records';

export type RefusalReason = 'monthClosed' | 'futureMonth' | 'missingTables' | 'beforeEmployment';

/** A change that the state of a month forbids. Screens show it to the user by `reason`. */
export class ChangeRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly month: MonthKey,
  ) {
    super(`The change to month ${month} was refused with reason ${reason}`);
    this.name = 'ChangeRefusedError';
  }
}

export function isMonthClosed(records: Pick<Records, 'closedMonths'>, month: MonthKey): boolean {
  return records.closedMonths.some((closedMonth) => closedMonth.month === month);
}

export function assertMonthOpen(records: Records, month: MonthKey): void {
  if (isMonthClosed(records, month)) {
    throw new ChangeRefusedError('monthClosed', month);
  }
}
