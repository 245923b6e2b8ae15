import type { Translator } from '../../locales/translator';
import type { MonthKey } from '../../payroll/dates';
import { expandItem, isSameItem, type ItemOccurrence, listItemOccurrences } from '../../payroll/items';
import type { Ledger } from '../../payroll/ledger';
import type { Kurus } from '../../payroll/money';
import type { ExpandedItem, ItemFields } from '../../payroll/types';

export interface ItemRow {
  item: ExpandedItem;
  /** Undefined for a skipped item and in a month without a result. */
  payslipAmount?: Kurus;
  /** Undefined in a closed month, whose items are a snapshot. */
  occurrence?: ItemOccurrence;
}

/** Lists the stored items of a closed month, and otherwise the current ones, skipped ones included. */
export function listItemRows(ledger: Ledger, month: MonthKey): ItemRow[] {
  const calculation = ledger.findCalculation(month);
  const countedRows = ledger
    .getItems(month)
    .map((item, index) => ({ item, payslipAmount: calculation?.result.itemAmounts[index] }));
  if (calculation?.state === 'closed') {
    return countedRows;
  }
  return listItemOccurrences(ledger.records, month).map((occurrence) => ({
    occurrence,
    item: expandItem(occurrence, () => ledger.countWorkedDays(month)),
    payslipAmount: countedRows.find(({ item }) => isSameItem(item, occurrence))?.payslipAmount,
  }));
}

export function formatItemName(
  translator: Translator,
  item: Pick<ItemFields, 'kind' | 'category' | 'label'>,
): string {
  return item.label ?? translator.formatCategory(item);
}

function listTags({ t, formatCategory }: Translator, { item, occurrence }: ItemRow): (string | false)[] {
  return [
    item.label !== null && formatCategory(item),
    item.source === 'recurring' &&
      t(occurrence?.isOverridden ? 'items.details.overridden' : 'items.details.monthly'),
    item.kind === 'earning' &&
      t(item.taxable ? `payroll.amountTypes.${item.amountType}` : 'items.details.taxFree'),
  ];
}

function describeDays(
  { t, formatDayCount, formatMoney }: Translator,
  { item, occurrence }: ItemRow,
  workedDayCount: number,
): string | false {
  const fields = occurrence?.fields;
  if (fields?.isDailyRate) {
    const days = formatDayCount(fields.dayCount ?? workedDayCount);
    return t('items.details.dailyRate', { days, rate: formatMoney(fields.amount) });
  }
  return item.mealDayCount !== null && formatDayCount(item.mealDayCount);
}

/** Returns the lines below a row's title, or undefined if there is nothing to add to it. */
export function describeItemRow(
  translator: Translator,
  row: ItemRow,
  workedDayCount: number,
): string | undefined {
  const { t, formatMoney } = translator;
  const { item, occurrence, payslipAmount = item.amount } = row;
  if (occurrence?.isSkipped) {
    return t('items.details.skipped');
  }
  const lines = [
    listTags(translator, row).filter(Boolean).join(' · '),
    describeDays(translator, row, workedDayCount),
    payslipAmount !== item.amount && t('items.details.grossedUp', { amount: formatMoney(payslipAmount) }),
  ];
  return lines.filter(Boolean).join('\n') || undefined;
}
