import type { MonthKey } from '../../payroll/dates';
import type { ItemKey } from '../../payroll/items';
import { addItem, deleteItem, updateItem } from '../../records/itemChanges';
import { updateProfile } from '../../records/profileChanges';
import type { RecordsChange } from '../../records/records';
import {
  addRecurringItem,
  changeRecurringItem,
  overrideRecurringItem,
} from '../../records/recurringItemChanges';
import type { ItemSubmission } from './itemDraft';

function selectItemChange(
  month: MonthKey,
  { fields, appliesOnward }: ItemSubmission,
  editedItem?: ItemKey,
): RecordsChange {
  if (editedItem === undefined) {
    return appliesOnward ? addRecurringItem(month, fields) : addItem(month, fields);
  }
  const { source, id } = editedItem;
  if (source === 'recurring') {
    return appliesOnward ? changeRecurringItem(id, month, fields) : overrideRecurringItem(id, month, fields);
  }
  if (appliesOnward) {
    return (records, context) =>
      addRecurringItem(month, fields)(deleteItem({ id, month })(records, context), context);
  }
  return updateItem({ ...fields, id, month });
}

/** Returns the change that saves the item form, with the work week if the form shows it. */
export function submitItem(month: MonthKey, submission: ItemSubmission, editedItem?: ItemKey): RecordsChange {
  const { fields, weeklyWorkDayCount } = submission;
  const itemChange = selectItemChange(month, submission, editedItem);
  const followsCalendar = (fields.isDailyRate || fields.hasMealExemption) && fields.dayCount === null;
  return followsCalendar
    ? (records, context) => updateProfile({ weeklyWorkDayCount })(itemChange(records, context), context)
    : itemChange;
}
