import {Pressable} from 'react-native';
import {Icon, Text, type IconName} from '../../../components';

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function AddPhotoTile({icon, label, isPrimary, isDisabled, onPress}: AddPhotoTileProps) {
  const color = isPrimary ? 'accent' : 'secondary';
  const frameClass = isPrimary
    ? 'border-dashed border-accent bg-accent-tint'
    : 'border-border bg-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-0.5 rounded-button border active:opacity-70 ${frameClass} ${isDisabled ? 'opacity-50' : ''}`}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="small" weight="bold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
