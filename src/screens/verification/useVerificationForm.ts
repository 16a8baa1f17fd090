import {useFormik} from 'formik';
import {LICENCE_DRAFT_ID, SELFIE_DRAFT_ID} from '../../features/drafts/verificationDrafts';
import {useRevalidationOnLanguageChange} from '../../hooks/useRevalidationOnLanguageChange';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useFormError} from '../../services/apiErrors';
import {useSubmitVerificationMutation} from '../../services/verificationApi';
import {useDraftPhotos} from '../photos';
import {removeSeparators, verificationSchema} from './validation';

export function useVerificationPhotos() {
  const selfie = useDraftPhotos(SELFIE_DRAFT_ID);
  const licence = useDraftPhotos(LICENCE_DRAFT_ID);

  function discardPhotos() {
    selfie.discard();
    licence.discard();
  }

  return {selfie, licence, hasPhotos: selfie.photoCount + licence.photoCount > 0, discardPhotos};
}

/** The ID number exists only in this form's state, so it never reaches the phone's storage. */
export function useVerificationForm() {
  const {selfie, licence, hasPhotos, discardPhotos} = useVerificationPhotos();
  const [submitVerification] = useSubmitVerificationMutation();
  const {formError, showError, clearError} = useFormError();

  function sendDocuments(idNumber: string) {
    return selfie.submitWithPhotos(([selfieKey = '']) =>
      licence.submitWithPhotos(([licenceKey = '']) =>
        submitVerification({
          newVerification: {hasConsented: true, idNumber, selfieKey, licenceKey},
        }).unwrap(),
      ),
    );
  }

  const form = useFormik({
    initialValues: {idNumber: ''},
    validationSchema: verificationSchema,
    async onSubmit({idNumber}) {
      if (selfie.photoCount === 0 || licence.photoCount === 0) return;
      clearError();
      try {
        await sendDocuments(removeSeparators(idNumber));
      } catch (error) {
        showError(error, form);
      }
    },
  });
  useRevalidationOnLanguageChange(form);

  const hasSubmitted = form.submitCount > 0;
  return {
    idNumber: form.values.idNumber,
    changeIdNumber: form.handleChange('idNumber'),
    idNumberError: hasSubmitted ? form.errors.idNumber : undefined,
    isSelfieMissing: hasSubmitted && selfie.photoCount === 0,
    isLicenceMissing: hasSubmitted && licence.photoCount === 0,
    hasInput: form.dirty || hasPhotos,
    isSubmitting: form.isSubmitting,
    formError,
    discardPhotos,
    submit: useSingleFlight(form.submitForm),
  };
}
