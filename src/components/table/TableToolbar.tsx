import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FilterBar } from '@/components/filter/FilterBar';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { SearchField } from '@/components/shared/SearchField';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SelectionBar } from '@/components/table/SelectionBar';
import type { AssetSelection } from '@/components/table/useAssetSelection';
import type { TableView } from '@/components/table/useTableView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import type { AssetFilter } from '@/services/filters/recordFilter';
import { SPACING } from '@/theme/metrics';
import { formatCount, formatNumber } from '@/utils/formatNumber';

/** Below this width, two filter chips leave no room for the row count. */
const MIN_FULL_TOOLBAR_WIDTH_PX = 360;

interface TableToolbarProps {
  view: TableView;
  selection: AssetSelection;
}

export function TableToolbar({ view, selection }: TableToolbarProps): ReactNode {
  const { kind, filter, query } = view.criteria;
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const assetCount = useRecords((records) => records.getAssets().length);
  const sampleCount = useRecords((records) => records.getSamples().length);
  const rowCount = view[kind].length;
  const isAssetTable = kind === 'assets';
  const hasRowCount = isAssetTable || width / fontScale >= MIN_FULL_TOOLBAR_WIDTH_PX;

  function openExport(): void {
    // Export has no search box, so the matches become its asset filter.
    const matches: AssetFilter = { kind: 'selected', assetIds: view.assets.map(({ id }) => id) };
    const assets = query.trim() === '' ? filter.assets : matches;
    navigation.navigate('Export', { kind, filter: { ...filter, assets } });
  }

  return (
    <View style={styles.toolbar}>
      {isAssetTable && selection.isSelecting ? (
        <SelectionBar selection={selection} assets={view.assets} />
      ) : (
        <SegmentedControl
          label="Table"
          options={[
            { value: 'assets', label: `Assets · ${formatNumber(assetCount)}` },
            { value: 'samples', label: `Samples · ${formatNumber(sampleCount)}` },
          ]}
          value={kind}
          onChange={(nextKind) => view.updateCriteria({ kind: nextKind })}
        />
      )}
      <SearchField
        label="Search by code or name"
        value={query}
        onChangeText={(nextQuery) => view.updateCriteria({ query: nextQuery })}
      />
      <FilterBar
        filter={filter}
        onChange={(nextFilter) => view.updateCriteria({ filter: nextFilter })}
        hasDateFilter={!isAssetTable}
        trailing={
          <>
            {hasRowCount && (
              <AppText variant="caption" color="textMuted" aria-live="polite" style={styles.count}>
                {formatCount(rowCount, 'row')}
              </AppText>
            )}
            {isAssetTable && !selection.isSelecting && (
              <IconButton
                icon="checklist"
                label="Select assets"
                color="link"
                isDisabled={rowCount === 0}
                onPress={selection.startSelecting}
              />
            )}
            <IconButton
              icon="ios-share"
              label="Export these rows"
              color="link"
              isDisabled={rowCount === 0}
              onPress={openExport}
            />
          </>
        }
      />
      <LimitedViewBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  count: { marginRight: -SPACING.xs },
});
