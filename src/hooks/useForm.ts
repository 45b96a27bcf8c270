import { noop } from 'es-toolkit';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import type { ObjectSchema } from 'joi';
import { useCallback, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/services/getErrorMessage';

interface FormOptions<Values, Parsed> {
  initialValues: Values;
  /** Its messages are shown to the user. Its converted value is passed to `onSubmit`. */
  schema: ObjectSchema<Parsed>;
  onSubmit: (values: Parsed) => Promise<unknown>;
}

type FieldName<Values> = keyof Values & string;

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** The message for a failure of `onSubmit`, until the next edit. The values are kept. */
  submitError: string | null;
  submit: () => void;
  /** Keeps its identity, like `registerInput`, so a memoised field renders only for its own changes. */
  setValue: <Name extends FieldName<Values>>(name: Name, value: Values[Name]) => void;
  /** The first invalid input is focused on submit. */
  registerInput: (name: FieldName<Values>, input: TextInput | null) => void;
  /** Errors appear after the first invalid submit, then follow the typing. */
  getError: (name: FieldName<Values>) => string | undefined;
  /** Props for a `TextField`. */
  getTextProps: (name: FieldName<Values>) => {
    value: string;
    error?: string;
    ref: (input: TextInput | null) => void;
    onChangeText: (text: string) => void;
  };
}

export function useForm<Values extends FormikValues, Parsed = Values>(
  options: FormOptions<Values, Parsed>,
): Form<Values> {
  const { initialValues, schema, onSubmit } = options;
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  // Formik's submit renders the form several times, so it runs only to reveal the errors.
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(schema, values).errors,
    onSubmit: noop,
  });
  const submission = useAction(async () => {
    setSubmitError(null);
    const { errors, parsedValues } = validateValues(schema, formik.values);
    const [invalidName] = Object.keys(errors);
    if (invalidName !== undefined) {
      // Focusing scrolls the input into view.
      inputs.get(invalidName)?.focus();
      return formik.submitForm();
    }

    // The schema can change, which makes a value valid without an edit.
    if (formik.submitCount > 0) formik.setErrors({});
    try {
      await onSubmit(parsedValues);
    } catch (error) {
      setSubmitError(getErrorMessage(error));
    }
  });

  const { setFieldValue } = formik;
  const setValue = useCallback(
    (name: string, value: unknown) => {
      setSubmitError(null);
      void setFieldValue(name, value);
    },
    [setFieldValue],
  );
  const registerInput = useCallback(
    (name: string, input: TextInput | null) => void inputs.set(name, input),
    [inputs],
  );

  const getError = (name: string) =>
    formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: submission.isRunning,
    submitError,
    submit: () => submission.run(),
    setValue,
    registerInput,
    getError,
    getTextProps: (name) => ({
      value: String(formik.values[name]),
      error: getError(name),
      ref: (input) => registerInput(name, input),
      onChangeText: (text) => setValue(name, text),
    }),
  };
}

/** `errors` has the first message of each field. `parsedValues` is valid only if it is empty. */
function validateValues<Values, Parsed>(
  schema: ObjectSchema<Parsed>,
  values: Values,
): { errors: FormikErrors<Values>; parsedValues: Parsed } {
  const errors: Record<string, string> = {};
  const { error, value } = schema.validate(values, { abortEarly: false });
  for (const { path, message } of error?.details ?? []) {
    errors[String(path[0])] ??= message;
  }
  return { errors: errors as FormikErrors<Values>, parsedValues: value as Parsed };
}
