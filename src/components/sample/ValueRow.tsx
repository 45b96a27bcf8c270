import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';

/** A label with its value at the far end, or below it if long. An empty `value` is blank. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  const text = value || 'Not recorded';

  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.row}>
      <AppText variant="note" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant={value ? 'bodyStrong' : 'note'}
        color={value ? 'text' : 'textMuted'}
        selectable
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
