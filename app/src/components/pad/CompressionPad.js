import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { classifyRate } from '../../domain/rate';
import { isInBreathBreak } from '../../domain/session/breaths';
import { getRate } from '../../domain/session/pace';
import { isPaused } from '../../domain/session/phase';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { isGivingOpeningBreaths } from '../../domain/session/steps';
import { useIsCompact } from '../../hooks/useLayout';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { PACE_STYLES } from '../live/paceStyles';
import PadCount from './PadCount';
import PadHint from './PadHint';
import PadProgress from './PadProgress';
import PadStatus from './PadStatus';
import PausedPanel from './PausedPanel';
import TapArea from './TapArea';
import TapOffer from './TapOffer';

const isBreathTime = (session) => isInBreathBreak(session) || isGivingOpeningBreaths(session);

const getPaceColor = (session) => PACE_STYLES[classifyRate(getRate(session))]?.color;

const CompressionPad = () => {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const isSessionPaused = useSessionValue(isPaused);
  const areBreathsDue = useSessionValue(isBreathTime);
  const paceColor = useSessionValue(getPaceColor);
  const isTapOffered = useIsPromptActive(PROMPT_IDS.switchToTap);
  const padStyle = [styles.pad, isCompact && styles.compactPad];
  const color = areBreathsDue ? 'info' : paceColor;

  if (isSessionPaused) return <PausedPanel style={padStyle} />;
  if (isTapOffered && !areBreathsDue) return <TapOffer style={[padStyle, { borderColor: colors.warning }]} />;

  return (
    <TapArea style={[padStyle, color && { borderColor: colors[color] }, areBreathsDue && styles.breathPad]}>
      <View style={[styles.figures, isCompact && styles.compactFigures]}>
        <PadCount />
        <PadStatus />
      </View>
      <PadProgress color={color ?? 'text'} />
      <PadHint />
    </TapArea>
  );
};

const useStyles = createStylesHook((colors) => ({
  pad: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.lg + 2,
    paddingBottom: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  compactPad: { paddingHorizontal: SPACING.md + 2 },
  breathPad: { backgroundColor: colors.infoSoft },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm, height: 76, flexShrink: 1 },
  compactFigures: { height: 62 },
}));

export default CompressionPad;
