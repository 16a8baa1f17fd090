import {selectDraftPhotos, selectPreparingCount} from '../../features/drafts/photoSelectors';
import {discardDraftPhotos} from '../../features/drafts/photoThunks';
import {submitWithPhotos} from '../../features/drafts/submitWithPhotos';
import {useAppSelector, useAppStore} from '../../hooks/useAppStore';

/** The photos that a `PhotoPicker` with the same `draftId` collects. */
export function useDraftPhotos(draftId: string) {
  const store = useAppStore();
  const photos = useAppSelector(state => selectDraftPhotos(state, draftId));
  const preparingCount = useAppSelector(state => selectPreparingCount(state, draftId));

  return {
    photos,
    /** Includes photos that are still being resized. */
    photoCount: photos.length + preparingCount,
    uploadedCount: photos.filter(photo => photo.status === 'uploaded').length,
    submitWithPhotos: <Result>(submit: (photoKeys: string[]) => Promise<Result>) =>
      submitWithPhotos(store, draftId, submit),
    discard: () => store.dispatch(discardDraftPhotos(draftId)),
  };
}
