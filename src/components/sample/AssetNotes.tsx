import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { SPACING } from '@/theme/metrics';

/** The start of an asset's notes, which can name a hazard. Renders nothing if they are blank. */
export function AssetNotes({ notes }: { notes: string }): ReactNode {
  if (notes === '') return null;

  return (
    <View style={styles.row}>
      <Icon name="sticky-note-2" size={18} color="textMuted" />
      <AppText variant="note" numberOfLines={2}>
        {notes}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
