import { fsum, max } from 'd3-array';

import type { Sample, SampleField } from '@/types/records';

interface FieldSummary {
  field: SampleField;
  total: number;
  mean: number;
  maximum: number;
}

interface SampleSummary {
  sampleCount: number;
  sampledAssetCount: number;
  latestTakenAt: number;
  /** One for each number field that has a value. A blank value does not count as 0. */
  fieldSummaries: FieldSummary[];
}

/** Returns null if `samples` is empty. */
export function summarizeSamples(
  samples: readonly Sample[],
  fields: readonly SampleField[],
): SampleSummary | null {
  const latestTakenAt = max(samples, ({ takenAt }) => takenAt);
  if (latestTakenAt === undefined) return null;

  return {
    sampleCount: samples.length,
    sampledAssetCount: new Set(samples.map(({ assetId }) => assetId)).size,
    latestTakenAt,
    fieldSummaries: fields
      .filter(({ type }) => type === 'number')
      .flatMap((field) => summarizeField(samples, field) ?? []),
  };
}

function summarizeField(samples: readonly Sample[], field: SampleField): FieldSummary | null {
  const numbers = samples
    .map(({ values }) => values[field.id])
    .filter((value) => typeof value === 'number');
  const maximum = max(numbers);
  if (maximum === undefined) return null;

  const total = fsum(numbers);
  return { field, total, mean: total / numbers.length, maximum };
}
