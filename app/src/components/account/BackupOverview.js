import { useDispatch, useSelector } from 'react-redux';
import { BACKUP_STATUSES, LOCAL_SESSION_POLICIES } from '../../config/syncModel';
import { capitalize, formatCount } from '../../helpers/format';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectAccount, setLocalSessionPolicy } from '../../store/backup/accountSlice';
import { selectBackupCounts, selectIsRestoreIncomplete } from '../../store/backup/backupSelectors';
import { requestManualBackup, selectBackup } from '../../store/backup/backupSlice';
import { selectHiddenCount } from '../../store/historySlice';
import { selectSettings } from '../../store/settingsSlice';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import StatusPanel from '../common/StatusPanel';
import ActionNotice from './ActionNotice';
import { getBackupHeadline } from './backupHeadlines';
import HiddenSessionsNotice from './HiddenSessionsNotice';

const BackupOverview = () => {
  const dispatch = useDispatch();
  const { formatDateTime } = useDateFormatter();
  const account = useSelector(selectAccount);
  const { lastBackupAt } = useSelector(selectSettings);
  const { status, restoredCount, isDeletingCloudData } = useSelector(selectBackup);
  const counts = useSelector(selectBackupCounts);
  const hiddenCount = useSelector(selectHiddenCount);
  const isRestoreIncomplete = useSelector(selectIsRestoreIncomplete);

  const isRunning = status === BACKUP_STATUSES.running;
  const isDeletionUnconfirmed = account.isDeletionUnconfirmed && !isDeletingCloudData;
  const { advice, ...headline } = getBackupHeadline({ status, counts, hiddenCount, isDeletionUnconfirmed, isRestoreIncomplete });
  const isTotalUnknown = isRestoreIncomplete && counts.missingCount === 0 && !isRunning;
  const progressText = isTotalUnknown || isDeletionUnconfirmed ? 'Not known yet' : `${counts.syncedCount} of ${counts.totalCount}`;

  return (
    <>
      <StatusPanel message={account.email} {...headline} />
      {advice && <Notice tone="warning" message={advice} />}
      <RowGroup>
        <ListRow icon="clock" title="Last backup" value={lastBackupAt ? capitalize(formatDateTime(lastBackupAt)) : 'Not yet'} />
        <ListRow icon="layers" title="Sessions synced" value={progressText} />
        {restoredCount > 0 && <ListRow icon="download-cloud" title="Restored" value={formatCount(restoredCount, 'session')} />}
      </RowGroup>
      <HiddenSessionsNotice />
      {counts.localCount > 0 && (
        <ActionNotice
          tone="info"
          message={`This backup leaves out ${formatCount(counts.localCount, 'session')} kept only on this phone.`}
          actionLabel="Add to backup"
          onAction={() => dispatch(setLocalSessionPolicy(LOCAL_SESSION_POLICIES.ask))}
        />
      )}
      <Button label="Back up now" icon="refresh-cw" isBusy={isRunning} onPress={() => dispatch(requestManualBackup())} />
    </>
  );
};

export default BackupOverview;
