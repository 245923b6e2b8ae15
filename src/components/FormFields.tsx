import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import { TextField, type TextFieldProps } from './TextField';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BindingProps<Values, Output> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** A `DateField` bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BindingProps<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
