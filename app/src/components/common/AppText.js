import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../config/theme';
import { clamp } from '../../helpers/math';
import { MaxFontScaleContext, useColors } from '../../hooks/useTheme';

// At a larger size, long words in a heading break across lines.
const MAX_SCALED_FONT_SIZE = 46;

/** `variant`, `weight` and `color` are keys of the theme. `isTabular` gives all digits the same width. */
const AppText = ({ variant = 'body', weight, color = 'text', isCentered = false, isTabular = false, style, ...props }) => {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const themeStyle = { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: colors[color] };

  return (
    <Text
      maxFontSizeMultiplier={clamp(MAX_SCALED_FONT_SIZE / fontSize, 1, maxFontScale)}
      style={[themeStyle, isCentered && styles.centered, isTabular && styles.tabular, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
