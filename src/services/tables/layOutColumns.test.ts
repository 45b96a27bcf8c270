import { range } from 'es-toolkit';

import { buildTextColumn, type Columns } from '@/services/tables/columns';
import { layOutColumns } from '@/services/tables/layOutColumns';

const VIEWPORT = { viewportWidthPx: 400, fontScale: 1, pageIndex: 0, gutterPx: 0 };

function buildColumns(count: number, widthPx: number): Columns<string> {
  const column = buildTextColumn<string>({ id: 'text', title: 'Text', widthPx, getText: String });
  return [column, ...range(count - 1).map(() => column)];
}

it('renders only the columns within one page of the viewport', () => {
  const { scrollingFrames } = layOutColumns(buildColumns(100, 100), { ...VIEWPORT, pageIndex: 10 });

  expect(scrollingFrames.map(({ leftPx }) => leftPx)).toEqual(range(3600, 5200, 100));
});

it('limits the fixed column to less than half of the viewport', () => {
  const { fixedFrame } = layOutColumns(buildColumns(2, 240), VIEWPORT);

  expect(fixedFrame.widthPx).toBeLessThan(200);
});

it('widens the columns with the font scale', () => {
  const { totalWidthPx } = layOutColumns(buildColumns(10, 80), { ...VIEWPORT, fontScale: 2 });

  expect(totalWidthPx).toBe(1600);
});
