import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {Icon, ProgressBar, Text} from '../../../components';
import type {UploadStatus} from '../../../features/drafts/photoSelectors';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useColors} from '../../../theme';
import {LocalImage} from './LocalImage';

const STATUS_BADGES = {
  queued: {icon: 'time-outline', className: 'bg-scrim/80'},
  offline: {icon: 'cloud-offline', className: 'bg-warning-fill'},
  uploaded: {icon: 'checkmark', className: 'bg-success-fill'},
} as const;

function UploadProgress({percent}: {percent: number}) {
  const colors = useColors();
  const label = `${percent}%`;
  return (
    <View aria-hidden className="flex-1 justify-end gap-1 bg-scrim/70 p-2">
      {/* At 100%, the server has still to receive the last bytes and answer. */}
      {percent === 100 ? (
        <ActivityIndicator color={colors['on-fill']} />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color="on-fill"
          numberOfLines={1}
          className="text-center">
          {label}
        </Text>
      )}
      <ProgressBar isOnHero label={label} value={percent} max={100} />
    </View>
  );
}

function UploadIndicator({status, percent}: {status: UploadStatus; percent: number}) {
  if (status === 'uploading') return <UploadProgress percent={percent} />;
  if (status === 'failed') {
    return (
      <View aria-hidden className="flex-1 items-center justify-center bg-scrim/50">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-danger-fill">
          <Icon name="refresh" size={18} color="on-fill" />
        </View>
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
  const percent = useAppSelector(state =>
    status === 'uploading' ? state.uploadProgress.percent : 0,
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`status.${status}`, {position, percent})}
        onPress={() => onPress()}
        className="flex-1 overflow-hidden rounded-button bg-muted active:opacity-70">
        <LocalImage uri={uri} resizeMode="cover" />
        <UploadIndicator status={status} percent={percent} />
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
