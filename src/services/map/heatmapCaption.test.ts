import { describeExportDates, getLegendLabels } from '@/services/map/heatmapCaption';
import { buildField, buildSample } from '@dev/testing/builders';

const getMarchDayMs = (day: number) => new Date(2027, 2, day, 12).getTime();

it('gives a relative range as calendar dates', () => {
  expect(describeExportDates({ kind: 'last7Days' }, [], getMarchDayMs(20))).toBe(
    '14 Mar – 20 Mar 2027',
  );
});

it('gives all dates as the first and last sample dates', () => {
  const samples = [9, 2, 5].map((day) => buildSample({ takenAt: getMarchDayMs(day) }));

  expect(describeExportDates({ kind: 'all' }, samples, getMarchDayMs(20))).toBe(
    '2 Mar – 9 Mar 2027',
  );
});

it.each([
  { minValue: 0.4167, maxValue: 17.5833, minLabel: '0.4', maxLabel: '17.6 mg' },
  { minValue: 0.001234, maxValue: 0.004567, minLabel: '0.00123', maxLabel: '0.00457 mg' },
])('labels the legend from $minLabel to $maxLabel', ({ minValue, maxValue, ...expected }) => {
  const labels = getLegendLabels(
    { minValue, maxValue, sampleCount: 9 },
    buildField({ unit: 'mg' }),
  );

  expect(labels).toEqual(expected);
});
