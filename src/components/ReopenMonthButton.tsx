import type { ReactNode } from 'react';

import { useSaveRecords } from '../hooks/useSaveRecords';
import { useTranslator } from '../hooks/useTranslator';
import type { MonthKey } from '../payroll/dates';
import { reopenMonth } from '../records/monthChanges';
import { Button } from './Button';

interface ReopenMonthButtonProps {
  month: MonthKey;
  /** Replaces the error toast. */
  onError?: (message: string) => void;
}

export function ReopenMonthButton({ month, onError }: ReopenMonthButtonProps): ReactNode {
  const { t } = useTranslator();
  const saveRecords = useSaveRecords();
  return (
    <Button
      variant="tinted"
      icon="lock-open"
      label={t('dayEntry.reopen')}
      onPress={() => saveRecords(reopenMonth(month), { onError })}
    />
  );
}
