import type { Sample, SampleField, SampleValue } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

const MAX_DESCRIBED_VALUE_COUNT = 3;

/** Examples: `7 flies`, `Yes`, `Damaged`. A blank value gives an empty string. */
export function formatSampleValue(field: SampleField, value: SampleValue | undefined): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number')
    return field.unit ? `${formatNumber(value)} ${field.unit}` : formatNumber(value);
  return value ?? '';
}

/** Example: `4 flies · Good · Lure replaced`. */
export function describeSample(
  { values }: Pick<Sample, 'values'>,
  fields: readonly SampleField[],
): string {
  const filledFields = fields.filter(({ id }) => values[id] !== undefined);
  const notableFields = filledFields.filter(({ id }) => values[id] !== false);
  const describedFields = (notableFields.length > 0 ? notableFields : filledFields).slice(
    0,
    MAX_DESCRIBED_VALUE_COUNT,
  );

  return (
    describedFields.map((field) => describeValue(field, values[field.id])).join(' · ') ||
    'No values'
  );
}

function describeValue(field: SampleField, value: SampleValue | undefined): string {
  if (value === true) return field.label;

  const needsLabel = value === false || (typeof value === 'number' && !field.unit);
  return needsLabel
    ? `${field.label}: ${formatSampleValue(field, value)}`
    : formatSampleValue(field, value);
}
