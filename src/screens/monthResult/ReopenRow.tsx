import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSaveRecords } from '../../hooks/useSaveRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import { reopenMonth } from '../../records/monthChanges';

/** Reopen is away from the footer, so that a double tap on Finish cannot undo the close. */
export function ReopenRow({ month }: { month: MonthKey }): ReactNode {
  const { t, formatMonth } = useTranslator();
  const saveRecords = useSaveRecords();
  const message = t('monthResult.reopened', { month: formatMonth(month) });
  return (
    <ListCard>
      <ListRow
        title={t('monthResult.closedTitle')}
        subtitle={t('monthResult.closedHint')}
        trailing={
          <Button
            variant="tinted"
            isCompact
            label={t('monthResult.reopen')}
            onPress={() => saveRecords(reopenMonth(month), { message })}
          />
        }
      />
    </ListCard>
  );
}
