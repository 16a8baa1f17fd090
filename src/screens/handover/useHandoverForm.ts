import {useState} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {
  getHandoverDraftId,
  handoverEdited,
  selectHandoverDraft,
  type HandoverValues,
} from '../../features/drafts/handoverDraftsSlice';
import {useAppStore} from '../../hooks/useAppStore';
import {useForm} from '../../hooks/useForm';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {toApiError} from '../../services/apiErrors';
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
  const [pin, setPin] = useState('');

  const form = useForm<HandoverValues>({
    initialValues: selectHandoverDraft(store.getState(), draftId).values,
    validationSchema: () => createHandoverSchema(purpose),
    async onSubmit(values) {
      if (photoCount === 0 || !control.challenge) return;
      try {
        await confirmPin(control.challenge, pin, values);
      } catch (error) {
        const apiError = toApiError(error);
        if (!apiError.code.startsWith('pin_')) throw error;
        triggerHaptic('error');
        setPin('');
        control.applyRefusal(apiError);
        if (apiError.code === 'pin_wrong') onInvalid('pin');
      }
    },
  });

  const submit = useSingleFlight(async () => {
    const errors = await form.validateForm();
    if (photoCount === 0) onInvalid('photos');
    else if (Object.keys(errors).length > 0) onInvalid('details');
    await form.submit();
  });

  function setValue<Name extends keyof HandoverValues>(name: Name, value: HandoverValues[Name]) {
    void form.setFieldValue(name, value);
    store.dispatch(handoverEdited({draftId, changes: {[name]: value}}));
  }

  function requestNewPin() {
    form.clearError();
    if (control.challenge) setPin('');
    void control.requestPin();
  }

  return {
    draftId,
    values: form.values,
    pin,
    isSubmitting: form.isSubmitting,
    isPhotoMissing: form.submitCount > 0 && photoCount === 0,
    formError: form.formError,
    setValue,
    setPin,
    submit,
    requestNewPin,
    getError: form.getError,
  };
}

export type HandoverForm = ReturnType<typeof useHandoverForm>;
