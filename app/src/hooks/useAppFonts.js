import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_FAMILIES } from '../config/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [FONT_FAMILIES.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [FONT_FAMILIES.extraBold]: require('../../assets/fonts/Figtree-ExtraBold.ttf'),
};

/** Returns true once loading has settled or `timeoutMs` has passed. Without its fonts, the app runs with the system font. */
export const useAppFonts = (timeoutMs) => {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isSettled = isLoaded || error !== null;

  useEffect(() => {
    if (isSettled) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [isSettled, timeoutMs]);

  return isSettled || hasTimedOut;
};
