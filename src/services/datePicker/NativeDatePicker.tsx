import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { toDateKey, toLocalDate } from '../../payroll/dates';
import { useTheme } from '../../theme/theme';
import type { DatePickerProps } from './datePicker';

const MONDAY = 1;

/** Opens the system dialog on Android, and expands the system wheel below the field on iOS. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const {
    label,
    value,
    valueText,
    initialDate,
    minimumDate,
    maximumDate,
    startOnYearSelection,
    onChange,
    children,
  } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const isWheelVisible = isExpanded && value !== null;
  const { language } = useTranslator();
  const { isDark } = useTheme();

  const pickerOptions = {
    mode: 'date',
    value: toLocalDate(value ?? initialDate),
    minimumDate: minimumDate === undefined ? undefined : toLocalDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toLocalDate(maximumDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toDateKey(date)),
  } as const;

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerOptions, firstDayOfWeek: MONDAY, startOnYearSelection });
      return;
    }
    // The wheel reports only changes, so the date that it first shows must be selected too.
    if (value === null) {
      onChange(initialDate);
    }
    setIsExpanded(!isWheelVisible);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {isWheelVisible && (
        <DateTimePicker
          {...pickerOptions}
          display="spinner"
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.wheel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The wheel sets its own width, which exceeds that of a card on a small phone.
  wheel: { maxWidth: '100%', alignSelf: 'center' },
});
