import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useFormError} from '../../services/apiErrors';
import {useSeller, useUpdateSellerMutation} from '../../services/sellersApi';
import {normalizeHandle, profileSchema} from './validation';

export function useProfileForm() {
  const {data: seller} = useSeller();
  const [updateSeller, {data: savedSeller}] = useUpdateSellerMutation();
  const {formError, showError, clearError} = useFormError();

  const form = useFormik({
    initialValues: {
      displayName: seller?.displayName ?? '',
      handle: seller?.handle ?? '',
      city: seller?.city ?? '',
    },
    validationSchema: profileSchema,
    async onSubmit({displayName, handle, city}) {
      clearError();
      const sellerChanges = {
        displayName: displayName.trim(),
        handle: normalizeHandle(handle),
        city,
      };
      try {
        await updateSeller({sellerChanges}).unwrap();
      } catch (error) {
        showError(error, form);
      }
    },
  });

  const submit = useSingleFlight(async () => {
    Keyboard.dismiss();
    await form.submitForm();
  });

  // On a small phone, the fields after the name are below the visible area.
  const scrollRef = useRef<ScrollView>(null);
  const revealError = useEffectEvent(() => {
    if (!form.isValid && !form.errors.displayName) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) revealError();
  }, [form.submitCount, form.isSubmitting]);

  return {form, formError, savedSeller, submit, scrollRef};
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
