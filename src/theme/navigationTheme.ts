import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';

import type {Theme} from 'domain/theme/colors';

/** Gives the navigators the page colour, so that a transition shows no white flash. */
export function createNavigationTheme({mode, colors, text}: Theme): NavigationTheme {
  return {
    dark: mode === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: text.accent,
      background: colors.page,
      card: colors.card,
      text: text.primary,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
