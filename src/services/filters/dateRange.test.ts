import {
  ALL_DATES,
  describeDateRange,
  resolveDateRange,
  type DateRange,
} from '@/services/filters/dateRange';

const parseTime = (localTime: string) => new Date(localTime).getTime();
const NOW_MS = parseTime('2027-01-09T09:41');

function buildCustomRange(firstDay: string, lastDay: string): DateRange {
  return {
    kind: 'custom',
    firstDayMs: parseTime(`${firstDay}T12:00`),
    lastDayMs: parseTime(`${lastDay}T12:00`),
  };
}

it.each([
  ['today', '2027-01-09'],
  ['last7Days', '2027-01-03'],
  ['last30Days', '2026-12-11'],
  ['last12Weeks', '2026-10-19'],
  ['thisYear', '2027-01-01'],
] as const)('resolves %s from the start of %s to the end of today', (kind, firstDay) => {
  expect(resolveDateRange({ kind }, NOW_MS)).toEqual({
    fromMs: parseTime(`${firstDay}T00:00`),
    toMs: parseTime('2027-01-09T23:59:59.999'),
  });
});

it('resolves all dates to infinite bounds', () => {
  expect(resolveDateRange(ALL_DATES, NOW_MS)).toEqual({ fromMs: -Infinity, toMs: Infinity });
});

it('covers all 25 hours of the day on which daylight saving ends', () => {
  const range = buildCustomRange('2026-04-05', '2026-04-05');

  expect(resolveDateRange(range, NOW_MS)).toEqual({
    fromMs: parseTime('2026-04-05T00:00+11:00'),
    toMs: parseTime('2026-04-05T23:59:59.999+10:00'),
  });
});

it.each([
  ['2027-01-09', '2027-01-09', '9 Jan 2027'],
  ['2027-01-02', '2027-01-09', '2 Jan – 9 Jan 2027'],
  ['2026-12-20', '2027-01-09', '20 Dec 2026 – 9 Jan 2027'],
])('describes the range from %s to %s as "%s"', (firstDay, lastDay, expected) => {
  expect(describeDateRange(buildCustomRange(firstDay, lastDay))).toBe(expected);
});
