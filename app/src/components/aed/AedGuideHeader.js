import { View } from 'react-native';
import { AED_STEP_INDEXES } from '../../config/aedSteps';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const STEP_INDEXES = Object.values(AED_STEP_INDEXES);

const AedGuideHeader = ({ stepIndex, onClose }) => {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          AED guide
        </AppText>
        <AppText variant="caption" weight="semiBold" color="textMuted">
          Step {stepIndex + 1} of {STEP_INDEXES.length}
        </AppText>
        <IconButton icon="x" label="Close AED guide" color="text" style={styles.closeButton} onPress={onClose} />
      </View>
      <View style={styles.progress}>
        {STEP_INDEXES.map((index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  header: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  closeButton: { borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  progress: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  reachedSegment: { backgroundColor: colors.primary },
}));

export default AedGuideHeader;
