import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { CELL_INSET_PX, getCellStyle } from '@/components/table/cellStyle';
import { FixedCell } from '@/components/table/FixedCell';
import { useTheme } from '@/contexts/ThemeContext';
import { getNextSort, type Column, type TableSort } from '@/services/tables/columns';
import type { TableLayout } from '@/services/tables/layOutColumns';
import { MAX_CHROME_FONT_SCALE, SIZE } from '@/theme/metrics';

const SORT_ICONS = { ascending: 'arrow-upward', descending: 'arrow-downward' } as const;

export interface SortProps {
  sort: TableSort;
  onSortChange: (sort: TableSort) => void;
}

interface TableHeaderProps<Row> extends SortProps {
  layout: TableLayout<Row>;
  scrollX: SharedValue<number>;
}

export function TableHeader<Row>({
  layout: { fixedFrame, scrollingFrames },
  scrollX,
  ...sortProps
}: TableHeaderProps<Row>): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.header, { backgroundColor: colors.surfaceMuted }]}>
      <FixedCell scrollX={scrollX} widthPx={fixedFrame.widthPx} background="surfaceMuted">
        <SortButton {...sortProps} column={fixedFrame.column} style={styles.fixedButton} />
      </FixedCell>
      {scrollingFrames.map((frame) => (
        <SortButton
          key={frame.column.id}
          {...sortProps}
          column={frame.column}
          style={getCellStyle(frame)}
        />
      ))}
    </View>
  );
}

interface SortButtonProps<Row> extends SortProps {
  column: Column<Row>;
  style: StyleProp<ViewStyle>;
}

function SortButton<Row>({ column, sort, onSortChange, style }: SortButtonProps<Row>): ReactNode {
  const isSorted = sort.columnId === column.id;
  const isNumber = column.type === 'number';
  const name = column.subtitle ? `${column.title} (${column.subtitle})` : column.title;
  const textProps = {
    color: isSorted ? 'link' : 'textMuted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
    style: isNumber && styles.numberText,
  } as const;

  return (
    <Touchable
      aria-label={isSorted ? `Sorted by ${name}, ${sort.direction}` : `Sort by ${name}`}
      onPress={() => onSortChange(getNextSort(sort, column))}
      style={[styles.button, isNumber && styles.numberButton, style]}
    >
      <View style={styles.titles}>
        <AppText variant="captionStrong" {...textProps}>
          {column.title}
        </AppText>
        {column.subtitle ? (
          <AppText variant="caption" {...textProps}>
            {column.subtitle}
          </AppText>
        ) : null}
      </View>
      {isSorted && <Icon name={SORT_ICONS[sort.direction]} size={14} color="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  button: { height: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  fixedButton: { paddingHorizontal: CELL_INSET_PX },
  numberButton: { flexDirection: 'row-reverse' },
  titles: { flexShrink: 1 },
  numberText: { textAlign: 'right' },
});
