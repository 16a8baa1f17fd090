import {useFormik, type FormikErrors} from 'formik';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {
  REGISTRATION_DRAFT_ID,
  registrationEdited,
  type RegistrationValues,
} from '../../features/drafts/registrationDraftSlice';
import {useAppStore} from '../../hooks/useAppStore';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError, useFormError} from '../../services/apiErrors';
import {useDraftPhotos} from '../photos';
import {createRegistrationSchema} from './registrationSchema';

export type FieldName = keyof RegistrationValues;

/** The form's sections from top to bottom, with the request fields that each one shows. */
const SECTIONS = [
  {name: 'photos', fields: ['photoKeys']},
  {name: 'description', fields: ['description']},
  {name: 'buyer', fields: ['buyerPhone', 'buyerName']},
  {name: 'valueAndCity', fields: ['declaredValueTzs', 'destinationCity']},
  {name: 'transport', fields: ['carrierPhone', 'carrierName', 'office', 'etaDate']},
] as const;

export type SectionName = (typeof SECTIONS)[number]['name'];

interface RegistrationFormOptions {
  sellerPhone: string;
  onSubmit(values: RegistrationValues): Promise<void>;
  /** Receives the topmost section that has an error. */
  onInvalid(section: SectionName): void;
}

export function useRegistrationForm({sellerPhone, onSubmit, onInvalid}: RegistrationFormOptions) {
  const store = useAppStore();
  const {photoCount} = useDraftPhotos(REGISTRATION_DRAFT_ID);
  const {formError, showError, clearError} = useFormError();

  function reportInvalidFields(errors: FormikErrors<Record<string, string>>) {
    const section = SECTIONS.find(({fields}) => fields.some(field => errors[field]));
    if (section) onInvalid(section.name);
  }

  const formik = useFormik({
    initialValues: store.getState().registrationDraft.values,
    validationSchema: () => createRegistrationSchema(sellerPhone),
    async onSubmit(values, {setFieldError}) {
      if (photoCount === 0) return;
      try {
        await onSubmit(values);
      } catch (error) {
        const {field, code} = toApiError(error);
        showError(error, {values, setFieldError});
        if (field) reportInvalidFields({[field]: code});
      }
    },
  });

  useEffect(() => {
    store.dispatch(registrationEdited(formik.values));
  }, [store, formik.values]);

  const submit = useSingleFlight(async () => {
    Keyboard.dismiss();
    clearError();
    const errors = await formik.validateForm();
    reportInvalidFields({...errors, photoKeys: photoCount === 0 ? 'empty' : undefined});
    await formik.submitForm();
  });

  function setValue<Name extends FieldName>(name: Name, value: RegistrationValues[Name]) {
    void formik.setFieldValue(name, value);
  }

  /** Sets fields together: separate calls would each validate without the other's change. */
  function setValues(changes: Partial<RegistrationValues>) {
    void formik.setValues({...formik.values, ...changes});
  }

  const getError = (name: FieldName) => (formik.touched[name] ? formik.errors[name] : undefined);

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    isPhotoMissing: formik.submitCount > 0 && photoCount === 0,
    formError,
    submit,
    setValue,
    setValues,
    getError,
    getTextProps: (name: Exclude<FieldName, 'mode'>) => ({
      value: formik.values[name],
      error: getError(name),
      onChangeText: (text: string) => setValue(name, text),
      // An empty field is reported on submit, so that moving between fields shifts nothing.
      onBlur: () => formik.values[name] !== '' && formik.setFieldTouched(name, true, false),
    }),
  };
}

export type RegistrationForm = ReturnType<typeof useRegistrationForm>;
