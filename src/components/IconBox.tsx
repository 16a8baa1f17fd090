import {View} from 'react-native';
import {TONES, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

type IconBoxProps = {icon: IconName; tone?: Tone; size?: number; isRound?: boolean};

export function IconBox({icon, tone = 'accent', size = 40, isRound = false}: IconBoxProps) {
  return (
    <View
      className={`items-center justify-center ${TONES[tone].tintClass}`}
      style={{width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3)}}>
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].color} />
    </View>
  );
}
