import { useDispatch } from 'react-redux';
import { INPUT_MODE_OPTIONS } from '../../config/sessionOptions';
import { isInputModeAllowed } from '../../domain/session/input';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import { showToast } from '../../store/toastSlice';
import SegmentedControl from '../common/SegmentedControl';

const INFANT_SENSOR_MESSAGE = 'Never put the phone on a baby: the chest is too small. Lay it beside you and follow the beat.';

const InputModePicker = () => {
  const dispatch = useDispatch();
  const ageGroup = useSessionValue((session) => session.ageGroup);
  const inputMode = useSessionValue((session) => session.inputMode);
  const options = INPUT_MODE_OPTIONS.map(({ value, label }) => ({ value, label, isUnavailable: !isInputModeAllowed(ageGroup, value) }));

  const selectMode = (mode) =>
    dispatch(isInputModeAllowed(ageGroup, mode) ? liveActions.setInputMode(mode) : showToast(INFANT_SENSOR_MESSAGE));

  return <SegmentedControl label="How pushes are counted" options={options} value={inputMode} onChange={selectMode} />;
};

export default InputModePicker;
