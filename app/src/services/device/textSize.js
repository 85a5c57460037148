import { Dimensions, PixelRatio } from 'react-native';

export const textSize = {
  /** Returns the system's text size as a multiple of the default. */
  getFontScale: () => PixelRatio.getFontScale(),

  /** Calls `onChange()` when the text size may have changed, and returns the unsubscribe function. */
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
