import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {useColors, type ColorName} from '../theme';

export type IconName = IoniconsIconName;

type IconProps = {name: IconName; size?: number; color?: ColorName};

/** Icons are decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({name, size = 20, color = 'foreground'}: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
