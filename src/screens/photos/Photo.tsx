import {View} from 'react-native';
import {Icon} from '../../components';
import type {PhotoVariant} from '../../services/loadPhotoUri';
import {LocalImage} from './components/LocalImage';
import {usePhotoUri} from './usePhotoUri';

interface PhotoProps {
  photoKey: string;
  variant?: PhotoVariant;
  /** Gives the size and the radius. */
  className: string;
}

/** A private photo. It is decorative: the enclosing control carries the label. */
export function Photo({photoKey, variant = 'thumbnail', className}: PhotoProps) {
  const {uri, hasFailed} = usePhotoUri(photoKey, variant);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-muted ${className}`}>
      {uri ? <LocalImage uri={uri} resizeMode="cover" /> : null}
      {hasFailed && <Icon name="image-outline" size={22} color="secondary" />}
    </View>
  );
}
