import {DefaultTheme as BaseNavigationTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import type {DefaultTheme} from 'styled-components/native';

/** The navigators paint their own containers, which would flash white in the dark theme without this. */
export function createNavigationTheme({colorScheme, colors}: DefaultTheme): NavigationTheme {
  return {
    ...BaseNavigationTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
