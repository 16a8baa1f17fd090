import Svg, {Path, Rect} from 'react-native-svg';
import {PALETTES} from '../theme';

export function Logo({size = 40}: {size?: number}) {
  const {primary, 'on-fill': white} = PALETTES.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Rect width={40} height={40} rx={11} fill={primary} />
      <Path
        d="M20 7.5 31 13.75v12.5L20 32.5 9 26.25v-12.5z"
        fill={white}
        stroke={white}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="m15 20.3 3.5 3.5 6.7-7.3"
        fill="none"
        stroke={primary}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
