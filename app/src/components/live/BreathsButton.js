import { useDispatch } from 'react-redux';
import { VENTILATION_MODES } from '../../config/sessionModel';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { getVentilationMode, isGuidedView } from '../../domain/session/protocol';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import ActionButton from './ActionButton';

const canAddBreaths = (session) => isGuidedView(session) && getVentilationMode(session) === VENTILATION_MODES.handsOnly;

const BreathsButton = () => {
  const dispatch = useDispatch();
  const isHandsOnly = useSessionValue(canAddBreaths);
  const canConfirm = useIsPromptActive(PROMPT_IDS.confirmBreaths);

  const addBreaths = () => dispatch(liveActions.setRatio({ ventilationMode: VENTILATION_MODES.cycles }));
  const confirmBreaths = () => dispatch(liveActions.confirmBreaths());

  if (isHandsOnly) return <ActionButton label="Add breaths" icon="wind" variant="secondary" onPress={addBreaths} />;
  return (
    <ActionButton
      label="Breaths done"
      icon="wind"
      variant={canConfirm ? 'info' : 'secondary'}
      isDisabled={!canConfirm}
      onPress={confirmBreaths}
    />
  );
};

export default BreathsButton;
