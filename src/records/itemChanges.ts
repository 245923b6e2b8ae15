import type { MonthKey } from '../payroll/dates';
import type { ItemFields, MonthItem } from '../payroll/types';
import { getAvailableId, getNextId, putRows, type RecordsChange, removeRows } from './records';
import { assertMonthOpen } from './refusal';

/** Replaces the item that has the id of `item`. */
export function updateItem(item: MonthItem): RecordsChange {
  return (records) => {
    assertMonthOpen(records, item.month);
    return putRows(records, 'items', [item]);
  };
}

export function addItem(month: MonthKey, fields: ItemFields): RecordsChange {
  return (records, context) =>
    updateItem({ ...fields, id: getNextId(records.items), month })(records, context);
}

export function deleteItem({ id, month }: Pick<MonthItem, 'id' | 'month'>): RecordsChange {
  return (records) => {
    assertMonthOpen(records, month);
    return removeRows(records, 'items', (item) => item.id === id);
  };
}

/** Reverts `deleteItem`. The item gets a new id if one added since the deletion has taken its own. */
export function restoreItem(item: MonthItem): RecordsChange {
  return (records, context) =>
    updateItem({ ...item, id: getAvailableId(records.items, item.id) })(records, context);
}
