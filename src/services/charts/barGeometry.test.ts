import { range } from 'es-toolkit';

import { buildOverviewPath, getBarSpan } from '@/services/charts/barGeometry';
import type { Aggregate } from '@/services/charts/statistics';
import { createValueScale } from '@/services/charts/valueScale';

function buildBars(values: number[]): Aggregate[] {
  return values.map((value) => ({ value, sampleCount: 1 }));
}

it.each([
  [30, { start: 25, length: 75 }],
  [-10, { start: 0, length: 25 }],
])('draws the bar of %d from the zero line', (value, expected) => {
  const scale = createValueScale(buildBars([30, -10]), [0, 100]);

  expect(getBarSpan(scale, value)).toEqual(expected);
});

it('keeps the bar of a zero visible', () => {
  const scale = createValueScale(buildBars([0]), [0, 100]);

  expect(getBarSpan(scale, 0).length).toBeGreaterThan(0);
});

it.each([
  [20, 20],
  [5000, 100],
])('draws an overview of %i assets as %i bars', (assetCount, expectedBarCount) => {
  const path = buildOverviewPath(buildBars(range(assetCount)), { widthPx: 300, heightPx: 70 });

  expect(path.match(/Z/g)).toHaveLength(expectedBarCount);
});
