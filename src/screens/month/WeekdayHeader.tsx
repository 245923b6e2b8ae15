import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/tokens';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const WeekdayHeader = memo(function WeekdayHeader(): ReactNode {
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
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  weekday: { flex: 1 },
});
