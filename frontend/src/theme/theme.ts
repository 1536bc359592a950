import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that picks the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
