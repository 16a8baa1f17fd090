import {v4 as createUuid} from 'uuid';
import {toApiError, type ApiError} from '../../services/apiErrors';
import type {AppStore} from '../../store';
import {photoKeyRejected, uploadsRetried} from './photoDraftsSlice';
import {selectDraftPhotos, selectPreparingCount} from './photoSelectors';

const OFFLINE_ERROR: ApiError = {code: 'network_error', message: 'Photo upload needs a connection'};

/** Retries failed uploads and resolves to the draft's keys, or rejects with the first ApiError. */
function waitForPhotoKeys(store: AppStore, draftId: string): Promise<string[]> {
  const getPhotos = () => selectDraftPhotos(store.getState(), draftId);
  store.dispatch(uploadsRetried(getPhotos().map(photo => photo.id)));

  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkUploads);
    checkUploads();

    function checkUploads() {
      const photos = getPhotos();
      const keys = photos.flatMap(photo => photo.key ?? []);
      const blockedPhoto = photos.find(({status}) => status === 'failed' || status === 'offline');
      if (blockedPhoto) {
        unsubscribe();
        reject(blockedPhoto.error ?? OFFLINE_ERROR);
      } else if (keys.length === photos.length + selectPreparingCount(store.getState(), draftId)) {
        unsubscribe();
        resolve(keys);
      }
    }
  });
}

/**
 * Calls `submit` with the keys of the draft's photos. The server deletes uploads that stay
 * unattached, so on `media_not_found` the photos are uploaded again and `submit` is repeated once.
 */
export async function submitWithPhotos<Result>(
  store: AppStore,
  draftId: string,
  submit: (photoKeys: string[]) => Promise<Result>,
): Promise<Result> {
  const photoKeys = await waitForPhotoKeys(store, draftId);
  try {
    return await submit(photoKeys);
  } catch (error) {
    if (toApiError(error).code !== 'media_not_found') throw error;
  }
  for (const photo of selectDraftPhotos(store.getState(), draftId)) {
    store.dispatch(photoKeyRejected({photoId: photo.id, newPhotoId: createUuid()}));
  }
  return submit(await waitForPhotoKeys(store, draftId));
}
