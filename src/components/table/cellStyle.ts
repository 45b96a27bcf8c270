import type { ViewStyle } from 'react-native';

import type { ColumnFrame } from '@/services/tables/layOutColumns';

export const CELL_INSET_PX = 10;

/** Scrolling cells are positioned absolutely, so those far from the viewport can be left out. */
export function getCellStyle<Row>({
  leftPx,
  widthPx,
}: ColumnFrame<Row>): Pick<ViewStyle, 'position' | 'left' | 'width' | 'paddingHorizontal'> {
  return { position: 'absolute', left: leftPx, width: widthPx, paddingHorizontal: CELL_INSET_PX };
}
