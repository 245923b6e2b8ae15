import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useSettledValue } from '../../hooks/useSettledValue';
import { type DateKey, type MonthKey, shiftMonth } from '../../payroll/dates';
import { useTheme } from '../../theme/theme';
import type { DayCellSettings } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { WeekdayHeader } from './WeekdayHeader';

const MIN_WIDTH_FOR_LONG_HOURS = 375;

function useDayCellSettings(): DayCellSettings {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const { fontScale } = useTheme();
  const hasWideCells = useWindowDimensions().width >= MIN_WIDTH_FOR_LONG_HOURS && fontScale <= 1;
  return useMemo(
    () => ({
      openDay: (date) => navigation.navigate('DayEntry', { date }),
      openRange(firstDate) {
        playHaptic('selection');
        navigation.navigate('DateRange', { firstDate });
      },
      hasWideCells,
    }),
    [navigation, playHaptic, hasWideCells],
  );
}

/** Keeps the grids of the adjacent months mounted but hidden, so that a month switch only reveals one. */
export function MonthCalendar({ month, today }: { month: MonthKey; today: DateKey }): ReactNode {
  const settings = useDayCellSettings();
  const ledger = useLedger();
  const settledLedger = useSettledValue(ledger) ?? ledger;
  const settledMonth = useSettledValue(month);
  const preparedMonths =
    settledMonth === undefined ? [] : [-1, 0, 1].map((offset) => shiftMonth(settledMonth, offset));
  const mountedMonths = [...new Set([month, ...preparedMonths])].sort();

  return (
    <Card style={styles.card}>
      <WeekdayHeader />
      {mountedMonths.map((gridMonth) => (
        <View key={gridMonth} style={gridMonth !== month && styles.hidden}>
          <MonthGrid
            month={gridMonth}
            ledger={gridMonth === month ? ledger : settledLedger}
            today={today}
            settings={settings}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 7, paddingTop: 8, paddingBottom: 4 },
  hidden: { display: 'none' },
});
