import { format } from 'date-fns';
import { range } from 'es-toolkit';

import type { Period } from '@/services/charts/periods';
import {
  buildAssetSeries,
  buildTimeSeries,
  markPartialPeriods,
  suggestPeriod,
} from '@/services/charts/series';
import type { Observation } from '@/services/charts/statistics';
import type { Asset } from '@/types/records';
import { buildAsset, buildSample } from '@dev/testing/builders';

describe('buildTimeSeries', () => {
  /** Returns `[local start time, sample count]` for each point. */
  function countByPeriod(period: Period, localTimes: string[]): [string, number][] {
    const observations = localTimes.map((time) => ({
      value: 1,
      sample: buildSample({ takenAt: new Date(time).getTime() }),
    }));
    return buildTimeSeries(observations, 'count', period).map(({ startMs, value }) => [
      format(startMs, 'yyyy-MM-dd HH:mm'),
      value,
    ]);
  }

  it('has no point for a period without samples', () => {
    expect(countByPeriod('day', ['2027-01-06T09:00', '2027-01-04T09:00'])).toEqual([
      ['2027-01-04 00:00', 1],
      ['2027-01-06 00:00', 1],
    ]);
  });

  it('starts a week at local midnight on Monday', () => {
    expect(countByPeriod('week', ['2027-01-03T23:59', '2027-01-04T00:00'])).toEqual([
      ['2026-12-28 00:00', 1],
      ['2027-01-04 00:00', 1],
    ]);
  });

  it('starts a month at local midnight on its first day', () => {
    expect(countByPeriod('month', ['2026-12-31T23:59', '2027-01-01T00:00'])).toEqual([
      ['2026-12-01 00:00', 1],
      ['2027-01-01 00:00', 1],
    ]);
  });

  it.each([
    ['starts', '2026-10-04', '2026-10-05'],
    ['ends', '2026-04-05', '2026-04-06'],
  ])('ends the day at local midnight when daylight saving %s', (_change, day, nextDay) => {
    expect(countByPeriod('day', [`${day}T00:00`, `${day}T23:59`, `${nextDay}T00:00`])).toEqual([
      [`${day} 00:00`, 2],
      [`${nextDay} 00:00`, 1],
    ]);
  });
});

function getJanuaryDay(day: number): number {
  return new Date(2027, 0, day).getTime();
}

describe('suggestPeriod', () => {
  it.each([
    ['day', 1, 1],
    ['day', 30, 1],
    ['day', 2, 7],
    ['week', 4, 7],
    ['week', 40, 1],
    ['month', 6, 30],
    ['month', 60, 7],
  ])('suggests a %s for %i samples that are %i days apart', (expected, count, intervalDays) => {
    const times = range(count).map((index) => getJanuaryDay(1 + index * intervalDays));
    const observations = times.map((takenAt) => ({ value: 1, sample: buildSample({ takenAt }) }));
    const span = { firstTakenAt: Math.min(...times), lastTakenAt: Math.max(...times) };

    expect(suggestPeriod(observations, span)).toBe(expected);
  });
});

describe('markPartialPeriods', () => {
  it.each([
    { firstDay: 4, lastDay: 10, today: 20, expected: false },
    { firstDay: 5, lastDay: 10, today: 20, expected: true },
    { firstDay: 4, lastDay: 9, today: 20, expected: true },
    { firstDay: 4, lastDay: 9, today: 9, expected: false },
  ])(
    'gives $expected for days $firstDay to $lastDay of the week from day 4, on day $today',
    ({ firstDay, lastDay, today, expected }) => {
      const points = [{ startMs: getJanuaryDay(4), value: 1, sampleCount: 1 }];
      const dateRange = {
        kind: 'custom',
        firstDayMs: getJanuaryDay(firstDay),
        lastDayMs: getJanuaryDay(lastDay),
      } as const;

      const [point] = markPartialPeriods(points, 'week', dateRange, getJanuaryDay(today));

      expect(point?.isPartial).toBe(expected);
    },
  );
});

describe('buildAssetSeries', () => {
  const trap2 = buildAsset({ code: 'T-2' });
  const trap10 = buildAsset({ code: 'T-10' });

  function buildObservation({ id }: Asset, value: number): Observation {
    return { value, sample: buildSample({ assetId: id }) };
  }

  function listRankedCodes(observations: Observation[]): (string | null)[] {
    return buildAssetSeries(observations, 'mean', [trap10, trap2]).map(({ asset }) => asset.code);
  }

  it('ranks the assets by the statistic, highest first', () => {
    const observations = [
      buildObservation(trap2, 8),
      buildObservation(trap2, 0),
      buildObservation(trap10, 5),
    ];

    expect(listRankedCodes(observations)).toEqual(['T-10', 'T-2']);
  });

  it('orders equal values by code', () => {
    const observations = [buildObservation(trap10, 1), buildObservation(trap2, 1)];

    expect(listRankedCodes(observations)).toEqual(['T-2', 'T-10']);
  });

  it('has no bar for an asset without observations', () => {
    expect(listRankedCodes([buildObservation(trap2, 0)])).toEqual(['T-2']);
  });
});
