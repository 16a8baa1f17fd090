import {Pressable} from 'react-native';
import {Icon, type IconName} from '../../../components';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function OverlayButton({icon, label, onPress, isDisabled = false}: OverlayButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-input bg-on-fill/15 active:opacity-70 ${isDisabled ? 'opacity-30' : ''}`}>
      <Icon name={icon} size={22} color="on-fill" />
    </Pressable>
  );
}
