import {
  getHandoverDraftId,
  handoverDiscarded,
  selectHandoverDraft,
} from '../../features/drafts/handoverDraftsSlice';
import {discardDraftPhotos} from '../../features/drafts/photoThunks';
import type {ParcelDetail, PinPurpose} from '../../services/generatedApi';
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

/** Discards the drafts, with their photos, of handovers that are recorded or no longer possible. */
export function discardFinishedDrafts(parcel: ParcelDetail): AppThunk {
  return (dispatch, getState) => {
    for (const purpose of PURPOSES) {
      const isRecorded = selectRecordedEventId(getState(), parcel, purpose) !== undefined;
      if (!isRecorded && isHandoverAvailable(parcel, purpose)) continue;
      const draftId = getHandoverDraftId(parcel.id, purpose);
      dispatch(discardDraftPhotos(draftId));
      dispatch(handoverDiscarded(draftId));
    }
  };
}
