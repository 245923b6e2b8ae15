import { type ReactNode, useState } from 'react';

import { Field, FieldBox, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const FORMAT_PROPS = {
  text: {},
  amount: { inputMode: 'decimal', autoCorrect: false },
  decimal: { inputMode: 'decimal', autoCorrect: false, selectTextOnFocus: true },
  integer: { inputMode: 'numeric', autoCorrect: false, selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Selects the keypad. An amount also gets the lira sign. */
  format?: keyof typeof FORMAT_PROPS;
  prefix?: string;
  /** A unit after the value. */
  suffix?: string;
  /** A control at the end of the frame. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    hint,
    error,
    format = 'text',
    prefix,
    suffix,
    trailing,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const [isFocused, setIsFocused] = useState(false);
  const prefixText = format === 'amount' ? '₺' : prefix;
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={error !== undefined}>
        {prefixText !== undefined && (
          <Text aria-hidden variant={inputProps.variant ?? 'headline'} color="secondary">
            {prefixText}
          </Text>
        )}
        <TextInput
          aria-label={label}
          returnKeyType="done"
          {...FORMAT_PROPS[format]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && <Text color="secondary">{suffix}</Text>}
        {trailing}
      </FieldBox>
    </Field>
  );
}
