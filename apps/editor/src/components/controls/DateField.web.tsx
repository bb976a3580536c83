import { useState, type ReactElement } from 'react';
import { palettes } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { DateFieldProps } from './DateField.types';
import { FieldBox, inputStyle } from './FieldBox';

export function DateField({ label, value, invalid, onChange, onSettle }: DateFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = palette === palettes.dark ? 'dark' : 'light';
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox label={label} focused={focused} invalid={invalid}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        // Without a limit, the year takes six digits.
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onSettle?.();
        }}
        style={{
          ...inputStyle,
          colorScheme,
          color: palette.text,
          background: 'none',
          border: 0,
          fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </FieldBox>
  );
}
