import {
  getHandoverDraftId,
  handoverDiscarded,
  selectDraftedParcelIds,
  selectHandoverDraft,
} from '../../features/drafts/handoverDraftsSlice';
import {discardDraftPhotos} from '../../features/drafts/photoThunks';
import {toApiError} from '../../services/apiErrors';
import type {ParcelDetail, PinPurpose} from '../../services/generatedApi';
import {parcelsApi} from '../../services/parcelsApi';
import type {AppThunk, RootState} from '../../store';
import {getEventPurpose, isHandoverAvailable, PURPOSES} from './purposes';

/** The id of the event that the draft's attempt recorded, whether or not its response arrived. */
export function selectRecordedEventId(
  state: RootState,
  parcel: ParcelDetail,
  purpose: PinPurpose,
): number | undefined {
  const {attempt} = selectHandoverDraft(state, getHandoverDraftId(parcel.id, purpose));
  if (!attempt) return undefined;
  return parcel.events.find(
    event => event.id > attempt.lastEventId && getEventPurpose(event) === purpose,
  )?.id;
}

function discardDraft(parcelId: string, purpose: PinPurpose): AppThunk {
  return dispatch => {
    const draftId = getHandoverDraftId(parcelId, purpose);
    dispatch(discardDraftPhotos(draftId));
    dispatch(handoverDiscarded(draftId));
  };
}

export function discardParcelDrafts(parcelId: string): AppThunk {
  return dispatch => PURPOSES.forEach(purpose => dispatch(discardDraft(parcelId, purpose)));
}

/** Discards the drafts, with their photos, of handovers that are recorded or no longer possible. */
export function discardFinishedDrafts(parcel: ParcelDetail): AppThunk {
  return (dispatch, getState) => {
    for (const purpose of PURPOSES) {
      const isRecorded = selectRecordedEventId(getState(), parcel, purpose) !== undefined;
      if (!isRecorded && isHandoverAvailable(parcel, purpose)) continue;
      dispatch(discardDraft(parcel.id, purpose));
    }
  };
}

/**
 * Discards the drafts of parcels that were finished or deleted while their screens were closed. A
 * recorded attempt stays until its parcel opens, to show the receipt.
 */
export function discardAbandonedDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const id of selectDraftedParcelIds(getState())) {
      const {data: parcel, error} = await dispatch(
        parcelsApi.endpoints.getParcel.initiate({id}, {subscribe: false, forceRefetch: true}),
      );
      if (toApiError(error).code === 'not_found') dispatch(discardParcelDrafts(id));
      if (error || !parcel) continue;

      const hasReceipt = PURPOSES.some(
        purpose => selectRecordedEventId(getState(), parcel, purpose) !== undefined,
      );
      if (!hasReceipt) dispatch(discardFinishedDrafts(parcel));
    }
  };
}
