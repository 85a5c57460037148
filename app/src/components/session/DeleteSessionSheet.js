import { useDispatch, useSelector } from 'react-redux';
import { isOwnedBy } from '../../domain/sync';
import { selectOwner } from '../../store/backup/accountSlice';
import { deleteSession } from '../../store/historyThunks';
import { showToast } from '../../store/toastSlice';
import ConfirmSheet from '../common/ConfirmSheet';

const describeDeletion = (record, signedInOwner) => {
  if (!record.owner) return 'It is removed from this phone.';
  if (isOwnedBy(record, signedInOwner)) return 'It is removed from this phone and from your backup.';
  return `It is removed from this phone, and from the backup of ${record.owner.email} when that account next signs in here.`;
};

const DeleteSessionSheet = ({ record, onClose }) => {
  const dispatch = useDispatch();
  const signedInOwner = useSelector(selectOwner);

  const confirmDeletion = async () => {
    onClose();
    const isDeleted = await dispatch(deleteSession(record.id));
    if (!isDeleted) dispatch(showToast({ tone: 'warning', message: 'Could not delete this session. Please try again.' }));
  };

  return (
    <ConfirmSheet
      title="Delete this session?"
      message={`${describeDeletion(record, signedInOwner)} This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};

export default DeleteSessionSheet;
