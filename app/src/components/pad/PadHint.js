import { useSelector } from 'react-redux';
import { isInBreathBreak } from '../../domain/session/breaths';
import { isBeatWithheld } from '../../domain/session/drills';
import { isGuidedView } from '../../domain/session/protocol';
import { isAwaitingPlacement, isSensorMode } from '../../domain/session/sensor';
import { isGivingOpeningBreaths } from '../../domain/session/steps';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { selectIsAudioFailing } from '../../store/live/liveSlice';
import AppText from '../common/AppText';

const getHint = (session) => {
  if (!isGuidedView(session)) return null;
  if (isGivingOpeningBreaths(session)) return 'Let the chest fall after each breath.';
  if (isInBreathBreak(session)) return 'Can’t give breaths? Just keep pushing.';
  if (isAwaitingPlacement(session)) return 'Lay the phone flat, beside your hands.';
  if (isBeatWithheld(session)) return 'The beat is off. Hold the pace.';
  if (isSensorMode(session)) return 'Sensing pushes';
  return session.hasMeasuredRun || session.isPractice ? 'Tap here for each push.' : 'Someone free? Tap here for each push.';
};

const PadHint = () => {
  const isCompact = useIsCompact();
  const isAudioFailing = useSelector(selectIsAudioFailing);
  const hint = useSessionValue(getHint);

  if (isAudioFailing) {
    return (
      <AppText variant="secondary" weight="semiBold" color="warning" isCentered>
        No sound. Follow the screen.
      </AppText>
    );
  }
  if (isCompact || hint === null) return null;
  return (
    <AppText variant="secondary" color="textMuted" isCentered>
      {hint}
    </AppText>
  );
};

export default PadHint;
