import { useDispatch, useSelector } from 'react-redux';
import { selectPrimaryNumber } from '../../store/countrySlice';
import { callNumber } from '../../store/systemThunks';
import Button from '../common/Button';

/** Dials the primary emergency number, or calls `onRequestConfirmation` instead if it is given. */
const CallButton = ({ labelPrefix = 'Call', onRequestConfirmation, ...buttonProps }) => {
  const dispatch = useDispatch();
  const number = useSelector(selectPrimaryNumber);
  return (
    <Button
      label={`${labelPrefix} ${number}`}
      icon="phone"
      variant="danger"
      onPress={onRequestConfirmation ?? (() => dispatch(callNumber(number)))}
      {...buttonProps}
    />
  );
};

export default CallButton;
