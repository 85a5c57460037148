import { useDispatch } from 'react-redux';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import ActionButton from '../live/ActionButton';

const RhythmCheckButton = () => {
  const dispatch = useDispatch();
  const hasAed = useSessionValue((session) => session.hasAed);
  const isCharging = useSessionValue((session) => session.isAnalysisOpen);
  const isRoundEnding = useIsPromptActive(PROMPT_IDS.roundEnding);
  const isOverdue = useIsPromptActive(PROMPT_IDS.analysisDue);
  const variant = isCharging || isRoundEnding || isOverdue ? 'aed' : 'inverse';

  return hasAed ? (
    <ActionButton label="Rhythm check" icon="activity" variant={variant} onPress={() => dispatch(liveActions.startAnalysis())} />
  ) : (
    <ActionButton label="AED arrived" icon="zap" variant="inverse" onPress={() => dispatch(liveActions.registerAed())} />
  );
};

export default RhythmCheckButton;
