import {LICENCE_DRAFT_ID, SELFIE_DRAFT_ID} from '../../features/drafts/verificationDrafts';
import {useForm} from '../../hooks/useForm';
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

  function sendDocuments(idNumber: string) {
    return selfie.submitWithPhotos(([selfieKey = '']) =>
      licence.submitWithPhotos(([licenceKey = '']) =>
        submitVerification({
          newVerification: {hasConsented: true, idNumber, selfieKey, licenceKey},
        }).unwrap(),
      ),
    );
  }

  const form = useForm({
    initialValues: {idNumber: ''},
    validationSchema: verificationSchema,
    async onSubmit({idNumber}) {
      if (selfie.photoCount === 0 || licence.photoCount === 0) return;
      await sendDocuments(removeSeparators(idNumber));
    },
  });

  const hasSubmitted = form.submitCount > 0;
  return {
    idNumber: form.values.idNumber,
    changeIdNumber: form.handleChange('idNumber'),
    idNumberError: form.getError('idNumber'),
    isSelfieMissing: hasSubmitted && selfie.photoCount === 0,
    isLicenceMissing: hasSubmitted && licence.photoCount === 0,
    hasInput: form.dirty || hasPhotos,
    isSubmitting: form.isSubmitting,
    formError: form.formError,
    discardPhotos,
    submit: form.submit,
  };
}
