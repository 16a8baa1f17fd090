import {useFormik, type FormikConfig, type FormikValues} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {toApiError, useDescribeError, type ApiError} from '../services/apiErrors';
import {useLanguage} from './useLanguage';
import {useSingleFlight} from './useSingleFlight';

interface FormOptions<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema'
> {
  /** A rejection is shown beside the field that it names, or else becomes `formError`. */
  onSubmit: (values: Values) => unknown;
}

/** Formik, with the server's errors, messages in the current language, and one submit at a time. */
export function useForm<Values extends FormikValues>({onSubmit, ...config}: FormOptions<Values>) {
  const {language} = useLanguage();
  const describeError = useDescribeError();
  const [failure, setFailure] = useState<{error: ApiError; values: Values}>();
  const clearError = () => setFailure(undefined);

  const formik = useFormik<Values>({
    ...config,
    async onSubmit(values) {
      try {
        await onSubmit(values);
      } catch (error) {
        setFailure({error: toApiError(error), values});
      }
    },
  });

  // Formik stores its messages translated.
  const revalidate = useEffectEvent(() => {
    if (!formik.isValid) void formik.validateForm();
  });
  useEffect(() => revalidate(), [language]);

  /** A validation error shows once its field is touched, and the server's until it is edited. */
  function getError(name: keyof Values & string): string | undefined {
    if (failure?.error.field === name && failure.values[name] === formik.values[name]) {
      return describeError(failure.error).message;
    }
    const message = formik.errors[name];
    const isShown = formik.submitCount > 0 || formik.touched[name];
    return isShown && typeof message === 'string' ? message : undefined;
  }

  const submit = useSingleFlight(() => {
    clearError();
    return formik.submitForm();
  });

  const isFieldError = failure?.error.field !== undefined && failure.error.field in formik.values;
  return {
    ...formik,
    formError: isFieldError ? undefined : failure?.error,
    getError,
    clearError,
    submit,
  };
}
