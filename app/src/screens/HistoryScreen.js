import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import HistoryNotices from '../components/account/HistoryNotices';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import LoadingState from '../components/common/LoadingState';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import HistoryList from '../components/history/HistoryList';
import { selectCurrentOwner } from '../store/backup/accountSlice';
import { selectIsRestoreIncomplete } from '../store/backup/backupSelectors';
import { requestManualBackup, selectIsBackupRunning } from '../store/backup/backupSlice';
import { HISTORY_STATUSES, selectHistoryStatus, selectVisibleRecords } from '../store/historySlice';
import { loadHistory } from '../store/historyThunks';

const HistoryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const status = useSelector(selectHistoryStatus);
  const owner = useSelector(selectCurrentOwner);
  const records = useSelector(selectVisibleRecords);
  const isRestoreIncomplete = useSelector(selectIsRestoreIncomplete);
  const isBackupRunning = useSelector(selectIsBackupRunning);

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  const renderContent = () => {
    if (status === HISTORY_STATUSES.failed) {
      return (
        <EmptyState
          icon="alert-triangle"
          isWarning
          title="Could not read your history"
          message="Nothing has been deleted."
          actionLabel="Try again"
          onAction={() => dispatch(loadHistory())}
        />
      );
    }
    if (status !== HISTORY_STATUSES.loaded) return <LoadingState label="Loading history" />;
    if (records.length > 0) return <HistoryList records={records} />;
    if (isRestoreIncomplete && isBackupRunning) return <LoadingState label="Restoring sessions" />;
    if (isRestoreIncomplete) {
      return (
        <EmptyState
          icon="cloud-off"
          isWarning
          title="Could not restore your sessions"
          message="Anything you backed up is still in your account. We will try again."
          actionLabel="Try again"
          onAction={() => dispatch(requestManualBackup())}
        />
      );
    }
    return (
      <EmptyState
        icon="clock"
        title="No sessions yet"
        message="Two minutes of practice builds the rhythm. Saved sessions appear here."
        actionLabel="Open Training"
        onAction={() => navigation.navigate('Training')}
      >
        {owner === null && (
          <Button label="Sign in to restore sessions" variant="link" size="inline" onPress={() => navigation.navigate('Account')} />
        )}
      </EmptyState>
    );
  };

  return (
    <ScreenFrame>
      <ScreenHeader title="History" />
      <HistoryNotices />
      {renderContent()}
    </ScreenFrame>
  );
};

export default HistoryScreen;
