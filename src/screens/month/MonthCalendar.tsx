import { useNavigation } from '@react-navigation/native';
import { createContext, memo, type ReactNode, use, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Calendar, type DateData, LocaleConfig } from 'react-native-calendars';

import { Card } from '../../components/Card';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { createDateKey, type DateKey, getYear, listMonthsInYear, type MonthKey } from '../../payroll/dates';
import { useTheme } from '../../theme/theme';
import { DayCell, type DayCellSettings } from './DayCell';
import { createDayMark, type DayMark } from './dayMarks';
import { WeekdayHeader } from './WeekdayHeader';

const MIN_WIDTH_FOR_LONG_HOURS = 375;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1.5 };

const CalendarContext = createContext<{
  getMark: (date: DateKey) => DayMark;
  settings: DayCellSettings;
} | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const { getMark, settings } = use(CalendarContext)!;
  return <DayCell {...getMark(date!.dateString)} {...settings} />;
}

/** Keeps its cells mounted from month to month. They read their marks from the context. */
const MonthGrid = memo(function MonthGrid({ month }: { month: MonthKey }): ReactNode {
  const { formatMonthName } = useTranslator();
  // The calendar announces each new month to screen readers with these names.
  useEffect(() => {
    LocaleConfig.locales[''].monthNames = listMonthsInYear(getYear(month)).map((key) => formatMonthName(key));
  }, [formatMonthName, month]);
  return (
    <Calendar
      initialDate={createDateKey(month, 1)}
      firstDay={1}
      hideExtraDays
      dayComponent={CalendarDay}
      customHeader={WeekdayHeader}
      theme={CALENDAR_THEME}
    />
  );
});

export function MonthCalendar({ month, today }: { month: MonthKey; today: DateKey }): ReactNode {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const ledger = useLedger();
  const translator = useTranslator();
  const { fontScale } = useTheme();
  const hasWideCells = useWindowDimensions().width >= MIN_WIDTH_FOR_LONG_HOURS && fontScale <= 1;

  const settings = useMemo(
    () => ({
      openDay: (date: DateKey) => navigation.navigate('DayEntry', { date }),
      openRange(firstDate: DateKey) {
        playHaptic('selection');
        navigation.navigate('DateRange', { firstDate });
      },
      maxHoursTextLength: hasWideCells ? 7 : 5,
    }),
    [navigation, playHaptic, hasWideCells],
  );

  const context = useMemo(
    () => ({ getMark: (date: DateKey) => createDayMark(ledger, date, today, translator), settings }),
    [ledger, today, translator, settings],
  );

  return (
    <Card style={styles.card}>
      <CalendarContext value={context}>
        <MonthGrid month={month} />
      </CalendarContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, paddingTop: 10, paddingBottom: 6 },
});
