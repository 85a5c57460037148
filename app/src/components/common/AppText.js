import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../config/theme';
import { scaleTextStyle, useFontScale } from '../../hooks/useFontScale';
import { useColors } from '../../hooks/useTheme';

/** `variant`, `weight` and `color` are keys of the theme. `isTabular` gives all digits the same width. Sizes in `style` are scaled too. */
const AppText = ({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  isTabular = false,
  allowFontScaling = true,
  style,
  ...props
}) => {
  const colors = useColors();
  const fontScale = useFontScale();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const themeStyle = { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: colors[color] };
  const textStyle = [themeStyle, isCentered && styles.centered, isTabular && styles.tabular, style];

  return <Text allowFontScaling={false} style={allowFontScaling ? scaleTextStyle(textStyle, fontScale) : textStyle} {...props} />;
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
