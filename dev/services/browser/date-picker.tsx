import { useRef, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DatePickerSheet } from '@/services/phone/date-picker-sheet';
import type { DatePickerProps } from '@/services/types';
import { radii } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) props.onSelect(inputRef.current.value);
  }

  return (
    <DatePickerSheet onConfirm={confirmDate} onDismiss={props.onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        dir="ltr"
        required
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: 52,
          padding: '0 16px',
          border: `1px solid ${colors.border}`,
          borderRadius: radii.control,
          background: colors.background,
          color: colors.text,
          colorScheme,
          font: '18px system-ui',
        }}
      />
    </DatePickerSheet>
  );
}
