import type {Theme} from '@react-navigation/native';
import {useColorScheme} from 'react-native';
import {FONTS, PALETTES, type Palette} from './colors';

function createNavigationTheme(palette: Palette, isDark: boolean): Theme {
  return {
    dark: isDark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.card,
      text: palette.foreground,
      border: palette.border,
      notification: palette['danger-fill'],
    },
    fonts: {
      regular: {fontFamily: FONTS.medium, fontWeight: 'normal'},
      medium: {fontFamily: FONTS.semibold, fontWeight: 'normal'},
      bold: {fontFamily: FONTS.bold, fontWeight: 'normal'},
      heavy: {fontFamily: FONTS.extrabold, fontWeight: 'normal'},
    },
  };
}

const LIGHT_THEME = createNavigationTheme(PALETTES.light, false);
const DARK_THEME = createNavigationTheme(PALETTES.dark, true);

export function useNavigationTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
