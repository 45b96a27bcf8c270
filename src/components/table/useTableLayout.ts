import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useViewportSize } from '@/hooks/useViewportSize';
import type { Columns } from '@/services/tables/columns';
import { layOutColumns, type TableLayout } from '@/services/tables/layOutColumns';

const CHECKBOX_GUTTER_PX = 32;

interface ScrollingLayout<Row> {
  layout: TableLayout<Row>;
  scrollX: SharedValue<number>;
  /** For the horizontal scroll view. */
  scrollProps: { onScroll: ScrollHandlerProcessed; onLayout: (event: LayoutChangeEvent) => void };
}

/** Tracks the offset on the UI thread. React renders only once per viewport width scrolled. */
export function useTableLayout<Row>(
  columns: Columns<Row>,
  hasCheckboxes: boolean,
): ScrollingLayout<Row> {
  const { fontScale } = useWindowDimensions();
  const { viewport, onLayout } = useViewportSize();
  const [pageIndex, setPageIndex] = useState(0);
  const scrollX = useSharedValue(0);
  const viewportWidthPx = viewport.width;
  const gutterPx = hasCheckboxes ? CHECKBOX_GUTTER_PX : 0;

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    const nextPageIndex = Math.floor(contentOffset.x / viewportWidthPx);
    if (nextPageIndex !== pageIndex) scheduleOnRN(setPageIndex, nextPageIndex);
  });

  const layout = useMemo(
    () => layOutColumns(columns, { viewportWidthPx, fontScale, pageIndex, gutterPx }),
    [columns, viewportWidthPx, fontScale, pageIndex, gutterPx],
  );
  return { layout, scrollX, scrollProps: { onScroll, onLayout } };
}
