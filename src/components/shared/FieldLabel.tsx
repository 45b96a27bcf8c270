import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';

interface FieldLabelProps {
  label: string;
  isRequired?: boolean;
  /** Shown at the far end, such as a previous value. */
  detail?: string;
}

export function FieldLabel({ label, isRequired, detail }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="label">{isRequired ? `${label} *` : label}</AppText>
      {detail ? (
        <AppText variant="note" color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
