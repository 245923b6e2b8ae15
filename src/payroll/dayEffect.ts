import { calculateMonth } from './calculateMonth';
import { getMonthKey, shiftMonth } from './dates';
import { Ledger } from './ledger';
import type { Kurus } from './money';
import type { DayEntry } from './types';

/** Returns what `entry` adds to its month's net pay, against no entry on that date, if the month has a result. */
export function calculateDayEffect(ledger: Ledger, entry: DayEntry): Kurus | undefined {
  const month = getMonthKey(entry.date);
  const opening = ledger.findCalculation(month)?.opening;
  if (opening === undefined) {
    return undefined;
  }
  // The month's input depends only on its own days and those of the month before.
  const otherDays = [...ledger.getDays(shiftMonth(month, -1)), ...ledger.getDays(month)].filter(
    (day) => day.date !== entry.date,
  );
  const calculateNet = (days: DayEntry[]): Kurus => {
    const input = new Ledger({ ...ledger.records, days }, ledger.tables).createInput(month)!;
    return calculateMonth(input, opening).net;
  };
  return calculateNet([...otherDays, entry]) - calculateNet(otherDays);
}
