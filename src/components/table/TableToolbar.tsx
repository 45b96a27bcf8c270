import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterBar } from '@/components/filter/FilterBar';
import { useIsCompactSearch } from '@/components/filter/useIsCompactSearch';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { SearchField } from '@/components/shared/SearchField';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SelectionBar } from '@/components/table/SelectionBar';
import type { AssetSelection } from '@/components/table/useAssetSelection';
import type { TableView } from '@/components/table/useTableView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useRecords } from '@/hooks/useRecords';
import type { AssetFilter } from '@/services/filters/recordFilter';
import { SPACING } from '@/theme/metrics';
import { formatCount, formatNumber } from '@/utils/formatNumber';

interface TableToolbarProps {
  view: TableView;
  selection: AssetSelection;
}

export function TableToolbar(props: TableToolbarProps): ReactNode {
  const { criteria, updateCriteria } = props.view;
  const isCompact = useIsCompactSearch(criteria.query);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.frame}
      contentContainerStyle={isCompact ? styles.compactToolbar : styles.toolbar}
    >
      {!isCompact && <TableModeBar {...props} />}
      <SearchField
        label="Search by code or name"
        value={criteria.query}
        onChangeText={(query) => updateCriteria({ query })}
      />
      {!isCompact && <TableFilterBar {...props} />}
      {!isCompact && <LimitedViewBanner />}
    </ScrollView>
  );
}

function TableModeBar({ view, selection }: TableToolbarProps): ReactNode {
  const assetCount = useRecords((records) => records.getAssets().length);
  const sampleCount = useRecords((records) => records.getSamples().length);

  if (view.criteria.kind === 'assets' && selection.isSelecting) {
    return <SelectionBar selection={selection} assets={view.assets} />;
  }
  return (
    <SegmentedControl
      label="Table"
      options={[
        { value: 'assets', label: `Assets · ${formatNumber(assetCount)}` },
        { value: 'samples', label: `Samples · ${formatNumber(sampleCount)}` },
      ]}
      value={view.criteria.kind}
      onChange={(kind) => view.updateCriteria({ kind })}
    />
  );
}

function TableFilterBar({ view, selection }: TableToolbarProps): ReactNode {
  const { kind, filter, query } = view.criteria;
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const rowCount = view[kind].length;
  const isAssetTable = kind === 'assets';
  // On a narrow phone, two filter chips leave no room for the row count.
  const hasRowCount = isAssetTable || !isCompactWidth;

  function openExport(): void {
    // Export has no search box, so the matches become its asset filter.
    const matches: AssetFilter = { kind: 'selected', assetIds: view.assets.map(({ id }) => id) };
    const assets = query.trim() === '' ? filter.assets : matches;
    navigation.navigate('Export', { kind, filter: { ...filter, assets } });
  }

  return (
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
  );
}

const styles = StyleSheet.create({
  // With large text the toolbar scrolls, so the table keeps part of the screen.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '65%' },
  compactToolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  toolbar: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  count: { marginRight: -SPACING.xs },
});
