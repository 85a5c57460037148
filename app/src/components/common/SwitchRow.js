import { View } from 'react-native';
import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import ListRow from './ListRow';

/** The whole row is the switch, so the touch target is large and the screen reader finds one control. */
const SwitchRow = ({ isOn, onChange, ...props }) => {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} trailing={indicator} onPress={() => onChange(!isOn)} {...props} />;
};

const useStyles = createStylesHook((colors) => ({
  track: { width: 52, padding: 2, alignItems: 'flex-start', borderRadius: RADII.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.switchTrack },
  thumb: { width: 27, height: 27, borderRadius: RADII.pill, backgroundColor: colors.switchThumb },
}));

export default SwitchRow;
