import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/metrics';

/** The line under an input: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(error);
  if (!error && !hint) return null;

  return (
    <View style={styles.row} role={error ? 'alert' : undefined} aria-live="polite">
      {error ? <Icon name="error-outline" size={18} color="danger" /> : null}
      <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
        {error ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
});
