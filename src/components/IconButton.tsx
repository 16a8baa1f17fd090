import {Pressable, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const MAX_BADGE_COUNT = 99;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  /** 48 wide instead of 44, to align with a `SearchField`. */
  isLarge?: boolean;
};

export function IconButton({icon, label, onPress, badgeCount = 0, isLarge}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-input border border-border bg-card active:opacity-70 ${isLarge ? 'h-12 w-12' : 'h-11 w-11'}`}>
      <Icon name={icon} size={22} />
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-w-5 items-center rounded-full border-2 border-background bg-danger-fill px-1">
          <Text variant="small" weight="bold" color="on-fill">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
