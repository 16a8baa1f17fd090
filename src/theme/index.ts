export {FONTS, PALETTES, useColors, type ColorName, type Palette} from './colors';
export {useNavigationTheme} from './navigationTheme';
export {TONES, type Tone} from './tones';
