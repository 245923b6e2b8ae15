import { calculateMonth } from './calculateMonth';
import { getMonthKey, type MonthKey, shiftMonth } from './dates';
import { expandItem, isSameItem, type ItemKey } from './items';
import { Ledger } from './ledger';
import { type Kurus, sumBy } from './money';
import type { DayEntry, ExpandedItem, ItemFields, MonthCalculation, MonthResult } from './types';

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

/** Returns what storing `entries` adds to the net pay of their months, if each of them has a result. */
export function calculateRangeEffect(ledger: Ledger, entries: DayEntry[]): Kurus | undefined {
  const dates = new Set(entries.map((entry) => entry.date));
  const months = [...new Set([...dates].map(getMonthKey))];
  if (months.some((month) => ledger.findCalculation(month) === undefined)) {
    return undefined;
  }
  const days = [...ledger.records.days.filter((day) => !dates.has(day.date)), ...entries];
  const changedLedger = new Ledger({ ...ledger.records, days }, ledger.tables);
  const sumNet = (source: Ledger): Kurus =>
    sumBy(months, (month) => source.findCalculation(month)!.result.net);
  return sumNet(changedLedger) - sumNet(ledger);
}

function calculateWithItems({ input, opening }: MonthCalculation, items: ExpandedItem[]): MonthResult {
  return calculateMonth({ ...input, items }, opening);
}

/** Returns what all of a month's items together add to its net pay. */
export function calculateTotalItemEffect(calculation: MonthCalculation): Kurus {
  return calculation.result.net - calculateWithItems(calculation, []).net;
}

export interface ItemPreview {
  /** The amount for the month, after any daily rate and before any gross-up. */
  amount: Kurus;
  /** Undefined in a month without a result. */
  effect?: { payslipAmount: Kurus; net: Kurus };
}

/** Previews an item with `fields` against the month without it. It takes the position of `editedItem`, if given. */
export function previewItem(
  ledger: Ledger,
  month: MonthKey,
  fields: ItemFields,
  editedItem?: ItemKey,
): ItemPreview {
  const key = editedItem ?? { source: 'oneOff', id: 0 };
  const item = expandItem({ ...key, fields }, () => ledger.countWorkedDays(month));
  const calculation = ledger.findCalculation(month);
  if (calculation === undefined) {
    return { amount: item.amount };
  }
  const otherItems = calculation.input.items.filter((other) => !isSameItem(other, key));
  const storedIndex = calculation.input.items.findIndex((other) => isSameItem(other, key));
  const index = storedIndex === -1 ? otherItems.length : storedIndex;
  const result = calculateWithItems(calculation, [
    ...otherItems.slice(0, index),
    item,
    ...otherItems.slice(index),
  ]);
  const net = result.net - calculateWithItems(calculation, otherItems).net;
  return { amount: item.amount, effect: { payslipAmount: result.itemAmounts[index]!, net } };
}
