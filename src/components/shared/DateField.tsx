import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SIZE, SPACING } from '@/theme/metrics';
import type { DatePickerProps } from '@/types/coreAdapters';
import { formatDate } from '@/utils/formatDate';

/** A labelled row that edits a date with the system's picker. */
export function DateField(
  props: Omit<DatePickerProps, 'colorScheme' | 'renderTrigger'>,
): ReactNode {
  const { DatePicker } = useAdapters();
  const { scheme } = useTheme();
  const dateText = formatDate(props.value);

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{props.label}</AppText>
      <DatePicker
        {...props}
        colorScheme={scheme}
        renderTrigger={(openDialog) => (
          <Chip
            icon="event"
            label={dateText}
            aria-label={`${props.label}: ${dateText}`}
            onPress={openDialog}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
