import {useEffect, useState} from 'react';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useIsOnline} from '../../hooks/useIsOnline';
import {loadPhotoUri, type PhotoVariant} from '../../services/loadPhotoUri';

/** `uri` is null when the load failed. */
type LoadResult = {photoKey: string; uri: string | null};

/** Loads a photo through the cache. A failed load is repeated when the connection changes. */
export function usePhotoUri(photoKey: string, variant: PhotoVariant) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<LoadResult>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadPhotoUri(photoKey, variant))
      .catch(() => null)
      .then(uri => isCurrent && setResult({photoKey, uri}));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, photoKey, variant, isOnline, retryCount]);

  function retry() {
    setResult(undefined);
    setRetryCount(count => count + 1);
  }

  const uri = result?.photoKey === photoKey ? result.uri : undefined;
  return {uri, hasFailed: uri === null, retry};
}
