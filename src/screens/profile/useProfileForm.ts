import {useFormik} from 'formik';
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

  return {form, formError, savedSeller, submit: useSingleFlight(form.submitForm)};
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
