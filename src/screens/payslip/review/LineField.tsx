import { memo, type ReactNode, useState } from 'react';
import { type RefCallBack, useController } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { FieldBox } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { useErrorAnnouncement } from '../../../hooks/useErrorAnnouncement';
import { useHaptics } from '../../../hooks/useHaptics';
import { useTranslator } from '../../../hooks/useTranslator';
import type { TranslationKey } from '../../../locales/translator';
import { isSignedLine } from '../../../payslip/review';
import type { PayslipLineKey } from '../../../payslip/types';
import { createStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import type { ReviewForm } from './useReviewForm';

const HINT_KEYS: Partial<Record<PayslipLineKey, TranslationKey>> = {
  absenceCut: 'payslip.review.hints.absenceCut',
  cumulativeBaseEnd: 'payslip.review.hints.cumulativeBaseEnd',
  incomeTax: 'payslip.review.hints.afterExemption',
  stampDuty: 'payslip.review.hints.afterExemption',
  otherDeductions: 'payslip.review.hints.otherDeductions',
  net: 'payslip.review.hints.net',
};

/** The decimal pad has no minus key on either platform. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface LineInputProps {
  lineKey: PayslipLineKey;
  label: string;
  value: string;
  error?: string;
  isUncertain: boolean;
  inputRef: RefCallBack;
  onChange: (text: string) => void;
  onConfirm: (lineKey: PayslipLineKey) => void;
}

/** Memoized, because submitting the form renders the controller of every field again. */
const LineInput = memo(function LineInput(props: LineInputProps): ReactNode {
  const { lineKey, label, value, error, isUncertain, inputRef, onChange, onConfirm } = props;
  const styles = useStyles();
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const [isFocused, setIsFocused] = useState(false);
  const hintKey = HINT_KEYS[lineKey];
  useErrorAnnouncement(error);

  function changeText(text: string): void {
    onChange(text);
    onConfirm(lineKey);
  }

  function confirmAmount(): void {
    playHaptic('selection');
    onConfirm(lineKey);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text weight="semibold">{label}</Text>
          {hintKey && (
            <Text variant="caption" color="secondary">
              {t(hintKey)}
            </Text>
          )}
        </View>
        <View style={styles.input}>
          <FieldBox isFocused={isFocused} isInvalid={error !== undefined}>
            <Text aria-hidden color="secondary">
              ₺
            </Text>
            <TextInput
              ref={inputRef}
              aria-label={label}
              variant="body"
              keyboardType={isSignedLine(lineKey) ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
              returnKeyType="done"
              autoCorrect={false}
              placeholder={t('payslip.review.absent')}
              value={value}
              onChangeText={changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.amount}
            />
          </FieldBox>
        </View>
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Text>
      )}
      {isUncertain && (
        <View style={styles.confirmation}>
          <Badge color="orange" icon="help-circle" label={t('payslip.review.uncertain')} />
          <Button
            variant="tinted"
            isCompact
            icon="checkmark"
            label={t('payslip.review.confirm')}
            accessibilityLabel={t('payslip.review.confirmLine', { line: label })}
            onPress={confirmAmount}
          />
        </View>
      )}
    </View>
  );
});

interface LineFieldProps {
  lineKey: PayslipLineKey;
  label: string;
  review: ReviewForm;
}

/** An amount field beside its label, so that a whole payslip can be checked at a glance. */
export function LineField({ lineKey, label, review }: LineFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: review.form.control, name: lineKey });
  const { ref, value, onChange } = field;
  return (
    <LineInput
      lineKey={lineKey}
      label={label}
      value={value}
      error={fieldState.error?.message}
      isUncertain={review.uncertainKeys.includes(lineKey)}
      inputRef={ref}
      onChange={onChange}
      onConfirm={review.confirmLine}
    />
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  field: { gap: 6, paddingVertical: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  // The labels take the spare width; the input fills the row only once it has wrapped below them.
  labels: { flexGrow: 1000, flexBasis: hasLargeText ? '100%' : 120 },
  input: { flexGrow: 1, flexBasis: 166 },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  confirmation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
}));
