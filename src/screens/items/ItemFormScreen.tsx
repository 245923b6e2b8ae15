import { type ReactNode, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useLedger } from '../../hooks/useLedger';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { isSameItem, type ItemOccurrence, listItemOccurrences } from '../../payroll/items';
import { getSalary } from '../../payroll/profile';
import { deleteItem, restoreItem } from '../../records/itemChanges';
import { AmountCard } from './AmountCard';
import { DayCountCard } from './DayCountCard';
import { createEditDraft, createEmptyDraft, usesDayCount } from './itemDraft';
import { ItemPreview } from './ItemPreview';
import { formatItemName } from './itemRows';
import { KindField } from './KindField';
import { OptionsCard } from './OptionsCard';
import { RecurringItemActions } from './RecurringItemActions';
import { ScopeField } from './ScopeField';
import { submitItem } from './submitItem';
import { useItemForm } from './useItemForm';

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>): ReactNode {
  const { month, kind, editedItem } = route.params;
  const translator = useTranslator();
  const { t, formatMonth, formatMonthName } = translator;
  // Read once, so that the form does not change while it closes after a save or a delete.
  const [records] = useState(useLedger().records);
  const occurrence =
    editedItem && listItemOccurrences(records, month).find((other) => isSameItem(other, editedItem));
  const recurringItem =
    occurrence &&
    records.recurringItems.find(({ id }) => isSameItem({ source: 'recurring', id }, occurrence));

  // An edit in a recurring item's first month is usually a correction, so it applies onward by default.
  const appliesOnward = recurringItem?.startMonth === month && occurrence?.isOverridden === false;
  const form = useItemForm(
    occurrence === undefined
      ? createEmptyDraft(kind, records.profile, getSalary(records, month).salaryType)
      : { ...createEditDraft(occurrence, records.profile, translator), appliesOnward },
  );
  const saveAndClose = useSaveAndClose(form.hasUnsavedText);
  const saveItem = form.handleSubmit((submission) => saveAndClose(submitItem(month, submission, editedItem)));

  function deleteOneOffItem({ id, fields }: ItemOccurrence): void {
    void saveAndClose(deleteItem({ id, month }), {
      message: t('items.deleted', { name: formatItemName(translator, fields) }),
      undoChange: restoreItem({ ...fields, id, month }),
    });
  }

  const deleteButton = occurrence?.source === 'oneOff' && (
    <IconButton
      icon="trash-outline"
      hue="red"
      label={t('common.delete')}
      onPress={() => deleteOneOffItem(occurrence)}
    />
  );
  const isSkipped = occurrence?.isSkipped ?? false;

  return (
    <Screen
      isForm
      header={
        <ScreenHeader
          title={t(occurrence ? `items.edit.${kind}` : `items.add.${form.draft.kind}`)}
          actions={occurrence ? deleteButton : <Badge color="indigo" label={formatMonthName(month)} />}
        />
      }
      footer={<Button label={t(isSkipped ? 'items.unskip' : 'common.save')} onPress={saveItem} />}
    >
      {isSkipped && (
        <Notice icon="play-skip-forward" message={t('items.skippedNotice', { month: formatMonth(month) })} />
      )}
      {recurringItem && (
        <Card>
          <ScopeField form={form} month={month} endMonth={recurringItem.endMonth} />
        </Card>
      )}
      {occurrence === undefined && <KindField form={form} />}
      <AmountCard form={form} />
      {form.fields && (
        <ItemPreview ledger={form.ledger} month={month} fields={form.fields} editedItem={editedItem} />
      )}
      {recurringItem === undefined && (
        <ListCard>
          <SwitchRow
            icon="repeat"
            hue="indigo"
            title={t('items.repeats.title')}
            subtitle={t('items.repeats.subtitle')}
            value={form.draft.appliesOnward}
            onChange={(value) => form.setValue('appliesOnward', value)}
          />
        </ListCard>
      )}
      {usesDayCount(form.draft) && <DayCountCard form={form} month={month} />}
      <OptionsCard form={form} />
      {recurringItem && (
        <RecurringItemActions
          month={month}
          item={recurringItem}
          occurrence={occurrence}
          saveAndClose={saveAndClose}
        />
      )}
    </Screen>
  );
}
