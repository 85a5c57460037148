import { useDispatch } from 'react-redux';
import { RESCUER_OPTIONS } from '../../config/sessionOptions';
import { describeRatio, getCycleTarget } from '../../domain/session/cycles';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

const describePendingRatio = (session) =>
  session.isHandsOnly || getCycleTarget(session) === session.cycleTarget ? null : describeRatio(session);

const RatioSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const isAdult = useSessionValue((session) => session.ageGroup === 'adult');
  const rescuers = useSessionValue((session) => session.rescuers);
  const isHandsOnly = useSessionValue((session) => session.isHandsOnly);
  const pendingRatio = useSessionValue(describePendingRatio);

  return (
    <Sheet title="Rescuers and breaths" onClose={onClose}>
      {pendingRatio && <Notice tone="info" message={`From the next cycle: ${pendingRatio}.`} />}
      <SegmentedControl
        label="Rescuers"
        options={RESCUER_OPTIONS}
        value={rescuers}
        onChange={(count) => dispatch(liveActions.setRescuers(count))}
      />
      <SwitchRow
        icon="wind"
        title="Hands-only"
        subtitle="No breath breaks. Also for a secured airway."
        isOn={isHandsOnly}
        onChange={(isOn) => dispatch(liveActions.setHandsOnly(isOn))}
      />
      {!isAdult && (
        <Notice tone="warning" message="Breaths matter for children and infants. Leave them out only if you cannot give them." />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
};

export default RatioSheet;
