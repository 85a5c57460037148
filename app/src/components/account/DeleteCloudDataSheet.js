import { useDispatch, useSelector } from 'react-redux';
import { selectIsDeletingCloudData } from '../../store/backup/backupSlice';
import { deleteCloudData } from '../../store/backup/cloudDeletionThunks';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

const DeleteCloudDataSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const isDeleting = useSelector(selectIsDeletingCloudData);

  const confirmDeletion = async () => {
    await dispatch(deleteCloudData());
    onClose();
  };

  // A request that was sent cannot be withdrawn, so closing the sheet would only look like a cancellation.
  const cancelDeletion = () => {
    if (!isDeleting) onClose();
  };

  return (
    <Sheet
      title="Delete all cloud data?"
      message="Your account and all its backed-up sessions are erased for good. The sessions on this phone stay."
      onClose={cancelDeletion}
    >
      <Button label={isDeleting ? 'Deleting…' : 'Delete cloud data'} variant="danger" isBusy={isDeleting} onPress={confirmDeletion} />
      <Button label="Cancel" variant="secondary" isDisabled={isDeleting} onPress={cancelDeletion} />
    </Sheet>
  );
};

export default DeleteCloudDataSheet;
