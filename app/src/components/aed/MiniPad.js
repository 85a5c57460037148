import { View } from 'react-native';
import { getCardStyle, SPACING } from '../../config/theme';
import { formatCycleProgress, isGivingBreaths } from '../../domain/session/cycles';
import { useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import BeatPulse from '../live/BeatPulse';
import TapArea from '../live/TapArea';

const INPUT_CAPTIONS = { tap: 'Tap here for each push', sensor: 'Sensing pushes', metronome: 'Counting the beat' };

/** Replaces the compression pad while the AED Guide covers it. */
const MiniPad = () => {
  const styles = useStyles();
  const isBreathDue = useSessionValue(isGivingBreaths);
  const inputMode = useSessionValue((session) => session.inputMode);
  const progressText = useSessionValue(formatCycleProgress);

  return (
    <TapArea gestureId="aed-pad" style={[styles.pad, isBreathDue && styles.breathPad]}>
      <BeatPulse peakScale={1.4}>
        <Icon name={isBreathDue ? 'wind' : 'activity'} size={24} color={isBreathDue ? 'info' : 'success'} />
      </BeatPulse>
      <View style={styles.titles}>
        <AppText variant="label">{isBreathDue ? 'Give 2 breaths' : 'Keep pushing'}</AppText>
        <AppText variant="caption" color="textMuted">
          {isBreathDue ? 'Then push again' : INPUT_CAPTIONS[inputMode]}
        </AppText>
      </View>
      <AppText variant="figure" isTabular>
        {progressText}
      </AppText>
    </TapArea>
  );
};

const useStyles = createStylesHook((colors) => ({
  pad: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: 80,
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderColor: colors.success,
  },
  breathPad: { borderColor: colors.info, backgroundColor: colors.infoSoft },
  titles: { flex: 1 },
}));

export default MiniPad;
