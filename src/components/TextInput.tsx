import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { useTheme } from '../theme/theme';
import { FONT_FAMILIES, MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Forms use `TextField`. */
export function TextInput({ variant = 'headline', style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const { t } = useTranslator();
  const { fontSize, weight, maxScale } = TEXT_VARIANTS[variant];
  const textStyle = {
    color: colors.text,
    fontFamily: FONT_FAMILIES[inputProps.value === '' && variant === 'headline' ? 'regular' : weight],
    fontSize: fontSize * Math.min(fontScale, maxScale),
  };
  return (
    <NativeTextInput
      allowFontScaling={false}
      // The button that React Native adds above an iOS number pad is otherwise always in English.
      inputAccessoryViewButtonLabel={t('common.done')}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, textStyle, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
