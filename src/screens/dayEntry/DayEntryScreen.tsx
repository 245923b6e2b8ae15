import { type ReactNode, useState } from 'react';

import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { getMonthKey } from '../../payroll/dates';
import { findHoliday } from '../../payroll/taxTables';
import { ClosedDay } from './ClosedDay';
import { DayForm } from './DayForm';

export function DayEntryScreen({ route }: ScreenProps<'DayEntry'>): ReactNode {
  const { date, draft } = route.params;
  const month = getMonthKey(date);
  const ledger = useLedger();
  const { t, formatDayTitle, formatHolidayName } = useTranslator();
  // Read once, so that the sheet does not change while it closes after a save or a delete.
  const [entry] = useState(() => ledger.getDays(month).find((day) => day.date === date));

  const holiday = findHoliday(ledger.tables, date);
  const halfDaySuffix = holiday?.half ? ` · ${t('payroll.halfDayHoliday')}` : '';
  const titles = {
    title: formatDayTitle(date),
    subtitle: holiday && formatHolidayName(holiday.name) + halfDaySuffix,
  };

  return ledger.getMonth(month).state === 'closed' ? (
    <ClosedDay month={month} titles={titles} entry={entry} />
  ) : (
    <DayForm date={date} titles={titles} savedEntry={entry} initialDraft={draft} />
  );
}
