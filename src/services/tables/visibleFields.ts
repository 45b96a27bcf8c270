import type { Sample, SampleField } from '@/types/records';

/** The active fields, and the archived fields that have a value in `samples`. */
export function listVisibleFields(
  fields: readonly SampleField[],
  samples: readonly Sample[],
): SampleField[] {
  return fields.filter(
    ({ id, isArchived }) => !isArchived || samples.some(({ values }) => values[id] !== undefined),
  );
}
