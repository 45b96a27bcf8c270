import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsCompactSearch } from '@/components/filter/useIsCompactSearch';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CheckboxRow } from '@/components/shared/CheckboxRow';
import { Chip } from '@/components/shared/Chip';
import { SearchField } from '@/components/shared/SearchField';
import { useOverlays } from '@/contexts/OverlayContext';
import type { Selection } from '@/hooks/useSelection';
import { searchAssets } from '@/services/filters/searchAssets';
import { listAssetsInside } from '@/services/shapes/assetsInside';
import { SPACING } from '@/theme/metrics';
import type { Asset, Shape } from '@/types/records';

interface AssetChecklistProps {
  assets: readonly Asset[];
  shapes: readonly Shape[];
  selection: Selection;
}

export function AssetChecklist({ assets, shapes, selection }: AssetChecklistProps): ReactNode {
  const { selectedIds, setSelected } = selection;
  const { showToast } = useOverlays();
  const [query, setQuery] = useState('');
  const isCompact = useIsCompactSearch(query);
  const matches = useMemo(() => searchAssets(assets, query), [assets, query]);
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function selectInside(shape: Shape): void {
    const assetsInside = listAssetsInside(shape, assets);
    if (assetsInside.length === 0) showToast({ message: `No assets are inside ${shape.name}.` });
    setSelected(assetsInside, true);
  }

  return (
    <>
      <SearchField label="Search by code or name" value={query} onChangeText={setQuery} />
      {!isCompact && (
        <View style={styles.shortcutBar}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.shortcuts}
          >
            <Chip
              icon={areAllSelected ? 'remove-done' : 'done-all'}
              label={areAllSelected ? 'Select none' : 'Select all'}
              onPress={() => setSelected(matches, !areAllSelected)}
            />
            {shapes.map((shape) => (
              <Chip
                key={shape.id}
                icon="add"
                label={`Inside ${shape.name}`}
                aria-label={`Select everything inside ${shape.name}`}
                onPress={() => selectInside(shape)}
                style={styles.shapeChip}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <Card style={styles.list}>
        <FlashList
          key={query}
          data={matches}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: asset }) => (
            <CheckboxRow
              title={asset.name}
              subtitle={asset.code === asset.name ? undefined : (asset.code ?? undefined)}
              isChecked={selectedIds.has(asset.id)}
              onChange={(isChecked) => setSelected([asset], isChecked)}
            />
          )}
          ListEmptyComponent={
            <AppText color="textMuted" isCentered style={styles.emptyMessage}>
              {assets.length === 0
                ? 'This project has no assets yet.'
                : 'No asset has that code or name.'}
            </AppText>
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  shortcutBar: { marginHorizontal: -SPACING.lg },
  shortcuts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  shapeChip: { maxWidth: 240 },
  list: { flex: 1, padding: 0 },
  emptyMessage: { padding: SPACING.xl },
});
