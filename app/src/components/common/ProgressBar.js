import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { clamp } from '../../helpers/math';
import { useColors } from '../../hooks/useTheme';

/** `progress` is between 0 and 1. */
const ProgressBar = ({ label, progress, color = 'primary', trackColor = 'track', height = 8 }) => {
  const colors = useColors();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill },
  fill: { height: '100%', borderRadius: RADII.pill },
});

export default ProgressBar;
