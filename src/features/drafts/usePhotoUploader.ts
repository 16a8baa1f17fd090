import {useEffect} from 'react';
import {useAppStore} from '../../hooks/useAppStore';
import {selectNextUpload} from './photoSelectors';
import {uploadDraftPhoto} from './photoThunks';

/** Uploads draft photos in the background, whichever screen is open. Mount it once. */
export function usePhotoUploader(): void {
  const store = useAppStore();

  useEffect(() => {
    function startNextUpload() {
      const photo = selectNextUpload(store.getState());
      if (photo) void store.dispatch(uploadDraftPhoto(photo));
    }
    startNextUpload();
    return store.subscribe(startNextUpload);
  }, [store]);
}
