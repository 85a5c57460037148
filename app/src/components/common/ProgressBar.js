import { View } from 'react-native';
import { RADII } from '../../config/theme';
import { clamp } from '../../helpers/math';
import { createStylesHook, useColors } from '../../hooks/useTheme';

/** `progress` is between 0 and 1. */
const ProgressBar = ({ label, progress, color = 'primary' }) => {
  const styles = useStyles();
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
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADII.pill },
}));

export default ProgressBar;
