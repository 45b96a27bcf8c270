import Joi from 'joi';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { FieldInput } from '@/services/fields/fieldList';
import { parseDecimal } from '@/services/validation/parseDecimal';
import { buildNameSchema, buildTextSchema } from '@/services/validation/textSchemas';
import type { FieldType } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

const MAX_UNIT_LENGTH = 20;
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 100;

export interface FieldFormValues {
  label: string;
  type: FieldType;
  unit: string;
  /** One choice per line. */
  options: string;
  min: string;
  max: string;
  isInteger: boolean;
  required: boolean;
}

export function toFieldFormValues(field: FieldInput): FieldFormValues {
  const { label, type, unit, options, min, max, isInteger, required } = field;
  const formatBound = (bound: number | null) =>
    bound === null ? '' : formatNumber(bound).replaceAll(',', '');
  return {
    label,
    type,
    isInteger,
    required,
    unit: unit ?? '',
    options: options.join('\n'),
    min: formatBound(min),
    max: formatBound(max),
  };
}

/** Drops the settings that do not apply to the chosen type. `values` must be valid. */
export function applyFieldFormValues(field: FieldInput, values: FieldFormValues): FieldInput {
  const { label, type, required } = values;
  const isNumber = type === 'number';
  const parseBound = (text: string) => (isNumber ? (parseDecimal(text).value ?? null) : null);

  return {
    ...field,
    label,
    type,
    required,
    unit: isNumber && values.unit ? values.unit : null,
    options: type === 'choice' ? splitOptions(values.options) : [],
    min: parseBound(values.min),
    max: parseBound(values.max),
    isInteger: isNumber && values.isInteger,
  };
}

/** Labels are export column names, so they are unique among `otherFields`, archived ones included. */
export function buildFieldSchema(
  otherFields: readonly FieldInput[],
): Joi.ObjectSchema<FieldFormValues> {
  return Joi.object<FieldFormValues>({
    label: addCheck(buildNameSchema('Field name'), (label) => findLabelError(label, otherFields)),
    type: Joi.string(),
    unit: Joi.when('type', { is: 'number', then: buildTextSchema('Unit', MAX_UNIT_LENGTH) }),
    options: addCheck(
      Joi.any(),
      (text, { type }) => type === 'choice' && findOptionsError(splitOptions(text)),
    ),
    min: addCheck(
      Joi.any(),
      (text, { type }) => type === 'number' && findBoundError('Minimum', text),
    ),
    max: addCheck(
      Joi.any(),
      (text, values) =>
        values.type === 'number' && (findBoundError('Maximum', text) || findRangeError(values)),
    ),
    isInteger: Joi.boolean(),
    required: Joi.boolean(),
  });
}

function addCheck(
  schema: Joi.Schema,
  findError: (text: string, values: FieldFormValues) => string | false,
): Joi.Schema {
  return schema.custom((text: string, helpers) => {
    const error = findError(text, (helpers.state.ancestors as [FieldFormValues])[0]);
    return error ? helpers.message({ custom: '{#error}' }, { error }) : text;
  });
}

function splitOptions(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function findLabelError(label: string, otherFields: readonly FieldInput[]): string | false {
  const duplicate = otherFields.find((field) => field.label.toLowerCase() === label.toLowerCase());
  if (!duplicate) return false;
  return `Field name is already used by ${duplicate.isArchived ? 'an archived' : 'another'} field`;
}

function findOptionsError(options: string[]): string | false {
  if (options.length < MIN_OPTION_COUNT || options.length > MAX_OPTION_COUNT) {
    return `Choices needs ${MIN_OPTION_COUNT} to ${MAX_OPTION_COUNT} lines, one for each choice`;
  }
  if (options.some((option) => option.length > MAX_NAME_LENGTH))
    return `Choices can each have up to ${MAX_NAME_LENGTH} characters`;

  const uniqueCount = new Set(options.map((option) => option.toLowerCase())).size;
  return uniqueCount < options.length && 'Choices must all be different';
}

function findBoundError(label: string, text: string): string | false {
  const { error } = parseDecimal(text);
  return text.trim() !== '' && error !== undefined && `${label} ${error}`;
}

function findRangeError(values: FieldFormValues): string | false {
  const min = parseDecimal(values.min).value ?? -Infinity;
  const max = parseDecimal(values.max).value ?? Infinity;
  return max < (values.isInteger ? Math.ceil(min) : min) && 'Maximum must be at least the minimum';
}
