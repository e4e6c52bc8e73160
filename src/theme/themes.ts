import type {DefaultTheme} from 'styled-components/native';
import {COLORS, type ColorScheme} from './colors';

export const THEMES: Record<ColorScheme, DefaultTheme> = {
  light: {colorScheme: 'light', colors: COLORS.light},
  dark: {colorScheme: 'dark', colors: COLORS.dark},
};
