import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { type DateKey, getWeekday } from '../payroll/dates';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import { SPACING } from '../theme/tokens';
import { Field, FIELD_BOX_HEIGHT, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface DateFieldProps extends FieldProps {
  value: DateKey | null;
  onChange: (date: DateKey | null) => void;
  /** The date that the picker opens on while the field is empty; today by default. */
  initialDate?: DateKey;
  minimumDate?: DateKey;
  maximumDate?: DateKey;
  startOnYearSelection?: boolean;
  /** Shows the weekday after the date. */
  hasWeekday?: boolean;
  /** Adds a button that clears the date. */
  isOptional?: boolean;
}

export function DateField({
  hint,
  error,
  initialDate,
  hasWeekday,
  isOptional,
  ...pickerProps
}: DateFieldProps): ReactNode {
  const { label, value, onChange } = pickerProps;
  const { DatePicker } = useServices();
  const { t, formatDate, formatWeekday } = useTranslator();
  const today = useAppSelector(selectToday);
  const valueText = value === null ? t('common.selectDate') : formatDate(value);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <DatePicker {...pickerProps} valueText={valueText} initialDate={initialDate ?? today}>
            <FieldBox isInvalid={error !== undefined}>
              <View style={styles.texts}>
                <Text
                  variant="headline"
                  maxScale={1.5}
                  weight={value === null ? 'regular' : 'semibold'}
                  color={value === null ? 'secondary' : 'default'}
                >
                  {valueText}
                </Text>
                {hasWeekday && value !== null && (
                  <Text variant="caption" color="secondary">
                    {formatWeekday(getWeekday(value))}
                  </Text>
                )}
              </View>
              <Icon name="calendar-outline" color="blue" />
            </FieldBox>
          </DatePicker>
        </View>
        {isOptional && value !== null && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              hue="gray"
              label={t('common.clearField', { label })}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  fill: { flex: 1 },
  // Centred on the field's box, not on the row, which grows with the iOS wheel.
  clearButton: { height: FIELD_BOX_HEIGHT, justifyContent: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
