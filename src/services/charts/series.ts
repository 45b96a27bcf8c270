import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { countPeriodsBetween, getPeriodStart, type Period } from '@/services/charts/periods';
import {
  aggregateObservations,
  type Aggregate,
  type Observation,
  type Statistic,
  type Summary,
} from '@/services/charts/statistics';
import { resolveDateRange, type DateRange } from '@/services/filters/dateRange';
import { sortRows } from '@/services/tables/sortRows';
import type { Asset } from '@/types/records';
import { groupByKey } from '@/utils/groupByKey';

const MAX_PERIOD_COUNTS = { day: 32, week: 53 };
/** A chart of this many periods is readable however few of them have observations. */
const MAX_SPARSE_PERIOD_COUNT = 14;

export interface TimePoint extends Aggregate {
  startMs: number;
  /** True if the date filter excludes some days of the period. */
  isPartial?: boolean;
}

export interface AssetBar extends Aggregate {
  asset: Asset;
}

/** Returns the shortest period that gives a readable number of points and few gaps. */
export function suggestPeriod(
  observations: readonly Observation[],
  { firstTakenAt, lastTakenAt }: Pick<Summary, 'firstTakenAt' | 'lastTakenAt'>,
): Period {
  function isReadable(period: 'day' | 'week'): boolean {
    const periodCount = countPeriodsBetween(period, firstTakenAt, lastTakenAt) + 1;
    if (periodCount > MAX_PERIOD_COUNTS[period]) return false;
    if (periodCount <= MAX_SPARSE_PERIOD_COUNT) return true;

    return groupByPeriod(observations, period).size > periodCount / 2;
  }

  if (isReadable('day')) return 'day';
  return isReadable('week') ? 'week' : 'month';
}

/** Oldest first. A period without observations has no point. */
export function buildTimeSeries(
  observations: readonly Observation[],
  statistic: Statistic,
  period: Period,
): TimePoint[] {
  const points = [...groupByPeriod(observations, period)].map(([startMs, group]) => ({
    startMs,
    ...aggregateObservations(group, statistic),
  }));
  return sortRows(points, ({ startMs }) => startMs);
}

/** Sets `isPartial`. The days after `todayMs` do not count as excluded. */
export function markPartialPeriods(
  points: readonly TimePoint[],
  period: Period,
  range: DateRange,
  todayMs: number,
): TimePoint[] {
  const { fromMs, toMs } = resolveDateRange(range, todayMs);
  const endsEarly = (startMs: number) =>
    toMs < todayMs && toMs + 1 < getPeriodStart(period, startMs, 1);

  return points.map((point) => ({
    ...point,
    isPartial: point.startMs < fromMs || endsEarly(point.startMs),
  }));
}

/** Highest first, and ties by code or name. An asset without observations has no bar. */
export function buildAssetSeries(
  observations: readonly Observation[],
  statistic: Statistic,
  assets: readonly Asset[],
): AssetBar[] {
  const groups = groupByKey(observations, ({ sample }) => sample.assetId);
  const bars = sortRows(assets, ({ code, name }) => code ?? name).flatMap((asset) => {
    const group = groups.get(asset.id);
    return group ? { asset, ...aggregateObservations(group, statistic) } : [];
  });
  return sortRows(bars, ({ value }) => value, 'descending');
}

/** A UTC day overlaps at most two periods, so calendar arithmetic runs per day, not per sample. */
function groupByPeriod(
  observations: readonly Observation[],
  period: Period,
): Map<number, Observation[]> {
  const getOverlappingStarts = memoize((utcDayIndex: number) => ({
    earlierMs: getPeriodStart(period, utcDayIndex * millisecondsInDay),
    laterMs: getPeriodStart(period, (utcDayIndex + 1) * millisecondsInDay - 1),
  }));

  return groupByKey(observations, ({ sample: { takenAt } }) => {
    const { earlierMs, laterMs } = getOverlappingStarts(Math.floor(takenAt / millisecondsInDay));
    return takenAt >= laterMs ? laterMs : earlierMs;
  });
}
