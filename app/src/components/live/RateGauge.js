import { memo } from 'react';
import { View } from 'react-native';
import { RADII } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { clamp } from '../../helpers/math';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import AppText from '../common/AppText';

const MIN_RATE = 70;
const MAX_RATE = 150;
const MARKER_SIZE = 20;
const TRACK_HEIGHT = 8;
const TICK_WIDTH = 48;

const getPercentage = (rate) => (100 * (clamp(rate, MIN_RATE, MAX_RATE) - MIN_RATE)) / (MAX_RATE - MIN_RATE);

const RateScale = memo(function RateScale() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.track}>
        <View style={styles.targetBand} />
      </View>
      {[TARGET_RATE.min, TARGET_RATE.max].map((tickRate) => (
        <AppText
          key={tickRate}
          variant="caption"
          color="textMuted"
          isCentered
          style={[styles.tick, { left: `${getPercentage(tickRate)}%` }]}
        >
          {tickRate}
        </AppText>
      ))}
    </>
  );
});

const RateGauge = ({ rate, color }) => {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.gauge}>
      <RateScale />
      {rate !== null && <View style={[styles.marker, { left: `${getPercentage(rate)}%`, borderColor: colors[color] }]} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  gauge: { height: 34 },
  track: { height: TRACK_HEIGHT, marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2, borderRadius: RADII.pill, backgroundColor: colors.track },
  targetBand: {
    position: 'absolute',
    left: `${getPercentage(TARGET_RATE.min)}%`,
    right: `${100 - getPercentage(TARGET_RATE.max)}%`,
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  tick: { position: 'absolute', top: MARKER_SIZE - 1, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
}));

export default RateGauge;
