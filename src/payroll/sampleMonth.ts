import { summarizeAttendance } from './attendance';
import { calculateMonth } from './calculateMonth';
import { createDateKey, type MonthKey } from './dates';
import { Ledger } from './ledger';
import type { Kurus } from './money';
import type { Attendance, MonthCalculation, OvertimeType, Profile } from './types';

/** What an attendance entry adds to a month's pay. Both are negative for an absence. */
export interface PayEffect {
  gross: Kurus;
  net: Kurus;
}

export function deriveLedger({ records, tables }: Ledger, profileFields: Partial<Profile>): Ledger {
  return new Ledger({ ...records, profile: { ...records.profile, ...profileFields } }, tables);
}

/** Returns `month`, or the month of hire if that is later. */
export function getSampleMonthKey({ hireMonth }: Ledger, month: MonthKey): MonthKey {
  return month < hireMonth ? hireMonth : month;
}

/**
 * Calculates a full month of salary alone under the current settings, for previews and examples. Returns
 * undefined in a year without tables.
 */
export function calculateSampleMonth(ledger: Ledger, month: MonthKey): MonthCalculation | undefined {
  const actualInput = ledger.createInput(getSampleMonthKey(ledger, month));
  if (actualInput === undefined) {
    return undefined;
  }
  const input = {
    ...actualInput,
    employmentStart: createDateKey(ledger.hireMonth, 1),
    attendance: summarizeAttendance([], [], ledger.tables),
    items: [],
  };
  const opening = ledger.getOpening(input.month);
  return { input, opening, result: calculateMonth(input, opening) };
}

export function calculateAttendanceEffect(
  sample: MonthCalculation,
  attendance: Partial<Attendance>,
): PayEffect {
  const { input, opening, result } = sample;
  const { grossTotal, net } = calculateMonth(
    { ...input, attendance: { ...input.attendance, ...attendance } },
    opening,
  );
  return { gross: grossTotal - result.grossTotal, net: net - result.net };
}

export function calculateOvertimeEffect(
  sample: MonthCalculation,
  type: OvertimeType,
  hours: number,
): PayEffect {
  return calculateAttendanceEffect(sample, {
    overtimeHours: { ...sample.input.attendance.overtimeHours, [type]: hours },
    holidayShifts: type === 'holiday' ? [{ hours, isHalfDay: false }] : [],
  });
}
