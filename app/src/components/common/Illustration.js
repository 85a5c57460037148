import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS } from '../../../assets/illustrations';
import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';

/** Shows the whole picture, or its central square if `size` is given. A picture without a `label` is decorative. */
const Illustration = ({ name, label, size, style }) => {
  const styles = useStyles();
  return (
    <View aria-hidden={!label} style={[styles.frame, size ? [styles.thumbnail, { width: size, height: size }] : styles.full, style]}>
      <Image source={ILLUSTRATIONS[name]} accessible accessibilityLabel={label} contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.illustration },
  full: { width: '100%', aspectRatio: 3 / 2, alignSelf: 'center', borderRadius: RADII.card },
  thumbnail: { borderRadius: RADII.tile },
}));

export default Illustration;
