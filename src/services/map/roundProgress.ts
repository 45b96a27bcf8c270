import { startOfDay, subDays } from 'date-fns';

import type { Asset, Sample } from '@/types/records';

const ROUND_DAY_COUNT = 7;

export type RoundFilter = 'all' | 'notToday' | 'notInWeek';

export const ROUND_FILTER_LABELS: Record<RoundFilter, string> = {
  all: 'All',
  notToday: 'Not sampled today',
  notInWeek: 'Not in 7 days',
};

/** Counts the assets sampled in the last 7 calendar days, today included. */
export function countRecentlySampled(
  latestSamples: ReadonlyMap<string, Sample>,
  nowMs: number,
): number {
  const startMs = getPeriodStartMs(ROUND_DAY_COUNT, nowMs);
  return [...latestSamples.values()].filter(({ takenAt }) => takenAt >= startMs).length;
}

/** Returns the assets that have no sample in the period of `filter`. */
export function listUnsampledAssets(
  assets: readonly Asset[],
  latestSamples: ReadonlyMap<string, Sample>,
  filter: Exclude<RoundFilter, 'all'>,
  nowMs: number,
): Asset[] {
  const startMs = getPeriodStartMs(filter === 'notToday' ? 1 : ROUND_DAY_COUNT, nowMs);
  return assets.filter(({ id }) => (latestSamples.get(id)?.takenAt ?? -Infinity) < startMs);
}

function getPeriodStartMs(dayCount: number, nowMs: number): number {
  return startOfDay(subDays(nowMs, dayCount - 1)).getTime();
}
