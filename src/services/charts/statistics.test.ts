import {
  aggregateObservations,
  listObservations,
  summarizeObservations,
  type Observation,
} from '@/services/charts/statistics';
import { buildSample } from '@dev/testing/builders';

/** `takenAt` is the index in `values`. Undefined is a blank value. */
function buildObservations(values: (number | undefined)[]): Observation[] {
  const samples = values.map((value, takenAt) =>
    buildSample({ takenAt, values: value === undefined ? {} : { count: value } }),
  );
  return listObservations(samples, 'count');
}

it.each([
  ['mean', 3],
  ['total', 9],
  ['highest', 7],
  ['count', 3],
] as const)('includes zero but not a blank in the %s', (statistic, expected) => {
  const observations = buildObservations([7, undefined, 0, 2]);

  expect(aggregateObservations(observations, statistic).value).toBe(expected);
});

it('totals values that cancel as exactly zero', () => {
  expect(aggregateObservations(buildObservations([0.1, 0.2, -0.3]), 'total').value).toBe(0);
});

it('finds the highest of negative values', () => {
  expect(aggregateObservations(buildObservations([-4, -1.5]), 'highest').value).toBe(-1.5);
});

it.each([
  [[10, 9, 2], 9],
  [[10, -1, 2, 5], 3.5],
  [[4], 4],
])('gives %j the median %d', (values, expected) => {
  expect(summarizeObservations(buildObservations(values))?.median).toBe(expected);
});

it('reports the most recent of equal highest values', () => {
  expect(summarizeObservations(buildObservations([5, 5, 1]))?.highest.sample.takenAt).toBe(1);
});

it('has no summary when every value is blank', () => {
  expect(summarizeObservations(buildObservations([undefined]))).toBeNull();
});
