import type { CSSProperties, ReactNode } from 'react';

import type { DatePickerProps } from '../../src/services/datePicker/datePicker';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
};

/** Covers the field with a transparent date input. */
export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        style={OVERLAY_STYLE}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value !== '' && onChange(event.target.value)}
      />
    </div>
  );
}
