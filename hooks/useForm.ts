import { getIn, setIn, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { translateError, translateFieldErrors, UnconfirmedCreateError } from '@/services/api-errors';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

/** What `FormScreen` and `FormSheet` read from a form. */
export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  /** True after a create got no answer: the same values must be resent before they can be edited. */
  isLocked: boolean;
  errorMessage: string | undefined;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  getField: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  /** Binds a field inside an array or object, such as `lines.0.qty`. */
  getNestedField: <Value = string>(path: string) => FieldProps<Value>;
  setValues: (changes: Partial<Values>) => void;
  /** Replaces the values and clears errors and the dirty state, as for "Record another". */
  reset: (values: Values) => void;
  /** Shows the errors of `names` and returns whether there are none, for forms with several steps. */
  validateFields: (names: (keyof Values & string)[]) => boolean;
}

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Validates the values as typed and converts them for `onSubmit`. */
  schema: z.ZodType<Output, unknown>;
  /** A rejection is shown in the form, under its field when the server names one. */
  onSubmit: (output: Output, values: Values) => Promise<unknown>;
}

function findIssues(schema: z.ZodType, values: unknown): object {
  // Reversed, so that the first issue of a field is the one that remains.
  const issues = [...(schema.safeParse(values).error?.issues ?? [])].reverse();
  return issues.reduce((errors, issue) => setIn(errors, issue.path.join('.'), issue.message), {});
}

export function useForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{ error: unknown; values: Values } | null>(null);
  const [savedValues, setSavedValues] = useState<Values | null>(null);
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => findIssues(schema, values),
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (values) => {
      setFailure(null);
      try {
        await onSubmit(schema.parse(values), values);
        setSavedValues(values);
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });
  // Derived from the current values, so that a shown error clears as soon as it is fixed.
  const isValidating = formik.submitCount > 0 || Object.keys(formik.touched).length > 0;
  const errors = isValidating ? findIssues(schema, formik.values) : {};
  const serverErrors = translateFieldErrors(failure?.error);

  function getFieldError(path: string): string | undefined {
    const isUnchangedSinceFailure = getIn(failure?.values, path) === getIn(formik.values, path);
    if (serverErrors[path] && isUnchangedSinceFailure) return serverErrors[path];
    const isTouched = formik.submitCount > 0 || getIn(formik.touched, path);
    const error: unknown = getIn(errors, path);
    return isTouched && typeof error === 'string' ? error : undefined;
  }

  function getNestedField<Value>(path: string): FieldProps<Value> {
    return {
      value: getIn(formik.values, path),
      onChange: (value) => void formik.setFieldValue(path, value),
      onBlur: () => void formik.setFieldTouched(path),
      error: getFieldError(path),
    };
  }

  function getErrorMessage(): string | undefined {
    if (formik.submitCount > 0 && Object.keys(errors).length > 0) return t('common.checkFields');
    if (!failure) return undefined;
    // The field that the server names may be scrolled away or absent, so its cause is also shown above the button.
    const [fieldError] = Object.values(serverErrors);
    if (!fieldError) return translateError(failure.error);
    return failure.values === formik.values ? fieldError : undefined;
  }

  const unconfirmedError = failure?.error instanceof UnconfirmedCreateError ? failure.error : undefined;
  return {
    values: formik.values,
    isDirty: formik.dirty && formik.values !== savedValues && !unconfirmedError?.isStored,
    isSubmitting: formik.isSubmitting,
    isLocked: unconfirmedError !== undefined,
    errorMessage: getErrorMessage(),
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    getField: getNestedField,
    getNestedField,
    // Field by field, because Formik's setValues starts from the last render and would undo a change of this event.
    setValues: (changes) => Object.entries(changes).forEach(([name, value]) => void formik.setFieldValue(name, value)),
    reset: (values) => {
      setFailure(null);
      formik.resetForm({ values });
    },
    validateFields: (names) => {
      const issues = findIssues(schema, formik.values);
      names.forEach((name) => void formik.setFieldTouched(name));
      return names.every((name) => getIn(issues, name) === undefined);
    },
  };
}
