import {View} from 'react-native';
import {TONES, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type BadgeProps = {label: string; icon: IconName; tone: Tone};

/** Shows a state as icon, word and colour together. */
export function Badge({label, icon, tone}: BadgeProps) {
  const {color, tintClass} = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full py-1 pl-2 pr-2.5 ${tintClass}`}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="small" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
