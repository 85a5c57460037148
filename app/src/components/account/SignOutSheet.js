import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../helpers/format';
import { selectAccount } from '../../store/backup/accountSlice';
import { signOut } from '../../store/backup/accountThunks';
import { selectBackupCounts } from '../../store/backup/backupSelectors';
import ConfirmSheet from '../common/ConfirmSheet';

const describeUnsentChanges = (unsentCount, email) => {
  // The backup continues while the sheet is open.
  if (unsentCount === 0) return 'All your changes are now backed up.';
  return `${formatCount(unsentCount, 'change')} on this phone will not be backed up until you sign in as ${email} again.`;
};

const SignOutSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { email } = useSelector(selectAccount);
  const { unsentCount } = useSelector(selectBackupCounts);

  const confirmSignOut = () => {
    onClose();
    dispatch(signOut());
  };

  return (
    <ConfirmSheet
      title="Sign out?"
      message={describeUnsentChanges(unsentCount, email)}
      confirmLabel="Sign out now"
      cancelLabel="Stay signed in"
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
};

export default SignOutSheet;
