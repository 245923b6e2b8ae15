import type { ReactNode } from 'react';

import type { DateKey } from '../../payroll/dates';

export interface DatePickerProps {
  label: string;
  value: DateKey | null;
  /** The text that `children` shows, for screen readers. */
  valueText: string;
  /** The date that the picker opens on while `value` is null. */
  initialDate: DateKey;
  minimumDate?: DateKey;
  maximumDate?: DateKey;
  /** Opens the Android dialog on its list of years, for a date that is usually years back. */
  startOnYearSelection?: boolean;
  onChange: (date: DateKey) => void;
  /** The field that opens the picker when it is pressed. */
  children: ReactNode;
}
