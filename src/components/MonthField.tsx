import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { type MonthKey, shiftMonth } from '../payroll/dates';
import { SPACING } from '../theme/tokens';
import { Field, FieldBox, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Keeps "September" unbroken between the arrows on a 320 pt screen. */
const MONTH_MAX_SCALE = 1.3;

interface MonthFieldProps extends FieldProps {
  value: MonthKey;
  onChange: (month: MonthKey) => void;
  minimumMonth?: MonthKey;
  maximumMonth?: MonthKey;
}

export function MonthField({
  value,
  onChange,
  minimumMonth,
  maximumMonth,
  ...fieldProps
}: MonthFieldProps): ReactNode {
  const { t, formatMonth } = useTranslator();
  return (
    <Field {...fieldProps}>
      <FieldBox isInvalid={fieldProps.error !== undefined}>
        <IconButton
          icon="chevron-back"
          size={34}
          label={t('common.previousMonth')}
          isDisabled={minimumMonth !== undefined && value <= minimumMonth}
          onPress={() => onChange(shiftMonth(value, -1))}
        />
        <Text
          aria-live="polite"
          variant="headline"
          maxScale={MONTH_MAX_SCALE}
          align="center"
          style={styles.value}
        >
          {formatMonth(value)}
        </Text>
        <IconButton
          icon="chevron-forward"
          size={34}
          label={t('common.nextMonth')}
          isDisabled={maximumMonth !== undefined && value >= maximumMonth}
          onPress={() => onChange(shiftMonth(value, 1))}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Takes the box's gaps, since the arrows' touch targets already have a margin.
  value: { flex: 1, marginHorizontal: -SPACING.sm },
});
