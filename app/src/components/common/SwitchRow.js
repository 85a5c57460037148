import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import ListRow from './ListRow';

/** The whole row is the control, so the touch target is large and the screen reader finds one switch. The Switch only shows its value. */
const SwitchRow = ({ isOn, onChange, ...props }) => {
  const colors = useColors();
  const trackColors = { false: colors.outline, true: colors.switchTrack };

  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} trackColor={trackColors} thumbColor={colors.switchThumb} ios_backgroundColor={trackColors.false} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} trailing={indicator} onPress={() => onChange(!isOn)} {...props} />;
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
