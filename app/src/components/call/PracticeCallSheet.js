import { useDispatch } from 'react-redux';
import { openDialer } from '../../store/callThunks';
import ConfirmSheet from '../common/ConfirmSheet';

const PracticeCallSheet = ({ number, onClose }) => {
  const dispatch = useDispatch();

  return (
    <ConfirmSheet
      title="Make a real call?"
      message={`You are practising, but ${number} is a real emergency number. Call only if someone needs help.`}
      confirmLabel={`Call ${number}`}
      onConfirm={() => dispatch(openDialer(number))}
      onCancel={onClose}
    />
  );
};

export default PracticeCallSheet;
