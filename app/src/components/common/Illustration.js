import { Image } from 'expo-image';
import { Animated, StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS, PUSH_TRAVEL_UNITS } from '../../../assets/illustrations';
import { RADII } from '../../config/theme';
import { createStylesHook, useIsDark } from '../../hooks/useTheme';

const renderLayer = (name) => <Image source={ILLUSTRATIONS[name]} contentFit="cover" style={StyleSheet.absoluteFill} />;

/**
 * Shows the whole picture, or its central square if `size` is given. A picture without a `label` is decorative.
 * `movingLayerStyle` animates the rescuer of a push picture.
 */
const Illustration = ({ name, label, size, style, movingLayerStyle }) => {
  const styles = useStyles();
  const isDark = useIsDark();
  const sizeStyle = size ? [styles.thumbnail, { width: size, height: size }] : styles.full;

  return (
    <View accessible={Boolean(label)} role="img" aria-label={label} aria-hidden={!label} style={[styles.frame, sizeStyle, style]}>
      {name in PUSH_TRAVEL_UNITS ? (
        <>
          {renderLayer(`${name}-back`)}
          <Animated.View style={[StyleSheet.absoluteFill, movingLayerStyle]}>{renderLayer(`${name}-moving`)}</Animated.View>
          {renderLayer(`${name}-front`)}
        </>
      ) : (
        renderLayer(name)
      )}
      {isDark && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.illustration },
  full: { width: '100%', aspectRatio: 3 / 2, alignSelf: 'center', borderRadius: RADII.card },
  thumbnail: { borderRadius: RADII.tile },
  dimming: { backgroundColor: colors.illustrationDimming },
}));

export default Illustration;
