import { type FormikConfig, type FormikValues, getIn, useFormik } from 'formik';
import { useState } from 'react';

import { ApiError } from '@/api/errors';

/** The props that every field component takes. */
export interface FieldBinding {
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
}

export interface Form<Values extends FormikValues> extends ReturnType<typeof useFormik<Values>> {
  /** `path` also selects the server's field error, such as "details.iban". */
  bindField: (path: string) => FieldBinding;
  /** What `onSubmit` last threw. */
  submitError: unknown;
}

interface FormOptions<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate'
> {
  onSubmit: (values: Values) => unknown;
}

/** Formik, with the server's field errors shown beside their fields until those are edited. */
export function useForm<Values extends FormikValues>({
  onSubmit,
  ...options
}: FormOptions<Values>): Form<Values> {
  const [failure, setFailure] = useState<{ error: unknown; values: Values }>();
  const formik = useFormik<Values>({
    ...options,
    onSubmit: async (values) => {
      setFailure(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });

  function getServerError(path: string): string | undefined {
    const isUnchanged = getIn(failure?.values, path) === getIn(formik.values, path);
    return isUnchanged && failure?.error instanceof ApiError
      ? failure.error.fieldErrors[path]?.[0]
      : undefined;
  }

  function bindField(path: string): FieldBinding {
    const isTouched = formik.submitCount > 0 || getIn(formik.touched, path);
    return {
      value: getIn(formik.values, path) ?? '',
      error: (isTouched && getIn(formik.errors, path)) || getServerError(path),
      onChange: (value) => void formik.setFieldValue(path, value),
      onBlur: () => void formik.setFieldTouched(path),
    };
  }

  return { ...formik, bindField, submitError: failure?.error };
}
