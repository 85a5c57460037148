import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../config/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [FONT_FAMILIES.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [FONT_FAMILIES.extraBold]: require('../../assets/fonts/Figtree-ExtraBold.ttf'),
};

/** Returns true once loading has settled. After a failure the app runs with the system font. */
export const useAppFonts = () => {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
};
