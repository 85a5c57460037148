import { useDispatch, useSelector } from 'react-redux';
import { CALL_SHEETS, openCallSheet } from '../store/callSlice';
import { callNumber } from '../store/callThunks';
import { selectPrimaryNumber, selectPrimaryServiceLabel } from '../store/countrySlice';

/** Returns the primary emergency number, the name of its service, and the function that dials that same number. If `isPractice`, it asks first. */
export const usePrimaryNumber = ({ isPractice = false } = {}) => {
  const dispatch = useDispatch();
  const number = useSelector(selectPrimaryNumber);
  const serviceLabel = useSelector(selectPrimaryServiceLabel);
  return {
    number,
    serviceLabel,
    dialNumber: () => dispatch(isPractice ? openCallSheet(CALL_SHEETS.practiceConfirmation) : callNumber(number)),
  };
};
