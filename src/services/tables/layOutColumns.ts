import type { Column, Columns } from '@/services/tables/columns';

const MAX_FIXED_WIDTH_FRACTION = 0.42;
const OVERSCAN_PAGE_COUNT = 1;
/** Fits two lines of text at a font scale of 1. */
const MIN_ROW_HEIGHT_PX = 48;

export interface ColumnFrame<Row> {
  column: Column<Row>;
  leftPx: number;
  widthPx: number;
}

export interface TableLayout<Row> {
  fixedFrame: ColumnFrame<Row>;
  /** Only the columns in or near the viewport. */
  scrollingFrames: readonly ColumnFrame<Row>[];
  totalWidthPx: number;
  rowHeightPx: number;
}

interface Viewport {
  viewportWidthPx: number;
  fontScale: number;
  /** The horizontal scroll offset, in whole viewport widths. */
  pageIndex: number;
  /** Extra width in the fixed column, for a checkbox. */
  gutterPx: number;
}

export function layOutColumns<Row>(
  [fixedColumn, ...scrollingColumns]: Columns<Row>,
  { viewportWidthPx, fontScale, pageIndex, gutterPx }: Viewport,
): TableLayout<Row> {
  const maxFixedWidthPx = Math.round(viewportWidthPx * MAX_FIXED_WIDTH_FRACTION);
  const fixedWidthPx = Math.min(fixedColumn.widthPx * fontScale, maxFixedWidthPx) + gutterPx;

  const frames: ColumnFrame<Row>[] = [];
  let rightEdgePx = fixedWidthPx;
  for (const column of scrollingColumns) {
    const widthPx = column.widthPx * fontScale;
    frames.push({ column, leftPx: rightEdgePx, widthPx });
    rightEdgePx += widthPx;
  }

  // The viewport spans the page at `pageIndex` and the next one.
  const startPx = (pageIndex - OVERSCAN_PAGE_COUNT) * viewportWidthPx;
  const endPx = (pageIndex + 2 + OVERSCAN_PAGE_COUNT) * viewportWidthPx;
  return {
    fixedFrame: { column: fixedColumn, leftPx: 0, widthPx: fixedWidthPx },
    scrollingFrames: frames.filter(
      ({ leftPx, widthPx }) => leftPx < endPx && leftPx + widthPx > startPx,
    ),
    totalWidthPx: Math.max(rightEdgePx, viewportWidthPx),
    rowHeightPx: Math.round(MIN_ROW_HEIGHT_PX * Math.max(fontScale, 1)),
  };
}
