import Joi from 'joi';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';

/** Required, trimmed and 1 to 80 characters long. The messages name the field by `label`. */
export function buildNameSchema(label: string): Joi.StringSchema {
  return buildTrimmedSchema(label, MAX_NAME_LENGTH).required();
}

/** Optional, trimmed text. */
export function buildTextSchema(label: string, maxLength = MAX_TEXT_LENGTH): Joi.StringSchema {
  return buildTrimmedSchema(label, maxLength).allow('');
}

function buildTrimmedSchema(label: string, maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .max(maxLength)
    .label(label)
    .prefs({ errors: { wrap: { label: false } } })
    .messages({
      'string.empty': '{#label} is required',
      'string.max': '{#label} can have up to {#limit} characters',
    });
}
