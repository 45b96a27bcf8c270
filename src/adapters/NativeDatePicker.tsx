import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/types/coreAdapters';

export function NativeDatePicker({
  label,
  onChange,
  colorScheme,
  renderTrigger,
  ...dates
}: DatePickerProps): ReactNode {
  const pickerProps = {
    ...dates,
    mode: 'date',
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'android')
    return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={label}
    />
  );
}
