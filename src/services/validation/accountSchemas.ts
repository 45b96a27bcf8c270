import Joi from 'joi';

import { buildNameSchema } from '@/services/validation/textSchemas';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const SIGN_IN_CODE_PATTERN = /^\d{6}$/;

const EMAIL_SCHEMA = Joi.string().trim().lowercase().email({ tlds: false }).required().messages({
  'string.empty': 'Enter an email address',
  'string.email': 'Email should look like name@example.org',
});

const PASSWORD_SCHEMA = Joi.string().max(MAX_PASSWORD_LENGTH).required().messages({
  'string.empty': 'Enter your password',
  'string.min': 'Password needs at least {#limit} characters',
  'string.max': 'Password can have up to {#limit} characters',
});

interface Credentials {
  email: string;
  password: string;
}

export const CODE_REQUEST_SCHEMA = Joi.object<Credentials>({
  email: EMAIL_SCHEMA,
  password: Joi.any(),
});

export const PASSWORD_SIGN_IN_SCHEMA = Joi.object<Credentials>({
  email: EMAIL_SCHEMA,
  password: PASSWORD_SCHEMA,
});

export const CODE_SIGN_IN_SCHEMA = Joi.object<{ code: string }>({
  code: Joi.string()
    .replace(/\s/g, '')
    .pattern(SIGN_IN_CODE_PATTERN)
    .required()
    .messages({ '*': 'Code should be the 6 digits from the email' }),
});

export const INVITE_SCHEMA = Joi.object<{ email: string }>({ email: EMAIL_SCHEMA });

export const DISPLAY_NAME_SCHEMA = Joi.object<{ displayName: string }>({
  displayName: buildNameSchema('Name').replace(/\s+/g, ' '),
});

export const NEW_PASSWORD_SCHEMA = Joi.object<{ password: string }>({
  password: PASSWORD_SCHEMA.min(MIN_PASSWORD_LENGTH),
});

export const RECOVERY_KEY_SCHEMA = Joi.object<{ recoveryKey: string }>({
  recoveryKey: Joi.string().trim().required().messages({ '*': 'Enter your recovery key' }),
});
