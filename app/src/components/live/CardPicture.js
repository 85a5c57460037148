import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PUSH_TRAVEL_UNITS } from '../../../assets/illustrations';
import { LIGHT_COLORS } from '../../config/theme';
import { useBeatStyle } from '../../hooks/useBeatStyle';
import { useContentWidth } from '../../hooks/useLayout';
import { ColorSchemeContext } from '../../hooks/useTheme';
import CrossFade from '../common/CrossFade';
import Illustration from '../common/Illustration';

// In the units of the illustrations. A frame may cut off everything outside the kept band.
const PICTURE = { width: 360, height: 240, keptTop: 6, keptHeight: 216 };

/** Returns the largest picture that fits the width of `frame` and shows the kept band. The top, where the heads are, is cut last. */
const fitPicture = (frame) => {
  const scale = Math.min(frame.width / PICTURE.width, frame.height / PICTURE.keptHeight);
  const overflow = PICTURE.height * scale - frame.height;
  const maxBottomCrop = (PICTURE.height - PICTURE.keptTop - PICTURE.keptHeight) * scale;
  const top = -Math.max(0, overflow - maxBottomCrop);
  return { scale, pictureStyle: { position: 'absolute', top, width: PICTURE.width * scale, borderRadius: 0 } };
};

/**
 * A full-width picture whose height shrinks as the text below it grows.
 * In a push picture the rescuer moves with the beat, on the native driver and without a render.
 */
const CardPicture = ({ name, style }) => {
  const width = useContentWidth();
  const fullHeight = (width * PICTURE.height) / PICTURE.width;
  const [height, setHeight] = useState(fullHeight);
  const { scale, pictureStyle } = fitPicture({ width, height });
  const movingLayerStyle = useBeatStyle({ property: 'translateY', restValue: 0, beatValue: (PUSH_TRAVEL_UNITS[name] ?? 0) * scale });

  const renderPicture = (pictureName) => <Illustration name={pictureName} style={pictureStyle} movingLayerStyle={movingLayerStyle} />;

  return (
    <View style={[styles.frame, { flexBasis: fullHeight }, style]} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ColorSchemeContext value="light">
        <CrossFade value={name} renderValue={renderPicture} />
      </ColorSchemeContext>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden', backgroundColor: LIGHT_COLORS.illustration },
});

export default memo(CardPicture);
