import {useState} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {usePersistor} from '../../context/PersistorProvider';
import {addDraftPhotos} from '../../features/drafts/photoThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import type {PhotoSource} from '../../services/mediaApi';

/** Opens the camera or the gallery, and adds up to `remainingCount` photos to the draft. */
export function usePhotoSources(draftId: string, remainingCount: number) {
  const dispatch = useAppDispatch();
  const persistor = usePersistor();
  const {permissions, photos} = useDevice();
  const [overlay, setOverlay] = useState<'camera' | 'cameraDenied' | null>(null);
  const [failure, setFailure] = useState<'unreadable' | 'cameraFailed' | 'galleryFailed'>();

  async function addPhotos(uris: string[], source: PhotoSource) {
    setOverlay(null);
    const unreadableCount = await dispatch(addDraftPhotos(draftId, uris, source));
    if (unreadableCount > 0) setFailure('unreadable');
  }

  async function openCamera() {
    const status = await permissions.request('camera');
    setOverlay(status === 'granted' ? 'camera' : 'cameraDenied');
  }

  async function openGallery() {
    const uris = await photos.pickFromGallery(remainingCount);
    // Some Android pickers ignore the selection limit.
    void addPhotos(uris.slice(0, remainingCount), 'gallery');
  }

  const openSource = useSingleFlight(async (source: PhotoSource) => {
    setFailure(undefined);
    // A phone with little memory kills the app while the camera or the gallery is open.
    await persistor.flush();
    try {
      await (source === 'camera' ? openCamera() : openGallery());
    } catch {
      setOverlay(null);
      setFailure(`${source}Failed`);
    }
  });

  return {overlay, failure, openSource, addPhotos, closeOverlay: () => setOverlay(null)};
}
