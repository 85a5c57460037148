import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'primary', size = 24, isDisabled = false, style, onPress }) => (
  <Touchable aria-label={label} disabled={isDisabled} style={[styles.button, style]} onPress={onPress}>
    <Icon name={icon} size={size} color={isDisabled ? 'outline' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
