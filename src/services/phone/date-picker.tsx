import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/theme/use-colors';

import type { DatePickerProps } from '../types';
import { DatePickerSheet } from './date-picker-sheet';

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

/** The declarative component reopens its dialog whenever a callback prop changes identity. */
function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatDate(date)));
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      ...parseDateRange(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The inline calendar also reports a change when its month wheel turns, so Done confirms. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const [date, setDate] = useState(() => clampDate(props));
  return (
    <DatePickerSheet onConfirm={() => props.onSelect(date)} onDismiss={props.onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseISO(date)}
        {...parseDateRange(props)}
        locale={props.locale}
        accentColor={colors.link}
        onValueChange={(_event, selectedDate) => setDate(formatDate(selectedDate))}
      />
    </DatePickerSheet>
  );
}

/** The calendar shows an out-of-range value as the nearest limit, without a change event. */
function clampDate({ value, minimumDate, maximumDate }: DatePickerProps): string {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

// The native pickers work in the device's time zone, so both conversions use local time.
function parseDateRange({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59:59`) : undefined,
  };
}

function formatDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
