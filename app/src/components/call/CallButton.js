import { useDispatch, useSelector } from 'react-redux';
import { SERVICES } from '../../config/countryModel';
import { useCallSheetCleanup } from '../../hooks/useCallSheetCleanup';
import { callService } from '../../store/callThunks';
import { selectCallOptions } from '../../store/countrySlice';
import Button from '../common/Button';

/** Calls the ambulance, and shows both numbers while a country is suggested. If `isPractice`, it asks before dialling. */
const CallButton = ({ labelPrefix = 'Call', isPractice, ...buttonProps }) => {
  const dispatch = useDispatch();
  const options = useSelector((state) => selectCallOptions(state, SERVICES.ambulance));
  const numbersText = options.map(({ number }) => number).join(' or ');

  const callAmbulance = () => dispatch(callService(SERVICES.ambulance, { isPractice }));

  useCallSheetCleanup();

  return <Button label={`${labelPrefix} ${numbersText}`} icon="phone" variant="danger" onPress={callAmbulance} {...buttonProps} />;
};

export default CallButton;
