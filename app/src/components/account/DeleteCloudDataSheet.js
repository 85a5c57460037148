import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteCloudData } from '../../store/backup/accountThunks';
import { showToast } from '../../store/toastSlice';
import ConfirmSheet from '../common/ConfirmSheet';
import { getErrorMessage } from './errorMessages';

const DeleteCloudDataSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = async () => {
    setIsDeleting(true);
    try {
      await dispatch(deleteCloudData());
      dispatch(showToast({ tone: 'success', message: 'Your cloud data is deleted. The sessions on this phone stay.' }));
    } catch (error) {
      dispatch(showToast({ tone: 'warning', message: `Could not delete your cloud data. ${getErrorMessage(error)}` }));
    }
    onClose();
  };

  return (
    <ConfirmSheet
      title="Delete all cloud data?"
      message="Your account and all its backed-up sessions are erased for good. The sessions on this phone stay."
      confirmLabel="Delete cloud data"
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};

export default DeleteCloudDataSheet;
