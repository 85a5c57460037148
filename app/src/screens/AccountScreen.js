import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AddLocalSessionsSheet from '../components/account/AddLocalSessionsSheet';
import BackupOverview from '../components/account/BackupOverview';
import DeleteCloudDataSheet from '../components/account/DeleteCloudDataSheet';
import SignIn from '../components/account/SignIn';
import SignOutSheet from '../components/account/SignOutSheet';
import Button from '../components/common/Button';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import StatusPanel from '../components/common/StatusPanel';
import { LOCAL_SESSION_POLICIES } from '../config/syncModel';
import { useServices } from '../hooks/useServices';
import { selectAccount } from '../store/backup/accountSlice';
import { signOut } from '../store/backup/accountThunks';
import { selectBackupCounts } from '../store/backup/backupSelectors';

const SHEET_NAMES = { deleteCloudData: 'deleteCloudData', signOut: 'signOut' };

const AccountScreen = () => {
  const dispatch = useDispatch();
  const { backupApi } = useServices();
  const { signedIn, localSessionPolicy } = useSelector(selectAccount);
  const { localCount, unsentCount } = useSelector(selectBackupCounts);
  const [sheetName, setSheetName] = useState(null);

  // A 401 can sign the user out while a sheet is open.
  if (!signedIn && sheetName !== null) setSheetName(null);

  const closeSheet = () => setSheetName(null);

  const requestSignOut = () => {
    if (unsentCount > 0) setSheetName(SHEET_NAMES.signOut);
    else dispatch(signOut());
  };

  const renderSheet = () => {
    if (sheetName === SHEET_NAMES.deleteCloudData) return <DeleteCloudDataSheet onClose={closeSheet} />;
    if (sheetName === SHEET_NAMES.signOut) return <SignOutSheet onClose={closeSheet} />;
    if (localSessionPolicy === LOCAL_SESSION_POLICIES.ask && localCount > 0) return <AddLocalSessionsSheet localCount={localCount} />;
    return null;
  };

  const renderContent = () => {
    if (backupApi === null) {
      return (
        <StatusPanel
          icon="cloud-off"
          title="Backup is not available"
          message="This version of the app has no backup server. Your sessions stay on this phone."
        />
      );
    }
    if (!signedIn) return <SignIn />;
    return (
      <>
        <BackupOverview />
        <Button label="Sign out" variant="secondary" onPress={requestSignOut} />
        <Button
          label="Delete all cloud data"
          icon="trash-2"
          variant="dangerLink"
          style={styles.deleteButton}
          onPress={() => setSheetName(SHEET_NAMES.deleteCloudData)}
        />
      </>
    );
  };

  return (
    <ScreenFrame overlay={renderSheet()}>
      <ScreenHeader title="Account" />
      <ScreenBody>{renderContent()}</ScreenBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  deleteButton: { marginTop: 'auto' },
});

export default AccountScreen;
