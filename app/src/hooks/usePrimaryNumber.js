import { useDispatch, useSelector } from 'react-redux';
import { selectPrimaryNumber, selectPrimaryServiceLabel } from '../store/countrySlice';
import { callNumber } from '../store/systemThunks';

/** Returns the primary emergency number, the name of its service, and the function that dials that same number. */
export const usePrimaryNumber = () => {
  const dispatch = useDispatch();
  const number = useSelector(selectPrimaryNumber);
  const serviceLabel = useSelector(selectPrimaryServiceLabel);
  return { number, serviceLabel, dialNumber: () => dispatch(callNumber(number)) };
};
