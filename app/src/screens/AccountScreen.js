import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import BackupOverview from '../components/account/BackupOverview';
import DeleteCloudDataSheet from '../components/account/DeleteCloudDataSheet';
import SignIn from '../components/account/SignIn';
import Button from '../components/common/Button';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import StatusPanel from '../components/common/StatusPanel';
import { useServices } from '../hooks/useServices';
import { selectIsSignedIn } from '../store/backup/accountSlice';

const AccountScreen = () => {
  const { backupApi } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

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
    if (!isSignedIn) return <SignIn />;
    return (
      <>
        <BackupOverview />
        <Button
          label="Delete all cloud data"
          icon="trash-2"
          variant="dangerLink"
          style={styles.deleteButton}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </>
    );
  };

  return (
    <ScreenFrame overlay={isConfirmingDelete && <DeleteCloudDataSheet onClose={() => setIsConfirmingDelete(false)} />}>
      <ScreenHeader title="Account" />
      <ScreenBody>{renderContent()}</ScreenBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  deleteButton: { marginTop: 'auto' },
});

export default AccountScreen;
