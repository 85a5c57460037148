import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { getCardStyle, RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';

export const CODE_LENGTH = 6;

const extractCode = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

/**
 * One transparent input covers the digit boxes, so that paste and iOS autofill work as in any field.
 * On Android, `caretHidden` would disable the paste menu, and `autoComplete="one-time-code"` would wait for an SMS.
 */
const CodeField = ({ value, error, onChange, onSubmit }) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  // A pasted code replaces the digits before it, and so does typing after a rejected code.
  const changeText = (text) => {
    const addedDigits = extractCode(text.replace(value, ''));
    const isCodeRejected = Boolean(error) && value.length === CODE_LENGTH;
    onChange(isCodeRejected || addedDigits.length === CODE_LENGTH ? addedDigits : extractCode(text));
  };

  const renderBox = (_, index) => (
    <View key={index} style={[styles.box, isFocused && index === value.length && styles.activeBox, error && styles.invalidBox]}>
      <AppText variant="figure">{value[index]}</AppText>
    </View>
  );

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, renderBox)}
        </View>
        <TextInput
          aria-label="Sign-in code"
          autoFocus
          inputMode="numeric"
          textContentType="oneTimeCode"
          value={value}
          style={[StyleSheet.absoluteFill, styles.input]}
          onBlur={() => setIsFocused(false)}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onSubmitEditing={onSubmit}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { ...getCardStyle(colors), flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.dangerText },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));

export default CodeField;
