import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import LiveHeader from './LiveHeader';

/**
 * Offers to withdraw a shock that was just logged, or to log one after an analysis that nobody answered.
 * The offer is above the card, where it covers no part of the picture and no tap for the pad can hit it.
 */
const GuidedHeader = () => {
  const dispatch = useDispatch();
  const canUndoShock = useIsPromptActive(PROMPT_IDS.undoShock);
  const canLogShock = useIsPromptActive(PROMPT_IDS.analysisTimeout);
  const lastDecision = useSessionValue((session) => session.decisions.at(-1));
  const shockCount = useSessionValue((session) => session.totals.shockCount);

  const undoShock = () => dispatch(liveActions.undoDecision(lastDecision));
  const logShock = () => dispatch(liveActions.recordMissedShock());

  const undoButton = canUndoShock && (
    <Button
      label={`Undo shock ${shockCount}`}
      icon="rotate-ccw"
      variant="secondary"
      size="pill"
      style={styles.button}
      onPress={undoShock}
    />
  );
  const logButton = canLogShock && (
    <Button label="Log a shock" icon="zap" variant="aed" size="pill" style={styles.button} onPress={logShock} />
  );

  return <LiveHeader action={undoButton || logButton} />;
};

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});

export default GuidedHeader;
