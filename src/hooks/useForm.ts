import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import type { ObjectSchema } from 'joi';
import { useState } from 'react';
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
  setValue: <Name extends FieldName<Values>>(name: Name, value: Values[Name]) => void;
  /** Errors appear after the first attempt to submit, then follow the typing. */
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

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => collectErrors(schema, values),
    onSubmit: (values) => onSubmit(schema.validate(values).value as Parsed),
  });
  const submission = useAction(async () => {
    setSubmitError(null);
    // Focusing scrolls the first invalid input into view.
    const [invalidName = ''] = Object.keys(collectErrors(schema, formik.values));
    inputs.get(invalidName)?.focus();

    await formik.submitForm().catch((error: unknown) => setSubmitError(getErrorMessage(error)));
  });

  function setValue(name: string, value: unknown): void {
    setSubmitError(null);
    void formik.setFieldValue(name, value);
  }

  const getError = (name: string) =>
    formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: submission.isRunning,
    submitError,
    submit: () => submission.run(),
    setValue,
    getError,
    getTextProps: (name) => ({
      value: String(formik.values[name]),
      error: getError(name),
      ref: (input) => void inputs.set(name, input),
      onChangeText: (text) => setValue(name, text),
    }),
  };
}

/** Returns the first message of each field. */
function collectErrors<Values>(schema: ObjectSchema, values: Values): FormikErrors<Values> {
  const errors: Record<string, string> = {};
  const { error } = schema.validate(values, { abortEarly: false });
  for (const { path, message } of error?.details ?? []) {
    errors[String(path[0])] ??= message;
  }
  return errors as FormikErrors<Values>;
}
