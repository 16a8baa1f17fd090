import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {Icon} from '../../../components';
import type {UploadStatus} from '../../../features/drafts/photoSelectors';
import {useColors} from '../../../theme';
import {LocalImage} from './LocalImage';

const STATUS_BADGES = {
  queued: {icon: 'time-outline', className: 'bg-scrim/80'},
  offline: {icon: 'cloud-offline', className: 'bg-warning-fill'},
  uploaded: {icon: 'checkmark', className: 'bg-success-fill'},
} as const;

function UploadIndicator({status}: {status: UploadStatus}) {
  const colors = useColors();
  if (status === 'uploading' || status === 'failed') {
    return (
      <View aria-hidden className="flex-1 items-center justify-center bg-scrim/50">
        {status === 'uploading' ? (
          <ActivityIndicator color={colors['on-fill']} />
        ) : (
          <View className="h-8 w-8 items-center justify-center rounded-full bg-danger-fill">
            <Icon name="refresh" size={18} color="on-fill" />
          </View>
        )}
      </View>
    );
  }
  const {icon, className} = STATUS_BADGES[status];
  return (
    <View
      className={`absolute bottom-1.5 left-1.5 h-5 w-5 items-center justify-center rounded-full ${className}`}>
      <Icon name={icon} size={13} color="on-fill" />
    </View>
  );
}

interface DraftPhotoTileProps {
  uri: string;
  /** Counted from 1. */
  position: number;
  status: UploadStatus;
  isRemovable: boolean;
  onPress(): void;
  onRemove(): void;
}

export function DraftPhotoTile({
  uri,
  position,
  status,
  isRemovable,
  onPress,
  onRemove,
}: DraftPhotoTileProps) {
  const {t} = useTranslation('photos');
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`status.${status}`, {position})}
        onPress={() => onPress()}
        className="flex-1 overflow-hidden rounded-button bg-muted active:opacity-70">
        <LocalImage uri={uri} resizeMode="cover" />
        <UploadIndicator status={status} />
      </Pressable>
      {isRemovable && (
        // Offset outwards, so that a tap on the middle of the photo never removes it.
        <Pressable
          role="button"
          aria-label={t('remove', {position})}
          onPress={() => onRemove()}
          className="absolute -right-2 -top-3 h-11 w-11 items-center justify-center active:opacity-70">
          <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-foreground">
            <Icon name="close" size={14} color="background" />
          </View>
        </Pressable>
      )}
    </>
  );
}
