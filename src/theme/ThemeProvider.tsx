import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';

import {THEMES, type Theme} from 'domain/theme/colors';

export type ThemePreference = 'system' | 'dark' | 'light';

const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({preference, children}: ThemeProviderProps): ReactElement {
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const mode = preference === 'system' ? systemMode : preference;
  return (
    <ThemeContext.Provider value={THEMES[mode]}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each mode, and returns the hook that picks the current one. Call at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByMode = {
    dark: StyleSheet.create(createStyles(THEMES.dark)),
    light: StyleSheet.create(createStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByMode[useTheme().mode];
  };
}
