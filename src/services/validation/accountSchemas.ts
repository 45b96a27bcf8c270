import Joi from 'joi';

const SIGN_IN_CODE_PATTERN = /^\d{6}$/;

export const EMAIL_SCHEMA = Joi.string()
  .trim()
  .lowercase()
  .email({ tlds: false })
  .required()
  .messages({
    'string.empty': 'Enter an email address',
    'string.email': 'Email should look like name@example.org',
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
  password: Joi.string().max(200).required().messages({
    'string.empty': 'Enter your password',
    'string.max': 'Password can have up to 200 characters',
  }),
});

export const CODE_SIGN_IN_SCHEMA = Joi.object<{ code: string }>({
  code: Joi.string()
    .replace(/\s/g, '')
    .pattern(SIGN_IN_CODE_PATTERN)
    .required()
    .messages({ '*': 'Code should be the 6 digits from the email' }),
});
