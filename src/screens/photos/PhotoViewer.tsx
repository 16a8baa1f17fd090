import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button, Icon, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useColors} from '../../theme';
import {LocalImage} from './components/LocalImage';
import {PhotoPager} from './components/PhotoPager';
import {usePhotoUri} from './usePhotoUri';

function FullPhoto({photoKey}: {photoKey: string}) {
  const {t} = useTranslation(['photos', 'common']);
  const colors = useColors();
  const isOnline = useIsOnline();
  const {uri, hasFailed, retry} = usePhotoUri(photoKey, 'full');

  if (uri) return <LocalImage uri={uri} resizeMode="contain" />;
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      {hasFailed ? (
        <>
          <Icon name={isOnline ? 'image-outline' : 'cloud-offline'} size={48} color="on-hero" />
          <Text role="alert" color="on-fill" className="text-center">
            {t(isOnline ? 'viewer.loadFailed' : 'viewer.offline')}
          </Text>
          <Button icon="refresh" label={t('common:retry')} isCompact onPress={retry} />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          aria-label={t('common:loading')}
          color={colors['on-fill']}
        />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex?: number;
  onClose(): void;
}

/** Shows private photos full screen, and is open while it is mounted. */
export function PhotoViewer({photoKeys, initialIndex = 0, onClose}: PhotoViewerProps) {
  const pages = photoKeys.map(photoKey => <FullPhoto key={photoKey} photoKey={photoKey} />);
  return <PhotoPager pages={pages} initialIndex={initialIndex} onClose={onClose} />;
}
