import { mean } from 'es-toolkit';

import type { Sample } from '@/types/records';

export type Statistic = 'mean' | 'total' | 'highest' | 'count';

/** One sample's value of the charted field. */
export interface Observation {
  value: number;
  sample: Sample;
}

/** The statistic of one period or one asset. */
export interface Aggregate {
  value: number;
  sampleCount: number;
}

export interface Summary {
  sampleCount: number;
  total: number;
  median: number;
  /** The most recent of the observations with the highest value. */
  highest: Observation;
  firstTakenAt: number;
  lastTakenAt: number;
}

/** A sum smaller than this fraction of its last term is floating-point error. */
const CANCELLATION_TOLERANCE = 1e-11;

const REDUCERS: Record<Statistic, (observations: readonly Observation[]) => number> = {
  mean: (observations) => sumValues(observations) / observations.length,
  total: sumValues,
  highest: (observations) =>
    observations.reduce((highest, { value }) => Math.max(highest, value), -Infinity),
  count: (observations) => observations.length,
};

/** Skips the samples in which the field is blank, so a blank never counts as zero. */
export function listObservations(samples: readonly Sample[], fieldId: string): Observation[] {
  const observations: Observation[] = [];
  samples.forEach((sample) => {
    const value = sample.values[fieldId];
    if (typeof value === 'number') observations.push({ value, sample });
  });
  return observations;
}

/** `observations` must not be empty. */
export function aggregateObservations(
  observations: readonly Observation[],
  statistic: Statistic,
): Aggregate {
  return { value: REDUCERS[statistic](observations), sampleCount: observations.length };
}

/** Returns null if `observations` is empty. */
export function summarizeObservations(observations: readonly Observation[]): Summary | null {
  const [first] = observations;
  if (!first) return null;

  let highest = first;
  let firstTakenAt = Infinity;
  let lastTakenAt = -Infinity;
  observations.forEach((observation) => {
    const { takenAt } = observation.sample;
    if (observation.value >= highest.value) highest = pickHigher(highest, observation);
    if (takenAt < firstTakenAt) firstTakenAt = takenAt;
    if (takenAt > lastTakenAt) lastTakenAt = takenAt;
  });

  return {
    sampleCount: observations.length,
    total: sumValues(observations),
    median: findMedian(observations),
    highest,
    firstTakenAt,
    lastTakenAt,
  };
}

/** Sorts a typed array, which needs no comparator, and averages its one or two middle values. */
function findMedian(observations: readonly Observation[]): number {
  const values = new Float64Array(observations.map(({ value }) => value)).sort();
  const outerCount = Math.floor((values.length - 1) / 2);
  return mean([...values.subarray(outerCount, values.length - outerCount)]);
}

/** Values that cancel, such as 0.1, 0.2 and −0.3, sum to exactly zero. */
function sumValues(observations: readonly Observation[]): number {
  return observations.reduce((total, { value }) => {
    const nextTotal = total + value;
    return Math.abs(nextTotal / value) < CANCELLATION_TOLERANCE ? 0 : nextTotal;
  }, 0);
}

function pickHigher(left: Observation, right: Observation): Observation {
  const difference = right.value - left.value || right.sample.takenAt - left.sample.takenAt;
  return difference > 0 ? right : left;
}
