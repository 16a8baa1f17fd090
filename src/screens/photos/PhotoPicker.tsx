import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldMessage, SectionLabel, Skeleton, SkeletonGroup} from '../../components';
import {useDevice} from '../../context/DeviceProvider';
import type {CameraViewProps} from '../../device/types';
import {uploadsRetried} from '../../features/drafts/photoDraftsSlice';
import {removeDraftPhoto} from '../../features/drafts/photoThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useDescribeError} from '../../services/apiErrors';
import {runAfterSheetCloses} from '../../utils/runAfterSheetCloses';
import {AddPhotoTile} from './components/AddPhotoTile';
import {CameraDeniedSheet} from './components/CameraDeniedSheet';
import {CameraModal} from './components/CameraModal';
import {DraftPhotoTile} from './components/DraftPhotoTile';
import {LocalImage} from './components/LocalImage';
import {PhotoPager} from './components/PhotoPager';
import {useDraftPhotos} from './useDraftPhotos';
import {usePhotoSources} from './usePhotoSources';

interface PhotoPickerProps {
  /** Any string that is stable across restarts; `useDraftPhotos` reads the photos by it. */
  draftId: string;
  label: string;
  maxCount: number;
  hint?: string;
  error?: string;
  facing?: CameraViewProps['facing'];
  isDisabled?: boolean;
}

function TileCell({children}: {children: ReactNode}) {
  return <View className="aspect-square w-1/4 max-w-28 p-1">{children}</View>;
}

export function PhotoPicker({
  draftId,
  label,
  maxCount,
  hint,
  error,
  facing = 'back',
  isDisabled = false,
}: PhotoPickerProps) {
  const {t} = useTranslation(['photos', 'common']);
  const dispatch = useAppDispatch();
  const describeError = useDescribeError();
  const {draftPhotos} = useDevice();
  const {photos, photoCount} = useDraftPhotos(draftId);
  const sources = usePhotoSources(draftId, maxCount - photoCount);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function getErrorMessage(): string | undefined {
    const uploadError = photos.find(photo => photo.error)?.error;
    if (sources.failure) return t(sources.failure);
    if (!uploadError) return error;
    return uploadError.code === 'network_error'
      ? t('uploadFailed')
      : describeError(uploadError).message;
  }

  return (
    <View className="gap-2">
      <SectionLabel
        label={label}
        trailingText={t('common:countOf', {current: photoCount, total: maxCount})}
      />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <TileCell key={photo.fileName}>
            <DraftPhotoTile
              uri={draftPhotos.getUri(photo.fileName)}
              position={index + 1}
              status={photo.status}
              isRemovable={!isDisabled}
              onPress={() =>
                photo.status === 'failed'
                  ? dispatch(uploadsRetried([photo.id]))
                  : setViewedIndex(index)
              }
              onRemove={() => dispatch(removeDraftPhoto(photo))}
            />
          </TileCell>
        ))}
        {Array.from({length: photoCount - photos.length}, (_, index) => (
          <TileCell key={index}>
            <SkeletonGroup>
              <Skeleton className="aspect-square rounded-button" />
            </SkeletonGroup>
          </TileCell>
        ))}
        {photoCount < maxCount && (
          <View className="min-h-[74px] min-w-[9rem] flex-1 flex-row gap-2 p-1">
            {(['camera', 'gallery'] as const).map(source => (
              <AddPhotoTile
                key={source}
                source={source}
                isDisabled={isDisabled}
                onPress={() => sources.openSource(source)}
              />
            ))}
          </View>
        )}
      </View>
      <FieldMessage error={getErrorMessage()} hint={hint} />
      {sources.overlay === 'camera' && (
        <CameraModal
          title={label}
          facing={facing}
          onCapture={uri => sources.addPhotos([uri], 'camera')}
          onClose={sources.closeOverlay}
        />
      )}
      {sources.overlay === 'cameraDenied' && (
        <CameraDeniedSheet
          onOpenGallery={() =>
            runAfterSheetCloses(sources.closeOverlay, () => sources.openSource('gallery'))
          }
          onClose={sources.closeOverlay}
        />
      )}
      {viewedIndex !== null && (
        <PhotoPager
          pages={photos.map(({fileName}) => (
            <LocalImage key={fileName} uri={draftPhotos.getUri(fileName)} resizeMode="contain" />
          ))}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
