import { pairs } from 'd3-array';
import { range } from 'es-toolkit';

import { layOutLineChart, type LineChartLayout } from '@/services/charts/layOutLineChart';

const SIZE = { widthPx: 300, heightPx: 200 };

/** One value per day from 1 January 2027. Null is a day without samples. */
function layOutDailyValues(values: (number | null)[]): LineChartLayout {
  const series = values.flatMap((value, index) =>
    value === null
      ? []
      : { value, sampleCount: 1, startMs: new Date(2027, 0, 1 + index).getTime() },
  );
  return layOutLineChart(series, 'day', SIZE);
}

it.each([
  ['one point', [7]],
  ['equal values', [5, 5, 5]],
  ['only zeros', [0, 0]],
  ['only negative values', [-3, -12]],
  ['values of both signs', [-3, 8]],
  ['very small values', [0.00002, 0.00007]],
  ['very large values', [2e9, 7e9]],
])('keeps %s inside the plot', (_description, values) => {
  const { points, plot } = layOutDailyValues(values);

  const pointsInside = points.filter(
    ({ x, y }) => x > plot.left && x < SIZE.widthPx && y >= plot.top && y <= plot.bottom,
  );
  expect(pointsInside).toHaveLength(values.length);
});

it('centres a single point', () => {
  const { points, plot } = layOutDailyValues([7]);

  expect(points[0]?.x).toBe((plot.left + SIZE.widthPx) / 2);
});

it('draws a negative value below the zero line', () => {
  const { points, plot } = layOutDailyValues([-3, 8]);

  expect(points[0]?.y).toBeGreaterThan(plot.zeroY);
});

it('breaks the solid line at a period without samples', () => {
  const { linePath } = layOutDailyValues([1, 2, null, 3, 4]);

  expect(linePath.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it('uses integer ticks for integer values', () => {
  expect(layOutDailyValues([1, 2]).valueTicks.map(({ label }) => label)).toEqual(['0', '1', '2']);
});

it.each([2, 7, 30, 1000])('keeps the date labels of %i days at least 60 px apart', (dayCount) => {
  const { dateTicks } = layOutDailyValues(range(dayCount));

  const gapsPx = pairs(dateTicks, (left, right) => right.x - left.x);
  expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(60);
});
