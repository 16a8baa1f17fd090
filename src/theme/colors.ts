import {useColorScheme} from 'react-native';
import tokens from './tokens.json';

export type Palette = typeof tokens.colors.light;
export type ColorName = keyof Palette;

export const PALETTES: Record<'light' | 'dark', Palette> = tokens.colors;
export const FONTS = tokens.fonts;

/** Returns the active palette, for props that take a colour value instead of a class name. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
