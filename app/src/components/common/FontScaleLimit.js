import { FontScaleContext, useFontScale } from '../../hooks/useFontScale';

/** Limits text scaling in parts that do not scroll, so that they leave room for the content and the keyboard. */
const FontScaleLimit = ({ maxScale = 1.25, children }) => {
  const fontScale = useFontScale();
  return <FontScaleContext value={Math.min(fontScale, maxScale)}>{children}</FontScaleContext>;
};

export default FontScaleLimit;
