import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PUSH_TRAVEL_UNITS } from '../../../assets/illustrations';
import { useBeatStyle } from '../../hooks/useBeatStyle';
import CrossFade from '../common/CrossFade';
import Illustration from '../common/Illustration';

// In the units of the illustrations. A frame may cut off everything outside the kept band.
const PICTURE = { width: 360, height: 240, keptTop: 22, keptHeight: 200 };

/** Returns the largest picture that fits the width of `frame` and shows the kept band. */
const fitPicture = (frame) => {
  const scale = Math.min(frame.width / PICTURE.width, frame.height / PICTURE.keptHeight);
  const overflow = PICTURE.height * scale - frame.height;
  const topShare = PICTURE.keptTop / (PICTURE.height - PICTURE.keptHeight);
  const top = overflow > 0 ? -overflow * topShare : -overflow;
  return { scale, style: { position: 'absolute', top, width: PICTURE.width * scale, borderRadius: 0 } };
};

/** Fills the top of a card. In a push picture the rescuer moves with the beat, on the native driver and without a render. */
const CardPicture = ({ name }) => {
  const [frame, setFrame] = useState({ width: PICTURE.width, height: PICTURE.height });
  const { scale, style } = useMemo(() => fitPicture(frame), [frame]);
  const movingLayerStyle = useBeatStyle({ property: 'translateY', restValue: 0, beatValue: (PUSH_TRAVEL_UNITS[name] ?? 0) * scale });

  const renderPicture = (pictureName) => <Illustration name={pictureName} style={style} movingLayerStyle={movingLayerStyle} />;

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <CrossFade value={name} renderValue={renderPicture} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

export default memo(CardPicture);
