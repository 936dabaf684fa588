export {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorToken,
  type ThemeColors,
} from './colors';
export {FONT_FAMILIES} from './fonts';
export {FLOATING_SHADOW} from './shadows';
export {
  ThemeProvider,
  useIsDarkTheme,
  useThemeColors,
  useToneColors,
} from './ThemeProvider';
export type {Tone} from './tones';
