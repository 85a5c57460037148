import { StyleSheet, View } from 'react-native';
import { PHASES } from '../../config/sessionModel';
import { getBreakDurationMs, isGivingBreaths, isInBreathBreak } from '../../domain/session/breaths';
import { isFollowingBeat } from '../../domain/session/counters';
import { hasBreathCycles, isGuidedView } from '../../domain/session/protocol';
import { isSensorMode } from '../../domain/session/sensor';
import { getOpeningRemainingMs, isGivingOpeningBreaths } from '../../domain/session/steps';
import { useHasCompactText } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import RateFeedback from './RateFeedback';

const TITLE_VARIANTS = { small: 'button', regular: 'heading', large: 'display' };
const COMPACT_TITLE_VARIANTS = { small: 'secondary', regular: 'button', large: 'title' };

const formatSeconds = (durationMs) => `${Math.ceil(durationMs / 1000)} s`;

const describeOpening = (session) => ({
  title: isGivingOpeningBreaths(session) ? 'Breaths first' : 'Get ready',
  subtitle: `Pushing starts in ${formatSeconds(getOpeningRemainingMs(session))}`,
});

const describeBreak = (session) => {
  if (!isGivingBreaths(session)) return { title: 'Back to pushing', color: 'info' };
  const hasBreathCard = isGuidedView(session) && session.aedGuide === null;
  const remainingSec = Math.round((getBreakDurationMs(session) - session.phaseMs) / 1000);
  return {
    title: `${remainingSec} s`,
    titleSize: 'large',
    subtitle: hasBreathCard ? 'then push again' : 'Give 2 breaths',
    color: 'info',
  };
};

const describePacing = (session) => {
  if (!isGuidedView(session)) return { title: 'On the beat', subtitle: isSensorMode(session) ? 'No pushes sensed' : 'Tap here to measure' };
  if (session.hasMeasuredRun && !isSensorMode(session)) return { title: 'No taps.\nFollow the beat', titleSize: 'small' };
  if (hasBreathCycles(session)) return { title: 'Follow the beat', titleSize: 'small', subtitle: 'Then 2 breaths' };
  return { title: 'Follow the beat', subtitle: 'Do not stop' };
};

/** Returns null while compressions are measured. */
const describeStatus = (session) => {
  if (session.phase === PHASES.opening) return describeOpening(session);
  if (isInBreathBreak(session)) return describeBreak(session);
  return isFollowingBeat(session) ? describePacing(session) : null;
};

const PadStatus = () => {
  const hasCompactText = useHasCompactText();
  const titleVariants = hasCompactText ? COMPACT_TITLE_VARIANTS : TITLE_VARIANTS;
  const description = useSessionValue(describeStatus);
  if (description === null) return <RateFeedback />;

  const { title, titleSize = 'regular', subtitle, color } = description;
  return (
    <View style={styles.container}>
      <AppText variant={titleVariants[titleSize]} weight="extraBold" color={color} style={styles.text}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: { textAlign: 'right' },
});

export default PadStatus;
