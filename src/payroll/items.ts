import type { MonthKey } from './dates';
import { type Kurus, sumBy } from './money';
import type {
  ExpandedItem,
  ItemCategory,
  ItemFields,
  ItemKind,
  PayrollRecords,
  RecurringItem,
} from './types';

type ItemRecords = Pick<PayrollRecords, 'items' | 'recurringItems' | 'recurringItemOverrides'>;

/** One-off and recurring items are numbered separately, so an id alone does not identify an item. */
export type ItemKey = Pick<ExpandedItem, 'source' | 'id'>;

/** An item's fields as they apply in one month, after any override. */
export interface ItemOccurrence extends ItemKey {
  fields: ItemFields;
  isOverridden: boolean;
  isSkipped: boolean;
}

export function isSameItem(first: ItemKey, second: ItemKey): boolean {
  return first.source === second.source && first.id === second.id;
}

/** Returns the item fields of `row`, without its keys and months. */
export function pickItemFields(row: ItemFields): ItemFields {
  const { kind, category, label, amount, amountType, taxable, isDailyRate, hasMealExemption, dayCount } = row;
  return { kind, category, label, amount, amountType, taxable, isDailyRate, hasMealExemption, dayCount };
}

export function hasSameFields(first: ItemFields, second: ItemFields): boolean {
  return Object.entries(pickItemFields(first)).every(
    ([name, value]) => second[name as keyof ItemFields] === value,
  );
}

export function isBonusCategory(category: ItemCategory): boolean {
  return category === 'premium' || category === 'bonus';
}

export function isRecurringIn(item: RecurringItem, month: MonthKey): boolean {
  return item.startMonth <= month && (item.endMonth === null || month <= item.endMonth);
}

/** Lists the recurring items of `month`, skipped ones included, and then its one-off items. */
export function listItemOccurrences(records: ItemRecords, month: MonthKey): ItemOccurrence[] {
  const recurringOccurrences = records.recurringItems
    .filter((item) => isRecurringIn(item, month))
    .map((item): ItemOccurrence => {
      const override = records.recurringItemOverrides.find(
        (candidate) => candidate.recurringItemId === item.id && candidate.month === month,
      );
      return {
        source: 'recurring',
        id: item.id,
        fields: override ?? item,
        isOverridden: override !== undefined,
        isSkipped: override?.isSkipped ?? false,
      };
    });
  const oneOffOccurrences = records.items
    .filter((item) => item.month === month)
    .map((item): ItemOccurrence => ({
      source: 'oneOff',
      id: item.id,
      fields: item,
      isOverridden: false,
      isSkipped: false,
    }));
  return [...recurringOccurrences, ...oneOffOccurrences];
}

/** `countWorkedDays` is called only for an item whose day count follows the calendar. */
export function expandItem(
  { source, id, fields }: Pick<ItemOccurrence, 'source' | 'id' | 'fields'>,
  countWorkedDays: () => number,
): ExpandedItem {
  const { kind, category, label, amount, amountType, taxable, isDailyRate, hasMealExemption } = fields;
  const dayCount = isDailyRate || hasMealExemption ? (fields.dayCount ?? countWorkedDays()) : 0;
  return {
    source,
    id,
    kind,
    category,
    label,
    amount: isDailyRate ? amount * dayCount : amount,
    amountType,
    taxable,
    mealDayCount: hasMealExemption ? dayCount : null,
  };
}

/** Sums the payslip amounts of the items that satisfy `predicate`. */
export function sumItemAmounts(
  items: ExpandedItem[],
  itemAmounts: Kurus[],
  predicate: (item: ExpandedItem) => boolean,
): Kurus {
  return items.reduce((total, item, index) => total + (predicate(item) ? (itemAmounts[index] ?? 0) : 0), 0);
}

/** Sums the items of one kind as the user entered them, before any gross-up. */
export function sumEnteredAmounts(items: ExpandedItem[], kind: ItemKind): Kurus {
  return sumBy(items, (item) => (item.kind === kind ? item.amount : 0));
}
