import { useDispatch } from 'react-redux';
import { describeRatio } from '../../config/protocolLabels';
import { AGE_GROUPS, VENTILATION_MODES } from '../../config/sessionModel';
import { getVentilationMode } from '../../domain/session/protocol';
import { capitalize } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import SegmentedControl from '../common/SegmentedControl';

const { cycles, handsOnly, advancedAirway } = VENTILATION_MODES;

const ADULT_RATIOS = [{ ventilationMode: cycles }, { ventilationMode: handsOnly }, { ventilationMode: advancedAirway }];
const PEDIATRIC_RATIOS = [
  { ventilationMode: cycles, rescuers: 1 },
  { ventilationMode: cycles, rescuers: 2 },
  { ventilationMode: advancedAirway },
];

const getSetup = (session) => ({ ageGroup: session.ageGroup, rescuers: session.rescuers, ventilationMode: getVentilationMode(session) });

const RatioControl = () => {
  const dispatch = useDispatch();
  const setup = useSessionValue(getSetup);
  const ratios = setup.ageGroup === AGE_GROUPS.adult ? ADULT_RATIOS : PEDIATRIC_RATIOS;
  const options = ratios.map((ratio) => ({ value: ratio, label: capitalize(describeRatio({ ...setup, ...ratio })) }));
  const selectedRatio = ratios.find((ratio) => Object.entries(ratio).every(([field, value]) => setup[field] === value));

  return (
    <SegmentedControl label="Ratio" options={options} value={selectedRatio} onChange={(ratio) => dispatch(liveActions.setRatio(ratio))} />
  );
};

export default RatioControl;
