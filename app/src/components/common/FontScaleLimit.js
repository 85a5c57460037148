import { useContext } from 'react';
import { MaxFontScaleContext } from '../../hooks/useTheme';

/** Limits text scaling in parts that do not scroll, so that they leave room for the content and the keyboard. */
const FontScaleLimit = ({ maxScale = 1.25, children }) => (
  <MaxFontScaleContext value={Math.min(maxScale, useContext(MaxFontScaleContext))}>{children}</MaxFontScaleContext>
);

export default FontScaleLimit;
