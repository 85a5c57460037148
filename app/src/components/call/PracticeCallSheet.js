import { useDispatch, useSelector } from 'react-redux';
import { selectPrimaryNumber } from '../../store/countrySlice';
import { callNumber } from '../../store/systemThunks';
import ConfirmSheet from '../common/ConfirmSheet';

const PracticeCallSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const number = useSelector(selectPrimaryNumber);

  const confirmCall = () => {
    onClose();
    dispatch(callNumber(number));
  };

  return (
    <ConfirmSheet
      title="Make a real call?"
      message={`You are practising, but ${number} is the real emergency number. Call only if someone needs help.`}
      confirmLabel={`Call ${number}`}
      onConfirm={confirmCall}
      onCancel={onClose}
    />
  );
};

export default PracticeCallSheet;
