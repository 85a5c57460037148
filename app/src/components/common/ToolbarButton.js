import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import Icon from './Icon';
import Touchable from './Touchable';

const ToolbarButton = ({ icon, label, color = 'text', onPress }) => (
  <Touchable aria-label={label} style={styles.button} onPress={onPress}>
    <Icon name={icon} color={color} />
    <FontScaleLimit>
      <AppText variant="caption" weight="semiBold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </FontScaleLimit>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});

export default ToolbarButton;
