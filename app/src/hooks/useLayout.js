import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../config/theme';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_HEIGHT = 720;
const MIN_REGULAR_TEXT_WIDTH = 350;
const MIN_COMPACT_TEXT_WIDTH = 320;
const MIN_LARGE_FONT_SCALE = 1.3;

export const useIsCompact = () => {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
};

/** Returns the width between the margins of a screen. */
export const useContentWidth = () => {
  const { width } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg;
};

/** Returns the content width in units of unscaled text. */
const useTextWidth = () => {
  const contentWidth = useContentWidth();
  const fontScale = useFontScale();
  return contentWidth / fontScale;
};

/** Returns true if the card and the pad of Live Session need their smaller text styles. */
export const useHasCompactText = () => {
  const isCompact = useIsCompact();
  const textWidth = useTextWidth();
  return isCompact || textWidth < MIN_REGULAR_TEXT_WIDTH;
};

/** Returns true if even the compact text styles leave no room for icons. */
export const useIsNarrow = () => {
  const textWidth = useTextWidth();
  return textWidth < MIN_COMPACT_TEXT_WIDTH;
};

/** Returns the space between a sheet's content and the bottom of the window. */
export const useSheetBottomPadding = () => {
  const insets = useSafeAreaInsets();
  return Math.max(insets.bottom, SPACING.lg);
};

/** Returns true if the system's text size is too large for text to sit side by side. */
export const useHasLargeText = () => {
  const fontScale = useFontScale();
  return fontScale >= MIN_LARGE_FONT_SCALE;
};
