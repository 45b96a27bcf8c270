import Joi from 'joi';

import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { formatNumberInput } from '@/services/samples/numberInput';
import { findNumberError } from '@/services/samples/numberRules';
import { parseDecimal } from '@/services/validation/parseDecimal';
import type { Sample, SampleField, SampleValue } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

/** The state of one control. A number is its typed text, and an empty string is blank. */
export type FieldInput = string | boolean;

/** Keyed by field id. A field that the user has not touched has no entry. */
export type SampleInputs = Record<string, FieldInput | undefined>;

/** Parsed `SampleInputs`. Null is blank. */
export type ValueChanges = Record<string, SampleValue | null | undefined>;

type ParseResult = { value: SampleValue | null; error?: undefined } | { error: string };

/**
 * An edit validates only the fields that it touches, so correcting an old sample never forces the
 * user to invent a value for a rule that came later.
 */
export function buildSampleSchema(
  fields: readonly SampleField[],
  { isEdit }: { isEdit: boolean },
): Joi.ObjectSchema<ValueChanges> {
  const schemas = fields.map((field) => [
    field.id,
    buildFieldSchema(field).presence(isRequired(field) && !isEdit ? 'required' : 'optional'),
  ]);
  return Joi.object<ValueChanges>(Object.fromEntries(schemas)).prefs({ stripUnknown: true });
}

export function isRequired(field: SampleField): boolean {
  return field.required && !field.isArchived;
}

/** The active fields, and the archived ones that have an entry in `values`. */
export function listVisibleFields(
  fields: readonly SampleField[],
  values: Record<string, unknown>,
): SampleField[] {
  return fields.filter(({ id, isArchived }) => !isArchived || id in values);
}

export function toFieldInput(value: SampleValue | undefined): FieldInput {
  return typeof value === 'number' ? formatNumberInput(value) : (value ?? '');
}

export function applyValueChanges(
  savedValues: Sample['values'],
  changes: ValueChanges,
): Sample['values'] {
  const values = { ...savedValues };
  for (const [fieldId, value] of Object.entries(changes)) {
    if (value === null) delete values[fieldId];
    else if (value !== undefined) values[fieldId] = value;
  }
  return values;
}

function buildFieldSchema(field: SampleField): Joi.Schema {
  return Joi.any()
    .custom((input: FieldInput, helpers) => {
      const result = parseFieldInput(field, input);
      return result.error === undefined
        ? result.value
        : helpers.error('any.invalid', { reason: result.error });
    })
    .label(field.label)
    .prefs({ errors: { wrap: { label: false } } })
    .messages({ 'any.required': '{#label} is required', 'any.invalid': '{#label} {#reason}' });
}

/** A choice is not checked against the options, so one that was removed meanwhile is kept. */
function parseFieldInput(field: SampleField, input: FieldInput): ParseResult {
  if (typeof input === 'boolean') return { value: input };

  const text = input.trim();
  if (text === '') return isRequired(field) ? { error: 'is required' } : { value: null };
  if (field.type === 'number') return parseNumberInput(field, text);

  return text.length > MAX_TEXT_LENGTH
    ? { error: `can have up to ${formatNumber(MAX_TEXT_LENGTH)} characters` }
    : { value: text };
}

function parseNumberInput(field: SampleField, text: string): ParseResult {
  const result = parseDecimal(text);
  if (result.error !== undefined) return result;

  const error = findNumberError(field, result.value);
  return error ? { error } : result;
}
