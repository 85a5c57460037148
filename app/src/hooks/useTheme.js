import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../config/theme';

/** 'light' or 'dark'. App provides the system setting, and a subtree may override it. */
export const ColorSchemeContext = createContext('light');

/** The upper limit for the system's text size multiplier. */
export const MaxFontScaleContext = createContext(2);

export const useIsDark = () => useContext(ColorSchemeContext) === 'dark';

export const useColors = () => (useIsDark() ? DARK_COLORS : LIGHT_COLORS);

/** Returns a hook that gives the style sheet `getStyles(colors)` for the current colour scheme. */
export const createStylesHook = (getStyles) => {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
};
