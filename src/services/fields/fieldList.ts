import type { FieldType, RecordInput, SampleFieldContent } from '@/types/records';

export type FieldInput = RecordInput<SampleFieldContent>;

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  number: 'Number',
  text: 'Text',
  choice: 'Choice',
  boolean: 'Yes/No',
};

export const BLANK_FIELD: SampleFieldContent = {
  collection: 'sample_field',
  label: '',
  type: 'number',
  unit: null,
  options: [],
  required: false,
  min: null,
  max: null,
  isInteger: false,
  sortIndex: 0,
  isArchived: false,
};

/** Replaces the field with the same id, or appends `field`. */
export function upsertField(fields: readonly FieldInput[], field: FieldInput): FieldInput[] {
  if (fields.some(({ id }) => id === field.id))
    return fields.map((other) => (other.id === field.id ? field : other));
  return [
    ...fields,
    { ...field, sortIndex: Math.max(-1, ...fields.map(({ sortIndex }) => sortIndex)) + 1 },
  ];
}

/** Swaps a field with the active field before it (`offset` −1) or after it (1). */
export function moveField(
  fields: readonly FieldInput[],
  field: FieldInput,
  offset: -1 | 1,
): readonly FieldInput[] {
  const activeFields = fields.filter(({ isArchived }) => !isArchived);
  const neighbor = activeFields[activeFields.indexOf(field) + offset];
  if (!neighbor) return fields;

  const replacements = new Map([
    [field, neighbor],
    [neighbor, field],
  ]);
  return fields.map((other, sortIndex) => ({ ...(replacements.get(other) ?? other), sortIndex }));
}

/** Example: `Whole number · flies · Required`. */
export function describeField({
  type,
  isInteger,
  unit,
  options,
  required,
}: SampleFieldContent): string {
  const typeLabel = type === 'number' && isInteger ? 'Whole number' : FIELD_TYPE_LABELS[type];
  return [type === 'choice' ? options.join(', ') : typeLabel, unit, required && 'Required']
    .filter(Boolean)
    .join(' · ');
}
