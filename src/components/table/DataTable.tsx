import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { TableHeader, type SortProps } from '@/components/table/TableHeader';
import { TableRow } from '@/components/table/TableRow';
import { useSortedRows, type SortedRowOptions } from '@/components/table/useSortedRows';
import { useTableLayout } from '@/components/table/useTableLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useToday';

// FlashList would otherwise insert a teammate's new first row above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };
/** About five rows beyond each edge. A sort renders every one of them again. */
const DRAW_DISTANCE_PX = 250;

export interface TableProps<Row> extends SortProps {
  rows: readonly Row[];
  /** The table returns to its first row when this value or `sort` changes. */
  scrollResetKey: unknown;
}

interface DataTableProps<Row> extends TableProps<Row>, SortedRowOptions<Row> {
  getMarkerColor: (row: Row) => string;
  findWarning?: (row: Row) => string | undefined;
  /** If given, the rows are checkboxes. */
  selectedIds?: ReadonlySet<string>;
  onRowPress: (row: Row) => void;
  onRowLongPress?: (row: Row) => void;
}

/** A table with a fixed header and first column, virtualised in both directions. */
export function DataTable<Row extends { id: string }>(props: DataTableProps<Row>): ReactNode {
  const { columns, sort, scrollResetKey, selectedIds } = props;
  const { getMarkerColor, findWarning, onSortChange, onRowPress, onRowLongPress } = props;
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Row>>(null);
  const sortedRows = useSortedRows(props);
  const todayMs = useToday();
  const { layout, scrollX, scrollProps } = useTableLayout(columns, selectedIds !== undefined);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, scrollResetKey]);

  return (
    <Animated.ScrollView
      {...scrollProps}
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      style={[styles.table, { backgroundColor: colors.surface }]}
    >
      <View style={{ width: layout.totalWidthPx }}>
        <TableHeader layout={layout} scrollX={scrollX} sort={sort} onSortChange={onSortChange} />
        <FlashList
          // Remounts the memoised rows after midnight, when `Today` becomes `Yesterday`.
          key={todayMs}
          ref={listRef}
          data={sortedRows}
          drawDistance={DRAW_DISTANCE_PX}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          renderItem={({ item: row }) => (
            <TableRow
              row={row}
              layout={layout}
              scrollX={scrollX}
              markerColor={getMarkerColor(row)}
              warning={findWarning?.(row)}
              isSelected={selectedIds?.has(row.id)}
              onPress={onRowPress}
              onLongPress={onRowLongPress}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
});
