import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import HeartMark from '../common/HeartMark';

const MIN_HEART_SIZE = 32;
const MAX_HEART_SIZE = 80;
const HEIGHT_WITH_HALOS = MAX_HEART_SIZE + 4 * SPACING.lg;

/** The heart of the Start button. It fits the height that the button has to spare, and so never makes the button taller. */
const StartMark = () => {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const haloStyle = height >= HEIGHT_WITH_HALOS && styles.halo;

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {height >= MIN_HEART_SIZE && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <View style={haloStyle}>
            <View style={haloStyle}>
              <HeartMark size={Math.min(height, MAX_HEART_SIZE)} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  area: { flexGrow: 1, alignSelf: 'stretch', maxHeight: HEIGHT_WITH_HALOS + SPACING.lg },
  content: { alignItems: 'center', justifyContent: 'center' },
  halo: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.highlight },
}));

export default StartMark;
