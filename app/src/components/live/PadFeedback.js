import { BEATS_PER_MINUTE } from '../../domain/beat';
import { shouldSuggestHandsFree } from '../../domain/session/input';
import { isInBreathBreak } from '../../domain/session/phase';
import { isAwaitingPlacement } from '../../domain/session/sensor';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import BreathCountdown from './BreathCountdown';
import RateFeedback from './RateFeedback';

const METRONOME_HINT = { title: 'Push on every beat', detail: `${BEATS_PER_MINUTE} per min. Your rate is not measured.` };
const HANDS_FREE_HINT = { title: 'Hands busy?', detail: 'Choose “Count for me” below.' };
const SENSOR_HINT = { title: 'Lay the phone flat on the chest', detail: 'Beside your hands. Lift it off before the AED analyses.' };

const getHint = (session) => {
  if (shouldSuggestHandsFree(session)) return HANDS_FREE_HINT;
  if (session.inputMode === 'metronome') return METRONOME_HINT;
  return isAwaitingPlacement(session) ? SENSOR_HINT : null;
};

const PadFeedback = () => {
  const isCompact = useIsCompact();
  const isBreathBreak = useSessionValue(isInBreathBreak);
  const hint = useSessionValue(getHint);

  if (isBreathBreak) return <BreathCountdown />;
  if (hint === null) return <RateFeedback />;
  return (
    <>
      <AppText variant={isCompact ? 'label' : 'button'} weight="extraBold" isCentered>
        {hint.title}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {hint.detail}
      </AppText>
    </>
  );
};

export default PadFeedback;
