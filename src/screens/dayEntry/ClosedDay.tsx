import { type ReactNode, useState } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ReopenMonthButton } from '../../components/ReopenMonthButton';
import { Sheet, type SheetTitles } from '../../components/Sheet';
import { useTranslator } from '../../hooks/useTranslator';
import { describeRefusal } from '../../locales/describeRefusal';
import type { MonthKey } from '../../payroll/dates';
import type { DayEntry } from '../../payroll/types';
import { DAY_STATUS_APPEARANCES, OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';

interface ClosedDayProps {
  month: MonthKey;
  titles: SheetTitles;
  entry: DayEntry | undefined;
}

/** The read-only sheet for a day of a closed month. */
export function ClosedDay({ month, titles, entry }: ClosedDayProps): ReactNode {
  const translator = useTranslator();
  const { t, formatHours } = translator;
  const [saveError, setSaveError] = useState<string>();
  return (
    <Sheet {...titles}>
      <ListCard>
        {entry === undefined ? (
          <ListRow icon="calendar-clear" hue="gray" title={t('dayEntry.noEntry')} />
        ) : (
          <ListRow
            {...DAY_STATUS_APPEARANCES[entry.status]}
            title={t(`payroll.dayStatuses.${entry.status}`)}
            subtitle={entry.note ?? undefined}
          />
        )}
        {entry?.otType && (
          <ListRow
            {...OVERTIME_APPEARANCE}
            title={t('dayEntry.overtime')}
            subtitle={t(`payroll.overtimeTypes.${entry.otType}`)}
            value={formatHours(entry.otHours)}
          />
        )}
      </ListCard>
      <Notice hue="indigo" icon="lock-closed" message={describeRefusal(translator, 'monthClosed', month)} />
      {saveError !== undefined && <Notice hue="red" message={saveError} />}
      <ReopenMonthButton month={month} onError={setSaveError} />
    </Sheet>
  );
}
