import { useDispatch, useSelector } from 'react-redux';
import { selectIsDeletingCloudData } from '../../store/backup/backupSlice';
import { deleteCloudData } from '../../store/backup/cloudDeletionThunks';
import ConfirmSheet from '../common/ConfirmSheet';

const DeleteCloudDataSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const isDeleting = useSelector(selectIsDeletingCloudData);

  const confirmDeletion = async () => {
    await dispatch(deleteCloudData());
    onClose();
  };

  return (
    <ConfirmSheet
      title="Delete all cloud data?"
      message="Your account and all its backed-up sessions are erased for good. The sessions on this phone stay."
      confirmLabel={isDeleting ? 'Deleting…' : 'Delete cloud data'}
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};

export default DeleteCloudDataSheet;
