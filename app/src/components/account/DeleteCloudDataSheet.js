import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../helpers/format';
import { deleteCloudData } from '../../store/backup/accountThunks';
import { selectBackupCounts } from '../../store/backup/backupSlice';
import { showToast } from '../../store/toastSlice';
import ConfirmSheet from '../common/ConfirmSheet';
import { getErrorMessage } from './errorMessages';

const DeleteCloudDataSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { syncedCount } = useSelector(selectBackupCounts);
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = async () => {
    setIsDeleting(true);
    try {
      await dispatch(deleteCloudData());
      dispatch(showToast('Your cloud data is deleted. The sessions on this phone stay.'));
    } catch (error) {
      dispatch(showToast(`Could not delete your cloud data. ${getErrorMessage(error)}`));
    }
    onClose();
  };

  return (
    <ConfirmSheet
      title="Delete all cloud data?"
      message={`Your account and its ${formatCount(syncedCount, 'backed-up session')} are erased for good. The sessions on this phone stay.`}
      confirmLabel="Delete cloud data"
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};

export default DeleteCloudDataSheet;
