import type {FormikErrors} from 'formik';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {
  REGISTRATION_DRAFT_ID,
  registrationEdited,
  type RegistrationValues,
} from '../../features/drafts/registrationDraftSlice';
import {useAppStore} from '../../hooks/useAppStore';
import {useForm} from '../../hooks/useForm';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError} from '../../services/apiErrors';
import {useDraftPhotos} from '../photos';
import {createRegistrationSchema} from './registrationSchema';

type FieldName = keyof RegistrationValues;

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

  function reportInvalidFields(errors: FormikErrors<Record<string, string>>) {
    const section = SECTIONS.find(({fields}) => fields.some(field => errors[field]));
    if (section) onInvalid(section.name);
  }

  const form = useForm({
    initialValues: store.getState().registrationDraft.values,
    validationSchema: () => createRegistrationSchema(sellerPhone),
    async onSubmit(values) {
      if (photoCount === 0) return;
      try {
        await onSubmit(values);
      } catch (error) {
        const {field, code} = toApiError(error);
        if (field) reportInvalidFields({[field]: code});
        throw error;
      }
    },
  });

  useEffect(() => {
    store.dispatch(registrationEdited(form.values));
  }, [store, form.values]);

  const submit = useSingleFlight(async () => {
    Keyboard.dismiss();
    const errors = await form.validateForm();
    reportInvalidFields({...errors, photoKeys: photoCount === 0 ? 'empty' : undefined});
    await form.submit();
  });

  function setValue<Name extends FieldName>(name: Name, value: RegistrationValues[Name]) {
    void form.setFieldValue(name, value);
  }

  /** Sets fields together: separate calls would each validate without the other's change. */
  function setValues(changes: Partial<RegistrationValues>) {
    void form.setValues({...form.values, ...changes});
  }

  return {
    values: form.values,
    isSubmitting: form.isSubmitting,
    isPhotoMissing: form.submitCount > 0 && photoCount === 0,
    formError: form.formError,
    submit,
    setValue,
    setValues,
    getError: form.getError,
    getTextProps: (name: Exclude<FieldName, 'mode'>) => ({
      value: form.values[name],
      error: form.getError(name),
      onChangeText: (text: string) => setValue(name, text),
      // An empty field is reported on submit, so that moving between fields shifts nothing.
      onBlur: () => form.values[name] !== '' && form.setFieldTouched(name, true, false),
    }),
  };
}

export type RegistrationForm = ReturnType<typeof useRegistrationForm>;
