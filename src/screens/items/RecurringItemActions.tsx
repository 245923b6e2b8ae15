import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLedger } from '../../hooks/useLedger';
import type { SaveRecords } from '../../hooks/useSaveRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { ItemOccurrence } from '../../payroll/items';
import type { RecurringItem } from '../../payroll/types';
import {
  getRecurringTail,
  overrideRecurringItem,
  restoreRecurringTail,
  stopRecurringItem,
} from '../../records/recurringItemChanges';
import { formatItemName } from './itemRows';

interface RecurringItemActionsProps {
  month: MonthKey;
  item: RecurringItem;
  occurrence: ItemOccurrence;
  saveAndClose: SaveRecords;
}

export function RecurringItemActions({
  month,
  item,
  occurrence,
  saveAndClose,
}: RecurringItemActionsProps): ReactNode {
  const { records } = useLedger();
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const { id, fields, isSkipped, isOverridden } = occurrence;
  const name = formatItemName(translator, fields);
  const undoChange = overrideRecurringItem(id, month, fields);

  function skipMonth(): void {
    const message = t('items.skipped', { name, month: formatMonth(month) });
    void saveAndClose(overrideRecurringItem(id, month, fields, { isSkipped: true }), { message, undoChange });
  }

  function resetMonth(): void {
    void saveAndClose(overrideRecurringItem(id, month, item), {
      message: t('items.wasReset', { name }),
      undoChange,
    });
  }

  function stopItem(): void {
    void saveAndClose(stopRecurringItem(id, month), {
      message: t('items.stopped', { name }),
      undoChange: restoreRecurringTail(getRecurringTail(records, id, month)),
    });
  }

  const stopHint =
    item.endMonth === null
      ? t('items.stopHint')
      : t('items.stopThroughHint', { month: formatMonth(item.endMonth) });
  return (
    <>
      {!isSkipped && (
        <ListCard>
          <ListRow
            icon="play-skip-forward"
            titleColor="blue"
            title={t('items.skip')}
            subtitle={t('items.skipHint')}
            hasChevron={false}
            onPress={skipMonth}
          />
          {isOverridden && (
            <ListRow
              icon="refresh"
              titleColor="blue"
              title={t('items.reset')}
              hasChevron={false}
              onPress={resetMonth}
            />
          )}
        </ListCard>
      )}
      <ListCard hue="red">
        <ListRow
          icon="stop-circle"
          hue="red"
          titleColor="red"
          title={t('items.stop')}
          subtitle={stopHint}
          hasChevron={false}
          onPress={stopItem}
        />
      </ListCard>
    </>
  );
}
