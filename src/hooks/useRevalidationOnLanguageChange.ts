import type {FormikProps} from 'formik';
import {useEffect} from 'react';
import {useLanguage} from './useLanguage';

/** Formik stores translated messages, so a form beside a language switch must validate again. */
export function useRevalidationOnLanguageChange({
  validateForm,
}: Pick<FormikProps<object>, 'validateForm'>) {
  const {language} = useLanguage();
  useEffect(() => {
    validateForm();
  }, [language, validateForm]);
}
