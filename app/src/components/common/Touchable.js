import { StyleSheet } from 'react-native';
import { PRESSED_OPACITY, SIZES } from '../../config/theme';
import PressArea from './PressArea';

/** The base of every visible control: a PressArea with a minimum size and a pressed state. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <PressArea role={role} style={[styles.target, style]} pressedStyle={styles.pressed} {...props} />
);

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});

export default Touchable;
