import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme() {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Builds one style sheet per colour scheme, and returns the hook to it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
