import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { createDateKey, type DateKey, type MonthKey } from '../../payroll/dates';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { DayCell, DayCellContext } from './DayCell';
import { createDayMarks, type DayMark } from './dayMarks';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MIN_WIDTH_FOR_LONG_HOURS = 375;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1.5 };

function WeekdayHeader(): ReactNode {
  const { formatWeekday } = useTranslator();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Text
          key={weekday}
          variant="micro"
          color="secondary"
          align="center"
          maxScale={1.3}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'abbreviated')}
        </Text>
      ))}
    </View>
  );
}

/** The calendar passes each value of `markedDates` through as `marking`. */
const CalendarDay: CalendarProps['dayComponent'] = ({ marking }) => <DayCell mark={marking as DayMark} />;

export function MonthCalendar({ month, today }: { month: MonthKey; today: DateKey }): ReactNode {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const ledger = useLedger();
  const translator = useTranslator();
  const { fontScale } = useTheme();
  const hasWideCells = useWindowDimensions().width >= MIN_WIDTH_FOR_LONG_HOURS && fontScale <= 1;

  const marks = useMemo(
    () => createDayMarks(ledger, month, today, translator),
    [ledger, month, today, translator],
  );
  const cellSettings = useMemo(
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

  return (
    <Card style={styles.card}>
      <DayCellContext value={cellSettings}>
        <Calendar
          key={month}
          current={createDateKey(month, 1)}
          firstDay={1}
          hideExtraDays
          markedDates={marks}
          dayComponent={CalendarDay}
          customHeader={WeekdayHeader}
          theme={CALENDAR_THEME}
        />
      </DayCellContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, paddingTop: 10, paddingBottom: 6 },
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  weekday: { flex: 1 },
});
