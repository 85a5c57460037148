import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../config/theme';

/** 'light' or 'dark'. AppShell provides the system setting, and a subtree may override it. */
export const ColorSchemeContext = createContext('light');

export const useIsDark = () => {
  const colorScheme = useContext(ColorSchemeContext);
  return colorScheme === 'dark';
};

export const useColors = () => {
  const isDark = useIsDark();
  return isDark ? DARK_COLORS : LIGHT_COLORS;
};

/** Returns a hook that gives the style sheet `getStyles(colors)` for the current colour scheme. */
export const createStylesHook = (getStyles) => {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    const isDark = useIsDark();
    return isDark ? darkStyles : lightStyles;
  };
};
