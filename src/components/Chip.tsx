import {Pressable, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type ChipProps = {
  label: string;
  /** Secondary text after the label, such as a count or a contact's name. */
  detail?: string;
  icon?: IconName;
  /** When set, the chip is one radio option of a filter. */
  isSelected?: boolean;
  onPress: () => void;
};

export function Chip({label, detail, icon, isSelected, onPress}: ChipProps) {
  const secondaryColor = isSelected ? 'background' : 'secondary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70">
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card'}`}>
        {icon && <Icon name={icon} size={16} color={secondaryColor} />}
        <Text variant="caption" weight="semibold" color={isSelected ? 'background' : 'foreground'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color={secondaryColor}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
