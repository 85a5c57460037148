import { useDispatch } from 'react-redux';
import { liveActions } from '../../store/live/liveSlice';
import ConfirmSheet from '../common/ConfirmSheet';

const EndSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      title="End CPR?"
      message="Stop only if a professional tells you to, the person wakes and breathes normally, or you are exhausted or in danger."
      confirmLabel="End session"
      cancelLabel="Keep going"
      onConfirm={() => dispatch(liveActions.endSession())}
      onCancel={onClose}
    />
  );
};

export default EndSheet;
