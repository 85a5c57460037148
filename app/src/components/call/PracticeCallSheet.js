import { usePrimaryNumber } from '../../hooks/usePrimaryNumber';
import ConfirmSheet from '../common/ConfirmSheet';

const PracticeCallSheet = ({ onClose }) => {
  const { number, dialNumber } = usePrimaryNumber();

  const confirmCall = () => {
    onClose();
    dialNumber();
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
