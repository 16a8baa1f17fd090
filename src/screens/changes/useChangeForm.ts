import type {FormikValues} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnyObjectSchema} from 'yup';
import {useToast} from '../../context/ToastProvider';
import {useForm} from '../../hooks/useForm';
import type {ParcelDetail} from '../../services/generatedApi';
import type {ChangeSheetProps} from './types';

interface ChangeFormOptions<Values> extends ChangeSheetProps {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  saveValues: (values: Values) => Promise<ParcelDetail>;
  getSuccessMessage: (updatedParcel: ParcelDetail) => string;
}

/** The form of a sheet that changes one parcel, then confirms it with a toast and closes. */
export function useChangeForm<Values extends FormikValues>({
  parcel,
  onClose,
  initialValues,
  validationSchema,
  saveValues,
  getSuccessMessage,
}: ChangeFormOptions<Values>) {
  const {t} = useTranslation('changes');
  const {showToast} = useToast();
  // Read once, because the refetch after a lost response already includes the change.
  const [initialEventCount] = useState(parcel.events.length);

  return useForm<Values>({
    initialValues,
    validationSchema,
    async onSubmit(values) {
      const updatedParcel = await saveValues(values);
      showToast(
        updatedParcel.events.length > initialEventCount
          ? {tone: 'success', message: getSuccessMessage(updatedParcel)}
          : {tone: 'accent', message: t('unchanged')},
      );
      onClose();
    },
  });
}
