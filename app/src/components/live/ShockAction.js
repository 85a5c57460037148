import { useDispatch } from 'react-redux';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';

/** Offers to withdraw a shock that was just logged, or to log one after an analysis that nobody answered. */
const ShockAction = () => {
  const dispatch = useDispatch();
  const canUndoShock = useIsPromptActive(PROMPT_IDS.undoShock);
  const canLogShock = useIsPromptActive(PROMPT_IDS.analysisTimeout);
  const lastDecision = useSessionValue((session) => session.decisions.at(-1));
  const shockCount = useSessionValue((session) => session.totals.shockCount);

  const undoShock = () => dispatch(liveActions.undoDecision(lastDecision));
  const logShock = () => dispatch(liveActions.recordMissedShock());

  if (canUndoShock)
    return <Button key="undo" label={`Undo shock ${shockCount}`} icon="rotate-ccw" variant="onAed" size="pill" onPress={undoShock} />;
  if (canLogShock) return <Button key="log" label="Log a shock" icon="zap" variant="onAed" size="pill" onPress={logShock} />;
  return null;
};

export default ShockAction;
