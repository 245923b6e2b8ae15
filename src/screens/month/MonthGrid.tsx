import { createContext, memo, type ReactNode, use, useMemo } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { useTranslator } from '../../hooks/useTranslator';
import { createDateKey, type DateKey, type MonthKey } from '../../payroll/dates';
import type { Ledger } from '../../payroll/ledger';
import { DayCell, type DayCellSettings } from './DayCell';
import { createDayMark } from './dayMarks';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface DayContextValue {
  ledger: Ledger;
  today: DateKey;
  settings: DayCellSettings;
}

/** The cells read their marks from here, so that a save does not render the library's calendar again. */
const DayContext = createContext<DayContextValue | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const { ledger, today, settings } = use(DayContext)!;
  const translator = useTranslator();
  return <DayCell {...createDayMark(ledger, date!.dateString, today, translator)} {...settings} />;
}

function EmptyHeader(): ReactNode {
  return null;
}

const MemoizedCalendar = memo(Calendar);

/** The day cells of one month. `month` must not change while it is mounted. */
export function MonthGrid({
  month,
  ledger,
  today,
  settings,
}: DayContextValue & { month: MonthKey }): ReactNode {
  const context = useMemo(() => ({ ledger, today, settings }), [ledger, today, settings]);
  return (
    <DayContext value={context}>
      <MemoizedCalendar
        current={createDateKey(month, 1)}
        firstDay={1}
        hideExtraDays
        dayComponent={CalendarDay}
        customHeader={EmptyHeader}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </DayContext>
  );
}
