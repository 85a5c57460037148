import { createContext, useContext, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from './useServices';

const MAX_FONT_SCALE = 2;

// At a larger size, long words in a heading break across lines.
const MAX_SCALED_FONT_SIZE = 46;

/** The multiplier of every text size. AppShell provides the system's, and FontScaleLimit lowers it for a subtree. */
export const FontScaleContext = createContext(1);

export const useFontScale = () => useContext(FontScaleContext);

export const useSystemFontScale = () => {
  const { textSize } = useServices();
  const fontScale = useSyncExternalStore(textSize.subscribe, textSize.getFontScale);
  return Math.min(fontScale, MAX_FONT_SCALE);
};

/**
 * Returns `style` with its font size and line height multiplied by `fontScale`, for an element with `allowFontScaling={false}`.
 * React Native's own scaling cannot be limited, because on Android `maxFontSizeMultiplier` does not apply to the line height.
 */
export const scaleTextStyle = (style, fontScale) => {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const maxScale = Math.max(MAX_SCALED_FONT_SIZE / fontSize, 1);
  const scale = Math.min(fontScale, maxScale);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
};
