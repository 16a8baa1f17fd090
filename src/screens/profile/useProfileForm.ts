import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {useForm} from '../../hooks/useForm';
import {useSeller, useUpdateSellerMutation} from '../../services/sellersApi';
import {normalizeHandle, profileSchema} from './validation';

export function useProfileForm() {
  const {data: seller} = useSeller();
  const [updateSeller, {data: savedSeller}] = useUpdateSellerMutation();

  const form = useForm({
    initialValues: {
      displayName: seller?.displayName ?? '',
      handle: seller?.handle ?? '',
      city: seller?.city ?? '',
    },
    validationSchema: profileSchema,
    async onSubmit({displayName, handle, city}) {
      const sellerChanges = {
        displayName: displayName.trim(),
        handle: normalizeHandle(handle),
        city,
      };
      await updateSeller({sellerChanges}).unwrap();
    },
  });

  function submit() {
    Keyboard.dismiss();
    return form.submit();
  }

  // On a small phone, the fields after the name are below the visible area.
  const scrollRef = useRef<ScrollView>(null);
  const revealError = useEffectEvent(() => {
    const hasLowerError = form.getError('handle') ?? form.getError('city');
    if (hasLowerError && !form.getError('displayName')) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) revealError();
  }, [form.submitCount, form.isSubmitting]);

  return {form, savedSeller, submit, scrollRef};
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
