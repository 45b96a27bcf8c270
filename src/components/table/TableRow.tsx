import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { Touchable } from '@/components/shared/Touchable';
import { CELL_INSET_PX, getCellStyle } from '@/components/table/cellStyle';
import { FixedCell } from '@/components/table/FixedCell';
import { useTheme } from '@/contexts/ThemeContext';
import type { TableLayout } from '@/services/tables/layOutColumns';
import { SPACING } from '@/theme/metrics';

const BLANK_CELL_TEXT = '–';
const CELL_VARIANTS = { text: 'note', number: 'label', date: 'caption' } as const;

interface TableRowProps<Row> {
  row: Row;
  layout: TableLayout<Row>;
  scrollX: SharedValue<number>;
  markerColor: string;
  /** Replaces the marker with a warning icon, and is read after the row's title. */
  warning?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (row: Row) => void;
  onLongPress?: (row: Row) => void;
}

function UnmemoizedTableRow<Row>(props: TableRowProps<Row>): ReactNode {
  const { row, layout, scrollX, markerColor, warning, isSelected, onPress, onLongPress } = props;
  const { colors } = useTheme();
  const isSelectable = isSelected !== undefined;
  const background = isSelected ? 'linkSoft' : 'surface';
  const title = layout.fixedFrame.column.getText(row);
  const cells = layout.scrollingFrames.map((frame) => ({ frame, text: frame.column.getText(row) }));
  const cellLabels = cells
    .filter(({ text }) => text !== '')
    .map(({ frame, text }) => `${frame.column.title}: ${text}`);

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[title, warning, ...cellLabels].filter(Boolean).join(', ')}
      onPress={() => onPress(row)}
      onLongPress={onLongPress && (() => onLongPress(row))}
      // Without this, Android's pressed opacity reveals the cells under the fixed cell.
      needsOffscreenAlphaCompositing
      style={[styles.row, { backgroundColor: colors[background], borderColor: colors.border }]}
    >
      <FixedCell scrollX={scrollX} widthPx={layout.fixedFrame.widthPx} background={background}>
        <View style={[styles.title, { height: layout.rowHeightPx }]}>
          {isSelectable && (
            <Icon
              name={isSelected ? 'check-box' : 'check-box-outline-blank'}
              color={isSelected ? 'link' : 'textMuted'}
            />
          )}
          {warning ? (
            <Icon name="warning" size={16} color="warning" />
          ) : (
            <MarkerDot color={markerColor} size={10} />
          )}
          <AppText variant="label" numberOfLines={2} style={styles.text}>
            {title}
          </AppText>
        </View>
      </FixedCell>
      {cells.map(({ frame, text }) => (
        <AppText
          key={frame.column.id}
          variant={CELL_VARIANTS[frame.column.type]}
          color={frame.column.type === 'date' || text === '' ? 'textMuted' : 'text'}
          numberOfLines={frame.column.type === 'number' ? 1 : 2}

          style={[
            styles.text,
            getCellStyle(frame),
            frame.column.type === 'number' && styles.number,
          ]}
        >
          {text || BLANK_CELL_TEXT}
        </AppText>
      ))}
    </Touchable>
  );
}

// The assertion restores the type parameter that `memo` erases.
export const TableRow = memo(UnmemoizedTableRow) as typeof UnmemoizedTableRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: CELL_INSET_PX,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  text: { lineHeight: 17 },
  number: { textAlign: 'right' },
});
