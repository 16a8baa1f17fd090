import {Pressable} from 'react-native';
import {Icon} from './Icon';

export function ClearButton({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-70">
      <Icon name="close-circle" color="secondary" />
    </Pressable>
  );
}
