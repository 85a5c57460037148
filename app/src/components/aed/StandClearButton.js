import { useDispatch } from 'react-redux';
import { AED_STEP_INDEXES } from '../../config/aedSteps';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';

/** The action of the analysis reminder: opens the AED Guide at its stand-clear step. */
const StandClearButton = (buttonProps) => {
  const dispatch = useDispatch();
  return (
    <Button
      label="Let AED analyse"
      variant="aed"
      onPress={() => dispatch(liveActions.showAedStep(AED_STEP_INDEXES.standClear))}
      {...buttonProps}
    />
  );
};

export default StandClearButton;
