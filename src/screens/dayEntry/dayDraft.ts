import { optionalTextField } from '../../forms/fields';
import { toHundredths } from '../../payroll/money';
import type { DateKey } from '../../payroll/dates';
import type { DayEntry, DayStatus, OvertimeType } from '../../payroll/types';
import { LIMITS } from '../../records/fieldSchemas';

const STEP_IN_HUNDREDTHS = 50;

/** The state of the day sheet. Overtime is kept while another status is selected, in case the user switches back. */
export interface DayDraft {
  status: DayStatus;
  hoursText: string;
  otType: OvertimeType;
  note: string;
}

/** Returns the next multiple of half an hour in `direction`, within the limits. */
export function stepHours(hours: number, direction: 1 | -1): number {
  const roundTowardsStart = direction === 1 ? Math.floor : Math.ceil;
  const stepCount = roundTowardsStart(toHundredths(hours) / STEP_IN_HUNDREDTHS) + direction;
  return Math.min(LIMITS.hours.max, Math.max(LIMITS.hours.min, (stepCount * STEP_IN_HUNDREDTHS) / 100));
}

export function toDayEntry(date: DateKey, { status, otType, note }: DayDraft, hours: number): DayEntry {
  const otHours = status === 'worked' ? hours : 0;
  return { date, status, otHours, otType: otHours > 0 ? otType : null, note: optionalTextField.parse(note) };
}
