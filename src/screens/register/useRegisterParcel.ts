import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {usePersistor} from '../../context/PersistorProvider';
import {useToast} from '../../context/ToastProvider';
import {
  parcelIdAssigned,
  REGISTRATION_DRAFT_ID,
  type RegistrationValues,
} from '../../features/drafts/registrationDraftSlice';
import {useAppStore} from '../../hooks/useAppStore';
import {toApiError} from '../../services/apiErrors';
import type {NewParcel, ParcelDetail} from '../../services/generatedApi';
import {useRegisterParcelMutation} from '../../services/registrationApi';
import {useDraftPhotos} from '../photos';
import {hasSameDetails, toParcelFields} from './parcelConversion';

/** Returns a function that registers the draft exactly once, however often it is called. */
export function useRegisterParcel(): (values: RegistrationValues) => Promise<ParcelDetail> {
  const {t} = useTranslation('register');
  const store = useAppStore();
  const persistor = usePersistor();
  const {showToast} = useToast();
  const {submitWithPhotos} = useDraftPhotos(REGISTRATION_DRAFT_ID);
  const [registerParcel] = useRegisterParcelMutation();

  async function sendRequest(newParcel: NewParcel) {
    // The id must survive a kill between the request and its response.
    store.dispatch(parcelIdAssigned(newParcel.id));
    await persistor.flush();
    return registerParcel({newParcel}).unwrap();
  }

  return values =>
    submitWithPhotos(async photoKeys => {
      const previousId = store.getState().registrationDraft.parcelId;
      const newParcel = {...toParcelFields(values), photoKeys, id: previousId ?? createUuid()};
      const parcel = await sendRequest(newParcel).catch(error => {
        // An earlier request created the parcel, and the seller has since deleted it.
        if (toApiError(error).code !== 'parcel_id_taken') throw error;
        return sendRequest({...newParcel, id: createUuid()});
      });
      if (previousId && !hasSameDetails(parcel, newParcel)) {
        showToast({tone: 'warning', message: t('registeredBeforeEdits')});
      }
      return parcel;
    });
}
