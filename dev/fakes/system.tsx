import { format, isValid, parse, startOfDay } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/shared/TextField';
import type { DatePickerProps, SystemAdapters } from '@/types/coreAdapters';
import { recordSystemCall, type FakeDevice } from '@dev/fakes/device';

const DATE_FORMAT = 'yyyy-MM-dd';

export function createFakeSystem(device: FakeDevice): SystemAdapters {
  return {
    DatePicker: FakeDatePicker,
    playHaptic: (kind) => recordSystemCall(device, `haptic:${kind}`),
    openUrl: async (url) => recordSystemCall(device, `openUrl:${url}`),
    openSystemSettings: async () => recordSystemCall(device, 'openSystemSettings'),
    copyText: async (text) => recordSystemCall(device, `copyText:${text}`),
    keepScreenAwake(tag) {
      recordSystemCall(device, `keepAwake:${tag}`);
      return () => recordSystemCall(device, `allowSleep:${tag}`);
    },
  };
}

/** Takes a typed `yyyy-MM-dd` date. Like the system's picker, it yields only dates in range. */
function FakeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  function handleChangeText(text: string): void {
    const date = parse(text, DATE_FORMAT, value);
    const isInRange = date >= startOfDay(minimumDate ?? date) && date <= (maximumDate ?? date);
    if (text.length === DATE_FORMAT.length && isValid(date) && isInRange) onChange(date);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        isLabelHidden
        icon="event"
        defaultValue={format(value, DATE_FORMAT)}
        onChangeText={handleChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: 156 },
});
