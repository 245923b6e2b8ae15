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

/** `22 gün × ₺350,00` */
export function formatDailyRate(
  { t, formatDayCount, formatMoney }: Translator,
  dayCount: number,
  rate: Kurus,
): string {
  return t('items.details.dailyRate', { days: formatDayCount(dayCount), rate: formatMoney(rate) });
}

function describeAmountType({ t, formatMoney }: Translator, { item, payslipAmount }: ItemRow): string {
  if (!item.taxable) {
    return t('items.details.taxFree');
  }
  return payslipAmount === undefined || payslipAmount === item.amount
    ? t(`payroll.amountTypes.${item.amountType}`)
    : t('items.details.grossedUp', { amount: formatMoney(payslipAmount) });
}

/** Returns the second line of a row, or undefined if there is nothing to add to its title. */
export function describeItemRow(
  translator: Translator,
  row: ItemRow,
  workedDayCount: number,
): string | undefined {
  const { t, formatCategory, formatDayCount } = translator;
  const { item, occurrence } = row;
  if (occurrence?.isSkipped) {
    return t('items.details.skipped');
  }
  const fields = occurrence?.fields;
  const details = [
    item.label !== null && formatCategory(item),
    item.source === 'recurring' &&
      t(occurrence?.isOverridden ? 'items.details.overridden' : 'items.details.monthly'),
    item.kind === 'earning' && describeAmountType(translator, row),
    fields?.isDailyRate
      ? formatDailyRate(translator, fields.dayCount ?? workedDayCount, fields.amount)
      : item.mealDayCount !== null && formatDayCount(item.mealDayCount),
  ].filter((detail) => detail !== false);
  // A line may break between details, but not inside one.
  return details.map((detail) => detail.replaceAll(' ', '\u00A0')).join(' · ') || undefined;
}
