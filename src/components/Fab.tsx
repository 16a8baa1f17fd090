import {Pressable} from 'react-native';
import {Icon, type IconName} from './Icon';
import {SHADOWS} from './shadows';
import {Text} from './Text';

type FabProps = {icon: IconName; label: string; onPress: () => void};

/** Floats at the bottom right of its parent. The content below needs `pb-24` to scroll clear. */
export function Fab({icon, label, onPress}: FabProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-card bg-primary pl-4 pr-5 active:opacity-80">
      <Icon name={icon} size={24} color="on-fill" />
      <Text variant="control" color="on-fill">
        {label}
      </Text>
    </Pressable>
  );
}
