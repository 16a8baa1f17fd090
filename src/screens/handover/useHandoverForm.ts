import {useFormik} from 'formik';
import {useState} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {
  getHandoverDraftId,
  handoverEdited,
  selectHandoverDraft,
  type HandoverValues,
} from '../../features/drafts/handoverDraftsSlice';
import {useAppStore} from '../../hooks/useAppStore';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError, useFormError} from '../../services/apiErrors';
import type {ParcelDetail, PinPurpose} from '../../services/generatedApi';
import {useDraftPhotos} from '../photos';
import type {ChallengeControl} from './useChallenge';
import {useConfirmPin} from './useConfirmPin';
import {createHandoverSchema} from './validation';

export type SectionName = 'photos' | 'details' | 'pin';

interface HandoverFormOptions {
  parcel: ParcelDetail;
  purpose: PinPurpose;
  control: ChallengeControl;
  /** Receives the topmost section that has an error. */
  onInvalid(section: SectionName): void;
}

export function useHandoverForm({parcel, purpose, control, onInvalid}: HandoverFormOptions) {
  const draftId = getHandoverDraftId(parcel.id, purpose);
  const store = useAppStore();
  const {triggerHaptic} = useDevice();
  const {photoCount} = useDraftPhotos(draftId);
  const confirmPin = useConfirmPin(parcel, purpose);
  const {formError, showError, clearError} = useFormError();
  const [pin, setPin] = useState('');

  const formik = useFormik<HandoverValues>({
    initialValues: selectHandoverDraft(store.getState(), draftId).values,
    validationSchema: () => createHandoverSchema(purpose),
    async onSubmit(values, {setFieldError}) {
      if (photoCount === 0 || !control.challenge) return;
      try {
        await confirmPin(control.challenge, pin, values);
      } catch (error) {
        const apiError = toApiError(error);
        if (!apiError.code.startsWith('pin_')) return showError(error, {values, setFieldError});
        triggerHaptic('error');
        setPin('');
        control.applyRefusal(apiError);
        if (apiError.code === 'pin_wrong') onInvalid('pin');
      }
    },
  });

  const submit = useSingleFlight(async () => {
    clearError();
    const errors = await formik.validateForm();
    if (photoCount === 0) onInvalid('photos');
    else if (Object.keys(errors).length > 0) onInvalid('details');
    await formik.submitForm();
  });

  function setValue<Name extends keyof HandoverValues>(name: Name, value: HandoverValues[Name]) {
    void formik.setFieldValue(name, value);
    store.dispatch(handoverEdited({draftId, changes: {[name]: value}}));
  }

  function requestNewPin() {
    clearError();
    if (control.challenge) setPin('');
    void control.requestPin();
  }

  return {
    draftId,
    values: formik.values,
    pin,
    isSubmitting: formik.isSubmitting,
    isPhotoMissing: formik.submitCount > 0 && photoCount === 0,
    formError,
    setValue,
    setPin,
    submit,
    requestNewPin,
    getError: (name: keyof HandoverValues) =>
      formik.submitCount > 0 ? formik.errors[name] : undefined,
  };
}

export type HandoverForm = ReturnType<typeof useHandoverForm>;
