import {
  describeAggregate,
  describeMetric,
  describeRecentPeriod,
  describeTimeSeries,
} from '@/services/charts/chartText';
import { buildField } from '@dev/testing/builders';

const field = buildField({ label: 'Fly count', unit: 'flies' });
const parseDay = (day: string) => new Date(`${day}T00:00`).getTime();

it.each([
  ['mean', 28 / 3, '9.33 flies · 3 samples'],
  ['mean', 0.0001234, '0.000123 flies · 3 samples'],
  ['mean', 0, '0 flies · 3 samples'],
  ['total', 0.1 + 0.2, '0.3 flies · 3 samples'],
  ['highest', -1234.5678, '−1,234.5678 flies · 3 samples'],
  ['count', 3, '3 samples'],
] as const)('describes a %s of %d as "%s"', (statistic, value, expected) => {
  expect(describeAggregate({ field, statistic }, { value, sampleCount: 3 })).toBe(expected);
});

it.each([
  ['Fly count', 'Mean fly count'],
  ['pH', 'Mean pH'],
  ['EC', 'Mean EC'],
  ['Ca', 'Mean Ca'],
])('names the mean of "%s" as "%s"', (label, expected) => {
  expect(describeMetric({ field: buildField({ label }), statistic: 'mean' })).toBe(expected);
});

it.each([
  ['week', '2027-01-04', 'this week'],
  ['week', '2026-12-28', 'last week'],
  ['week', '2026-12-21', 'week of 21 Dec 2026'],
  ['month', '2026-11-01', 'November 2026'],
  ['day', '2027-01-10', '10 Jan 2027'],
] as const)('names the %s of %s as "%s" on 9 January 2027', (period, day, expected) => {
  expect(describeRecentPeriod(period, { startMs: parseDay(day) }, parseDay('2027-01-09'))).toBe(
    expected,
  );
});

it('names a period that the date filter cuts short', () => {
  const point = { startMs: parseDay('2026-12-01'), isPartial: true };

  expect(describeRecentPeriod('month', point, parseDay('2027-01-09'))).toBe('part of last month');
});

it('summarises a line chart by its first, last and extreme points', () => {
  const points = [
    { value: 2, sampleCount: 1, startMs: parseDay('2027-01-01') },
    { value: 9, sampleCount: 1, startMs: parseDay('2027-01-02') },
    { value: 4, sampleCount: 1, startMs: parseDay('2027-01-03') },
  ];

  expect(describeTimeSeries({ field, statistic: 'total' }, 'day', points)).toBe(
    'Line chart. Total fly count by day, 3 points. ' +
      'First: 2 flies, 1 Jan 2027. Last: 4 flies, 3 Jan 2027. ' +
      'Highest: 9 flies, 2 Jan 2027. Lowest: 2 flies, 1 Jan 2027.',
  );
});
