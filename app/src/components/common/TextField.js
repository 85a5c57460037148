import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, getCardStyle, RADII, SPACING, TEXT_VARIANTS } from '../../config/theme';
import { scaleTextStyle, useFontScale } from '../../hooks/useFontScale';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import FieldError from './FieldError';
import SectionLabel from './SectionLabel';

/** `leading`, `trailing` and `footer` are drawn inside the field's border. */
const TextField = ({ label, isLabelHidden = false, error, leading, trailing, footer, style, ...inputProps }) => {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      {!isLabelHidden && <SectionLabel role="none">{label}</SectionLabel>}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <View style={styles.row}>
          {leading}
          <TextInput
            aria-label={label}
            allowFontScaling={false}
            placeholderTextColor={colors.textMuted}
            style={scaleTextStyle([styles.input, style], fontScale)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {trailing}
        </View>
        {footer}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  box: { ...getCardStyle(colors), paddingHorizontal: SPACING.lg, borderRadius: RADII.button },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.dangerText },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));

export default TextField;
