import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { TextButton } from '@/components/shared/TextButton';
import { SPACING } from '@/theme/metrics';

interface NoMatchesStateProps {
  kind: 'assets' | 'samples';
  message: string;
  onClear: () => void;
}

/** More compact than `EmptyState`, so it fits between the filters and the keyboard. */
export function NoMatchesState({ kind, message, onClear }: NoMatchesStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon="search-off" />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {`No matching ${kind}`}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <TextButton label={`Show all ${kind}`} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
});
