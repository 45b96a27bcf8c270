import type { Sample, SampleField } from '@/types/records';

const MAX_POINT_COUNT = 12;

export interface SampleTrend {
  field: SampleField;
  latestValue: number;
  /** The most recent values, oldest first. */
  points: { takenAt: number; value: number }[];
}

/** Returns the trend of the first number field that has a value. `samples` is newest first. */
export function findSampleTrend(
  samples: readonly Sample[],
  fields: readonly SampleField[],
): SampleTrend | null {
  for (const field of fields) {
    const points = samples.flatMap(({ takenAt, values }) => {
      const value = values[field.id];
      return typeof value === 'number' ? [{ takenAt, value }] : [];
    });
    const [latest] = points;
    if (latest) {
      return {
        field,
        latestValue: latest.value,
        points: points.slice(0, MAX_POINT_COUNT).reverse(),
      };
    }
  }
  return null;
}
