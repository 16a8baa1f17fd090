import {v4 as createUuid} from 'uuid';
import {toApiError} from '../../services/apiErrors';
import {mediaApi, type PhotoSource} from '../../services/mediaApi';
import type {AppThunk} from '../../store';
import {
  photoAdded,
  photoRemoved,
  preparingCountChanged,
  uploadFailed,
  uploadStarted,
  uploadSucceeded,
  type DraftPhoto,
} from './photoDraftsSlice';
import {selectDraftPhotos} from './photoSelectors';
import {uploadProgressed} from './uploadProgressSlice';
import {isVerificationDraft} from './verificationDrafts';

/** Resizes the photos at `uris` into the draft, and resolves to the count that was unreadable. */
export function addDraftPhotos(
  draftId: string,
  uris: string[],
  source: PhotoSource,
): AppThunk<Promise<number>> {
  return async (dispatch, getState, {device}) => {
    let unreadableCount = 0;
    dispatch(preparingCountChanged({draftId, change: uris.length}));
    for (const uri of uris) {
      try {
        const fileName = await device.draftPhotos.save(await device.photos.resize(uri));
        if (getState().auth.isSignedIn) {
          dispatch(photoAdded({id: createUuid(), draftId, fileName, source, key: null}));
        } else {
          // The session ended while the gallery was open, and the next seller must not get the photo.
          await device.draftPhotos.remove(fileName);
        }
      } catch {
        unreadableCount += 1;
      }
      dispatch(preparingCountChanged({draftId, change: -1}));
    }
    return unreadableCount;
  };
}

export function removeDraftPhoto({id, fileName}: DraftPhoto): AppThunk {
  return (dispatch, _getState, {device}) => {
    dispatch(photoRemoved(id));
    // Uploads run one at a time, so the next photo would wait for this one.
    dispatch(mediaApi.util.getRunningMutationThunk('uploadPhoto', id))?.abort();
    device.draftPhotos.remove(fileName).catch(device.reportError);
  };
}

export function discardDraftPhotos(draftId: string): AppThunk {
  return (dispatch, getState) => {
    selectDraftPhotos(getState(), draftId).forEach(photo => dispatch(removeDraftPhoto(photo)));
  };
}

export function uploadDraftPhoto(draftPhoto: DraftPhoto): AppThunk<Promise<void>> {
  const {id, draftId, fileName, source} = draftPhoto;
  return async (dispatch, getState, {device}) => {
    dispatch(uploadStarted(id));
    try {
      const uri = device.draftPhotos.getUri(fileName);
      const file = await device.files.createUploadPart(uri);
      const onProgress = (fraction: number) => dispatch(uploadProgressed(fraction));
      const {key} = await dispatch(
        mediaApi.endpoints.uploadPhoto.initiate(
          {file, source, uploadId: id, onProgress},
          {track: false, fixedCacheKey: id},
        ),
      ).unwrap();
      const isInDraft = getState().photoDrafts.photos.some(photo => photo.id === id);
      // Identity documents must not outlive their draft on the phone.
      if (isInDraft && !isVerificationDraft(draftId)) {
        // A photo that misses the cache is downloaded later, so the upload still succeeds.
        await device.photoCache.save(key, uri).catch(device.reportError);
      }
      dispatch(uploadSucceeded({photoId: id, key}));
    } catch (error) {
      dispatch(uploadFailed({photoId: id, error: toApiError(error)}));
    }
  };
}
