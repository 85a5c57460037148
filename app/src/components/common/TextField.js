import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, getCardStyle, RADII, SPACING, TEXT_VARIANTS } from '../../config/theme';
import { createStylesHook, MaxFontScaleContext, useColors } from '../../hooks/useTheme';
import FieldError from './FieldError';
import SectionLabel from './SectionLabel';

/** `leading`, `trailing` and `footer` are drawn inside the field's border. */
const TextField = ({ label, isLabelHidden = false, error, leading, trailing, footer, style, ...inputProps }) => {
  const styles = useStyles();
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      {!isLabelHidden && <SectionLabel role="none">{label}</SectionLabel>}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <View style={styles.row}>
          {leading}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={maxFontScale}
            placeholderTextColor={colors.textMuted}
            style={[styles.input, style]}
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
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));

export default TextField;
