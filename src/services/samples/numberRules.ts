import { formatSampleValue } from '@/services/samples/describeSample';
import type { SampleField } from '@/types/records';

/** Returns the broken rule as the end of a sentence that starts with the field's label. */
export function findNumberError(field: SampleField, value: number): string | undefined {
  if (field.isInteger && !Number.isInteger(value)) return 'should be a whole number';
  if (field.min !== null && value < field.min)
    return `should be at least ${formatSampleValue(field, field.min)}`;
  if (field.max !== null && value > field.max)
    return `should be at most ${formatSampleValue(field, field.max)}`;
  return undefined;
}
