import { type MonthKey, shiftMonth } from '../payroll/dates';
import { hasSameFields, isRecurringIn, pickItemFields } from '../payroll/items';
import type { ItemFields, RecurringItem, RecurringItemOverride } from '../payroll/types';
import { getAvailableId, getNextId, putRows, type Records, type RecordsChange, removeRows } from './records';
import { assertMonthOpen } from './refusal';

type RecurringRecords = Pick<Records, 'recurringItems' | 'recurringItemOverrides'>;

/** The part of a recurring item from one month on, with the overrides of those months. */
interface RecurringTail {
  item: RecurringItem;
  overrides: RecurringItemOverride[];
}

function getRecurringItem(records: RecurringRecords, id: number, month: MonthKey): RecurringItem {
  const item = records.recurringItems.find((candidate) => candidate.id === id);
  if (item === undefined || !isRecurringIn(item, month)) {
    throw new RangeError(`No recurring item with id ${id} applies in month ${month}`);
  }
  return item;
}

export function getRecurringTail(records: RecurringRecords, id: number, month: MonthKey): RecurringTail {
  return {
    item: { ...getRecurringItem(records, id, month), startMonth: month },
    overrides: records.recurringItemOverrides.filter(
      (override) => override.recurringItemId === id && override.month >= month,
    ),
  };
}

/** Stores `item` and attaches `overrides` to it. An override that equals the item and is no skip is dropped. */
function putRecurringItem(
  records: Records,
  item: RecurringItem,
  overrides: RecurringItemOverride[],
): Records {
  const attachedOverrides = overrides
    .filter((override) => override.isSkipped || !hasSameFields(override, item))
    .map((override) => ({ ...override, recurringItemId: item.id }));
  return putRows(putRows(records, 'recurringItems', [item]), 'recurringItemOverrides', attachedOverrides);
}

export function addRecurringItem(startMonth: MonthKey, fields: ItemFields): RecordsChange {
  return (records) => {
    assertMonthOpen(records, startMonth);
    const id = getNextId(records.recurringItems);
    return putRecurringItem(records, { ...fields, id, startMonth, endMonth: null }, []);
  };
}

/** Sets the fields of one month, and whether it is skipped. The item's own fields remove the override. */
export function overrideRecurringItem(
  id: number,
  month: MonthKey,
  fields: ItemFields,
  { isSkipped } = { isSkipped: false },
): RecordsChange {
  return (records) => {
    assertMonthOpen(records, month);
    const otherRecords = removeRows(
      records,
      'recurringItemOverrides',
      (override) => override.recurringItemId === id && override.month === month,
    );
    const override = { ...pickItemFields(fields), recurringItemId: id, month, isSkipped };
    return putRecurringItem(otherRecords, getRecurringItem(records, id, month), [override]);
  };
}

/** Makes the month before `month` the item's last, or deletes an item that starts in `month`. */
export function stopRecurringItem(id: number, month: MonthKey): RecordsChange {
  return (records) => {
    assertMonthOpen(records, month);
    const item = getRecurringItem(records, id, month);
    const { overrides } = getRecurringTail(records, id, month);
    const otherRecords = removeRows(records, 'recurringItemOverrides', (override) =>
      overrides.includes(override),
    );
    return item.startMonth === month
      ? removeRows(otherRecords, 'recurringItems', (candidate) => candidate.id === id)
      : putRows(otherRecords, 'recurringItems', [{ ...item, endMonth: shiftMonth(month, -1) }]);
  };
}

/**
 * Reverts `stopRecurringItem`, given the tail read before it. The tail rejoins its earlier months if they are
 * unchanged. Otherwise it is a row of its own, with a new id if another item has taken its own.
 */
export function restoreRecurringTail({ item, overrides }: RecurringTail): RecordsChange {
  return (records) => {
    assertMonthOpen(records, item.startMonth);
    const previousMonth = shiftMonth(item.startMonth, -1);
    const head = records.recurringItems.find(
      (candidate) =>
        candidate.id === item.id && candidate.endMonth === previousMonth && hasSameFields(candidate, item),
    );
    const restoredItem =
      head === undefined
        ? { ...item, id: getAvailableId(records.recurringItems, item.id) }
        : { ...head, endMonth: item.endMonth };
    return putRecurringItem(records, restoredItem, overrides);
  };
}

/** An override that only skips its month or sets its day count takes the new fields; any other keeps its own. */
function rebaseOverride(
  override: RecurringItemOverride,
  oldFields: ItemFields,
  newFields: ItemFields,
): RecurringItemOverride {
  if (!hasSameFields({ ...override, dayCount: oldFields.dayCount }, oldFields)) {
    return override;
  }
  const keepsDayCount =
    override.dayCount !== oldFields.dayCount && (newFields.isDailyRate || newFields.hasMealExemption);
  return { ...override, ...newFields, dayCount: keepsDayCount ? override.dayCount : newFields.dayCount };
}

/** Applies `fields` from `month` through the item's end month. The overrides of later months stay in force. */
export function changeRecurringItem(id: number, month: MonthKey, fields: ItemFields): RecordsChange {
  return (records, context) => {
    const { item, overrides } = getRecurringTail(records, id, month);
    const laterOverrides = overrides
      .filter((override) => override.month > month)
      .map((override) => rebaseOverride(override, item, fields));
    const stoppedRecords = stopRecurringItem(id, month)(records, context);
    return restoreRecurringTail({ item: { ...item, ...fields }, overrides: laterOverrides })(
      stoppedRecords,
      context,
    );
  };
}
