import type {AppThunk} from '../store';
import {mediaApi} from './mediaApi';

export type PhotoVariant = 'thumbnail' | 'full';

const pendingLoads = new Map<string, Promise<string>>();

function getCacheKey(photoKey: string, variant: PhotoVariant): string {
  return variant === 'full' ? photoKey : `${photoKey}-thumbnail`;
}

function findOrDownloadPhoto(photoKey: string, variant: PhotoVariant): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {device: {photoCache}}) => {
    const cacheKey = getCacheKey(photoKey, variant);
    // A cached full photo, such as one that this phone uploaded, also serves as the thumbnail.
    const cachedUri = (await photoCache.findUri(cacheKey)) ?? (await photoCache.findUri(photoKey));
    if (cachedUri !== null) return cachedUri;

    const {url, thumbnailUrl} = await dispatch(
      mediaApi.endpoints.getMediaUrl.initiate(
        {key: photoKey},
        {subscribe: false, forceRefetch: true},
      ),
    ).unwrap();
    return photoCache.download(cacheKey, variant === 'full' ? url : thumbnailUrl);
  };
}

/** Resolves to the URI of a local copy of the photo. Concurrent callers share one download. */
export function loadPhotoUri(photoKey: string, variant: PhotoVariant): AppThunk<Promise<string>> {
  return dispatch => {
    const cacheKey = getCacheKey(photoKey, variant);
    const load =
      pendingLoads.get(cacheKey) ??
      dispatch(findOrDownloadPhoto(photoKey, variant)).finally(() => pendingLoads.delete(cacheKey));
    pendingLoads.set(cacheKey, load);
    return load;
  };
}
