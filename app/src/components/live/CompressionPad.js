import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { isPaused } from '../../domain/session/phase';
import { shouldOfferTap } from '../../domain/session/sensor';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import CycleRing from './CycleRing';
import { getPadColor } from './paceStyles';
import PadFeedback from './PadFeedback';
import PausedPanel from './PausedPanel';
import TapArea from './TapArea';
import TapOffer from './TapOffer';

const CompressionPad = () => {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const isSessionPaused = useSessionValue(isPaused);
  const isTapOffered = useSessionValue(shouldOfferTap);
  const padColor = useSessionValue(getPadColor);

  if (isSessionPaused) return <PausedPanel style={styles.pad} />;
  if (isTapOffered) return <TapOffer style={[styles.pad, { borderColor: colors.warning }]} />;

  return (
    <TapArea
      gestureId="compression-pad"
      style={[
        styles.pad,
        isCompact && styles.compactPad,
        padColor && { borderColor: colors[padColor] },
        padColor === 'info' && styles.breathPad,
      ]}
    >
      <CycleRing color={padColor ?? 'text'} />
      <View style={isCompact ? styles.compactFeedback : styles.feedback}>
        <PadFeedback />
      </View>
    </TapArea>
  );
};

const useStyles = createStylesHook((colors) => ({
  pad: {
    flex: 1,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  compactPad: { flexDirection: 'row', gap: SPACING.sm },
  breathPad: { backgroundColor: colors.infoSoft },
  feedback: { height: 80, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  compactFeedback: { width: 112, justifyContent: 'center' },
}));

export default CompressionPad;
