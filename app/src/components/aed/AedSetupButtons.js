import { useDispatch } from 'react-redux';
import { AED_STEP_IDS } from '../../config/aedSteps';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Columns from '../common/Columns';
import ActionButton from '../live/ActionButton';

const AedSetupButtons = () => {
  const dispatch = useDispatch();
  const isFirstStep = useSessionValue((session) => session.aedGuide?.stepId === AED_STEP_IDS.power);

  return (
    <Columns>
      <ActionButton label="Back" variant="secondary" isDisabled={isFirstStep} onPress={() => dispatch(liveActions.moveAedStep(-1))} />
      <ActionButton label="Next" trailingIcon="arrow-right" variant="aed" onPress={() => dispatch(liveActions.moveAedStep(1))} />
    </Columns>
  );
};

export default AedSetupButtons;
