import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectAccount } from '../../store/backup/accountSlice';
import { selectSettings } from '../../store/settingsSlice';
import ListRow from '../common/ListRow';

const AccountRow = () => {
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const { signedIn, isTokenRejected } = useSelector(selectAccount);
  const { lastBackupAt } = useSelector(selectSettings);

  const describeAccount = () => {
    if (isTokenRejected) return 'Signed out. Sign in again to back up.';
    if (!signedIn) return 'Sign in to back up your sessions';
    return lastBackupAt ? `Last backup ${formatDateTime(lastBackupAt)}` : 'No backup yet';
  };

  return <ListRow icon="user" title="Account" subtitle={describeAccount()} onPress={() => navigation.navigate('Account')} />;
};

export default AccountRow;
