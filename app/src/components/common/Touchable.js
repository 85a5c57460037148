import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, SIZES } from '../../config/theme';

/** The base of every control: a minimum touch target and a pressed state. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
);

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});

export default Touchable;
