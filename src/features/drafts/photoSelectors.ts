import {createSelector} from '@reduxjs/toolkit';
import type {ApiError} from '../../services/apiErrors';
import type {RootState} from '../../store';
import type {DraftPhoto} from './photoDraftsSlice';

/** A `queued` photo waits for its turn, and an `offline` photo for a connection. */
export type UploadStatus = 'queued' | 'offline' | 'uploading' | 'uploaded' | 'failed';

type DraftPhotoWithStatus = DraftPhoto & {status: UploadStatus; error?: ApiError};

export const selectDraftPhotos = createSelector(
  [
    (state: RootState) => state.photoDrafts,
    (state: RootState) => state.connectivity.isOnline,
    (_state: RootState, draftId: string) => draftId,
  ],
  ({photos, uploadingPhotoId, errorByPhotoId}, isOnline, draftId): DraftPhotoWithStatus[] =>
    photos
      .filter(photo => photo.draftId === draftId)
      .map(photo => {
        const error = errorByPhotoId[photo.id];
        if (photo.key !== null) return {...photo, status: 'uploaded'};
        if (!isOnline) return {...photo, status: 'offline'};
        if (error) return {...photo, status: 'failed', error};
        return {...photo, status: photo.id === uploadingPhotoId ? 'uploading' : 'queued'};
      }),
);

export function selectPreparingCount(state: RootState, draftId: string): number {
  return state.photoDrafts.preparingCountByDraftId[draftId] ?? 0;
}

/** Uploads run one at a time: parallel uploads on a slow link would all reach the timeout. */
export function selectNextUpload(state: RootState): DraftPhoto | undefined {
  const {photos, uploadingPhotoId, errorByPhotoId} = state.photoDrafts;
  if (!state.auth.isSignedIn || !state.connectivity.isOnline || uploadingPhotoId !== null) {
    return undefined;
  }
  return photos.find(photo => photo.key === null && !errorByPhotoId[photo.id]);
}
