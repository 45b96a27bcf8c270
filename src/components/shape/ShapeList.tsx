import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShapeRow } from '@/components/shape/ShapeRow';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { SearchField } from '@/components/shared/SearchField';
import { foldText } from '@/services/tables/foldText';
import { sortRows } from '@/services/tables/sortRows';
import { SPACING } from '@/theme/metrics';
import type { Shape } from '@/types/records';

/** Fewer shapes fit on one screen. */
const MIN_SEARCHABLE_COUNT = 7;

export function ShapeList({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const foldedQuery = foldText(query.trim());
    return sortRows(
      shapes.filter(({ name }) => foldText(name).includes(foldedQuery)),
      ({ name }) => name,
    );
  }, [shapes, query]);

  return (
    <>
      {(shapes.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search shapes" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ShapeRow shape={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No shapes match"
            message="Check the spelling, or try fewer letters."
          >
            <Button variant="secondary" label="Show all shapes" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  list: { padding: SPACING.lg },
  row: { paddingBottom: SPACING.sm },
});
