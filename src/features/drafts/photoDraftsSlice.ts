import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {api} from '../../services/api';
import type {ApiError} from '../../services/apiErrors';
import type {PhotoSource} from '../../services/mediaApi';
import {signedOut} from '../auth/authSlice';

export interface DraftPhoto {
  /** Also the upload's idempotency key. */
  id: string;
  draftId: string;
  fileName: string;
  source: PhotoSource;
  /** The server's media key, or null until the upload succeeds. */
  key: string | null;
}

export interface PhotoDraftsState {
  /** The only persisted field, so a restart retries every photo that has no key. */
  photos: DraftPhoto[];
  /** Photos that are being resized and saved, and have no entry in `photos` yet. */
  preparingCountByDraftId: Partial<Record<string, number>>;
  uploadingPhotoId: string | null;
  errorByPhotoId: Partial<Record<string, ApiError>>;
}

const initialState: PhotoDraftsState = {
  photos: [],
  preparingCountByDraftId: {},
  uploadingPhotoId: null,
  errorByPhotoId: {},
};

export const photoDraftsSlice = createSlice({
  name: 'photoDrafts',
  initialState,
  reducers: {
    preparingCountChanged(state, {payload}: PayloadAction<{draftId: string; change: number}>) {
      const preparingCount = state.preparingCountByDraftId[payload.draftId] ?? 0;
      state.preparingCountByDraftId[payload.draftId] = Math.max(0, preparingCount + payload.change);
    },
    photoAdded(state, {payload}: PayloadAction<DraftPhoto>) {
      state.photos.push(payload);
    },
    photoRemoved(state, {payload: photoId}: PayloadAction<string>) {
      state.photos = state.photos.filter(photo => photo.id !== photoId);
      delete state.errorByPhotoId[photoId];
    },
    /** The photo gets a new id, because the old one would resolve to the unusable key again. */
    photoKeyRejected(state, {payload}: PayloadAction<{photoId: string; newPhotoId: string}>) {
      state.photos = state.photos.map(photo =>
        photo.id === payload.photoId ? {...photo, id: payload.newPhotoId, key: null} : photo,
      );
    },
    uploadStarted(state, {payload: photoId}: PayloadAction<string>) {
      state.uploadingPhotoId = photoId;
    },
    uploadSucceeded(state, {payload}: PayloadAction<{photoId: string; key: string}>) {
      state.uploadingPhotoId = null;
      state.photos = state.photos.map(photo =>
        photo.id === payload.photoId ? {...photo, key: payload.key} : photo,
      );
    },
    uploadFailed(state, {payload}: PayloadAction<{photoId: string; error: ApiError}>) {
      state.uploadingPhotoId = null;
      state.errorByPhotoId[payload.photoId] = payload.error;
    },
    uploadsRetried(state, {payload: photoIds}: PayloadAction<string[]>) {
      photoIds.forEach(photoId => delete state.errorByPhotoId[photoId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus), state => {
        state.errorByPhotoId = {};
      }),
});

export const {
  preparingCountChanged,
  photoAdded,
  photoRemoved,
  photoKeyRejected,
  uploadStarted,
  uploadSucceeded,
  uploadFailed,
  uploadsRetried,
} = photoDraftsSlice.actions;
