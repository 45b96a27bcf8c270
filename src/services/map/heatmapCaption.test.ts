import { describeExportDates } from '@/services/map/heatmapCaption';
import { buildSample } from '@dev/testing/builders';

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
