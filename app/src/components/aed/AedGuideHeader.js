import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AED_STEP_ORDER } from '../../config/aedSteps';
import { RADII, SPACING } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import SegmentedBar from '../common/SegmentedBar';

const DARK_TONE = { textColor: 'text', progressColor: 'aed', surfaceColor: 'surfaceMuted' };
const AED_TONE = { textColor: 'onAed', progressColor: 'onAed', surfaceColor: 'aedSoft' };

const AedGuideHeader = ({ stepId, isOnAedColor = false }) => {
  const dispatch = useDispatch();
  const colors = useColors();
  const { textColor, progressColor, surfaceColor } = isOnAedColor ? AED_TONE : DARK_TONE;
  const stepNumber = AED_STEP_ORDER.indexOf(stepId) + 1;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" color={textColor} style={styles.title}>
          AED guide
        </AppText>
        <AppText variant="secondary" weight="semiBold" color={textColor}>
          Step {stepNumber} of {AED_STEP_ORDER.length}
        </AppText>
        <IconButton
          icon="x"
          label="Close AED guide"
          color={textColor}
          style={[styles.closeButton, { backgroundColor: colors[surfaceColor] }]}
          onPress={() => dispatch(liveActions.closeAedGuide())}
        />
      </View>
      <SegmentedBar
        segmentCount={AED_STEP_ORDER.length}
        filledCount={stepNumber}
        color={progressColor}
        trackColor={surfaceColor}
        height={6}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.sm + 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  closeButton: { borderRadius: RADII.pill },
});

export default AedGuideHeader;
