import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetFilterSheet } from '@/components/filter/AssetFilterSheet';
import { DateRangeSheet } from '@/components/filter/DateRangeSheet';
import { FilterChip } from '@/components/filter/FilterChip';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRecords } from '@/hooks/useRecords';
import { ALL_DATES, describeDateRange } from '@/services/filters/dateRange';
import {
  ALL_ASSETS,
  describeAssetFilter,
  type RecordFilter,
} from '@/services/filters/recordFilter';
import { SPACING } from '@/theme/metrics';

interface FilterBarProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
  hasDateFilter?: boolean;
  /** Shown at the far end. It is aligned for an icon button as its last element. */
  trailing?: ReactNode;
}

export function FilterBar({
  filter,
  onChange,
  hasDateFilter,
  trailing,
}: FilterBarProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'dates' | 'assets' | null>(null);
  const isLargeText = useIsLargeText();
  const assetLabel = useRecords((records) => describeAssetFilter(filter.assets, records));
  // A custom range takes one line per date.
  const dateLabel = describeDateRange(filter.dateRange).replace('– ', '–\n');
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={[styles.bar, isLargeText && styles.wrappingBar]}>
      {hasDateFilter && (
        <FilterChip
          subject="date"
          label={dateLabel}
          isActive={filter.dateRange.kind !== 'all'}
          onPress={() => setOpenSheet('dates')}
          onClear={() => onChange({ ...filter, dateRange: ALL_DATES })}
          style={isLargeText ? styles.shrinkingChip : styles.dateChip}
        />
      )}
      <FilterChip
        subject="asset"
        label={assetLabel}
        isActive={filter.assets.kind !== 'all'}
        onPress={() => setOpenSheet('assets')}
        onClear={() => onChange({ ...filter, assets: ALL_ASSETS })}
        style={styles.shrinkingChip}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}

      {openSheet === 'dates' && (
        <DateRangeSheet
          value={filter.dateRange}
          onChange={(dateRange) => onChange({ ...filter, dateRange })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assets' && (
        <AssetFilterSheet
          value={filter.assets}
          onChange={(assets) => onChange({ ...filter, assets })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingBar: { flexWrap: 'wrap' },
  dateChip: { maxWidth: '52%' },
  shrinkingChip: { flexShrink: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -SPACING.md,
  },
});
