import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { getMonthKey } from '../../payroll/dates';
import { findHoliday } from '../../payroll/taxTables';
import { isMonthClosed } from '../../records/refusal';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLedger, selectTaxTables } from '../../store/selectors';
import { ClosedDay } from './ClosedDay';
import { DayForm } from './DayForm';

export function DayEntryScreen({ route }: ScreenProps<'DayEntry'>): ReactNode {
  const { date, draft } = route.params;
  const month = getMonthKey(date);
  const isClosed = useAppSelector((state) => isMonthClosed(state.records, month));
  const tables = useAppSelector(selectTaxTables);
  const store = useAppStore();
  const { t, formatDayTitle, formatHolidayName } = useTranslator();
  // Read once, so that the sheet does not change while it closes after a save or a delete.
  const [entry] = useState(() => selectLedger(store.getState()).findDay(date));

  const holiday = findHoliday(tables, date);
  const halfDaySuffix = holiday?.half ? ` · ${t('payroll.halfDayHoliday')}` : '';
  const titles = {
    title: formatDayTitle(date),
    subtitle: holiday && formatHolidayName(holiday.name) + halfDaySuffix,
  };

  return isClosed ? (
    <ClosedDay month={month} titles={titles} entry={entry} />
  ) : (
    <DayForm date={date} titles={titles} savedEntry={entry} initialDraft={draft} />
  );
}
