import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

/** A virtualised list with the padding and gaps of a scrolling screen. */
export function CardList<Item>(props: FlatListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <FlatList
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
