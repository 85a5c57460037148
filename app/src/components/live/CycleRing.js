import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isInBreathBreak } from '../../domain/session/phase';
import { clamp } from '../../helpers/math';
import { useSessionValue } from '../../hooks/useSessionValue';
import { selectIsAudioFailing } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import BeatPulse from './BeatPulse';
import SegmentedRing from './SegmentedRing';

const INITIAL_SIZE = 180;
const MAX_SIZE = 440;
const PULSE_SCALE = 1.05;
const INPUT_CAPTIONS = { tap: 'Tap for each push', sensor: 'Sensing pushes', metronome: 'Counting the beat' };

const getCaption = (session) => {
  if (session.viewMode === 'pro') return null;
  return isInBreathBreak(session) ? 'Cycle complete' : INPUT_CAPTIONS[session.inputMode];
};

/** The counter of the current cycle, in the largest ring that fits. */
const CycleRing = ({ color }) => {
  const [size, setSize] = useState(INITIAL_SIZE);
  const count = useSessionValue((session) => session.cycleCompressions);
  const target = useSessionValue((session) => session.cycleTarget);
  const sessionCaption = useSessionValue(getCaption);
  const isAudioFailing = useSelector(selectIsAudioFailing);
  const caption = isAudioFailing ? 'No sound.\nFollow the ring.' : sessionCaption;
  const countSize = size * (caption ? 0.33 : 0.37);
  const captionSize = clamp(size * 0.07, 12, 20);
  const captionStyle = { fontSize: captionSize, lineHeight: captionSize * 1.25 };

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize(Math.min(layout.width, layout.height, MAX_SIZE) / PULSE_SCALE || INITIAL_SIZE);

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <BeatPulse peakScale={PULSE_SCALE}>
          <SegmentedRing size={size} segmentCount={target} filledCount={count} color={color} />
        </BeatPulse>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <AppText weight="extraBold" isTabular allowFontScaling={false} style={{ fontSize: countSize, lineHeight: countSize * 1.2 }}>
          {count}
          <AppText weight="extraBold" color="textMuted" allowFontScaling={false} style={{ fontSize: size * 0.115, lineHeight: undefined }}>
            {` / ${target}`}
          </AppText>
        </AppText>
        {caption && (
          <AppText
            variant="caption"
            weight="semiBold"
            color={isAudioFailing ? 'warning' : 'textMuted'}
            isCentered
            allowFontScaling={false}
            style={captionStyle}
          >
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  layer: { alignItems: 'center', justifyContent: 'center' },
});

export default CycleRing;
