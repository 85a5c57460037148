import { useDispatch, useSelector } from 'react-redux';
import { CALL_SCRIPT } from '../../config/callScript';
import { describeCountrySource, SERVICE_LABELS } from '../../config/countryLabels';
import { SERVICES } from '../../config/countryModel';
import { SPACING } from '../../config/theme';
import { formatFlag } from '../../helpers/format';
import { useIsCompact } from '../../hooks/useLayout';
import { callNumber } from '../../store/callThunks';
import { selectCallOptions } from '../../store/countrySlice';
import { selectIsSessionInProgress } from '../../store/live/liveSlice';
import Button from '../common/Button';
import NumberedList from '../common/NumberedList';
import Sheet from '../common/Sheet';
import AlternateNumberButton from './AlternateNumberButton';
import CallCard from './CallCard';

/** Offers each number of `service` with its country. For the ambulance it also says what to tell the call handler. */
const CallSheet = ({ service, isPractice, onClose }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const isSessionInProgress = useSelector(selectIsSessionInProgress);
  const options = useSelector((state) => selectCallOptions(state, service));
  const isAmbulance = service === SERVICES.ambulance;

  const requestCall = (number) => dispatch(callNumber(number, { isPractice }));

  const renderOption = (option, index) => {
    const { country, number } = option;
    const countryText = describeCountrySource(option);
    return (
      <CallCard
        key={number}
        aria-label={`Call ${number}, ${countryText}`}
        title={`Call ${number}`}
        subtitle={country ? `${formatFlag(country.countryCode)} ${countryText}` : countryText}
        isSecondary={index > 0}
        onPress={() => requestCall(number)}
      />
    );
  };

  return (
    <Sheet
      title={isAmbulance ? 'What to say' : `${SERVICE_LABELS[service]} number`}
      gap={isCompact ? SPACING.sm : SPACING.md}
      headerAction={<Button label={isSessionInProgress ? 'Back to CPR' : 'Close'} size="pill" onPress={onClose} />}
      onClose={onClose}
    >
      {isAmbulance && <NumberedList items={CALL_SCRIPT} />}
      {options.map(renderOption)}
      {isAmbulance && <AlternateNumberButton options={options} onCall={requestCall} />}
    </Sheet>
  );
};

export default CallSheet;
