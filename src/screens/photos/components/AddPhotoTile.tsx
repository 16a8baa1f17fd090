import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon, Text} from '../../../components';
import type {PhotoSource} from '../../../services/mediaApi';

const APPEARANCES = {
  camera: {
    icon: 'camera-outline',
    color: 'accent',
    className: 'border-dashed border-accent bg-accent-tint',
  },
  gallery: {icon: 'images-outline', color: 'secondary', className: 'border-border bg-card'},
} as const;

interface AddPhotoTileProps {
  source: PhotoSource;
  isDisabled: boolean;
  onPress(): void;
}

export function AddPhotoTile({source, isDisabled, onPress}: AddPhotoTileProps) {
  const {t} = useTranslation('photos');
  const {icon, color, className} = APPEARANCES[source];
  const label = t(`source.${source}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-0.5 rounded-button border py-2 active:opacity-70 ${className} ${isDisabled ? 'opacity-50' : ''}`}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="small" weight="bold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
