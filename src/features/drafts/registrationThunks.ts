import type {AppThunk} from '../../store';
import {discardDraftPhotos} from './photoThunks';
import {
  EMPTY_REGISTRATION,
  REGISTRATION_DRAFT_ID,
  registrationReplaced,
} from './registrationDraftSlice';

/** Discards the registration draft with its photos, and starts one that holds `values`. */
export function replaceRegistrationDraft(values = EMPTY_REGISTRATION): AppThunk {
  return dispatch => {
    dispatch(discardDraftPhotos(REGISTRATION_DRAFT_ID));
    dispatch(registrationReplaced(values));
  };
}
