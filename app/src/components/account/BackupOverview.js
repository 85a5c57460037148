import { useDispatch, useSelector } from 'react-redux';
import { capitalize, formatCount } from '../../helpers/format';
import { useServices } from '../../hooks/useServices';
import { selectAccount } from '../../store/backup/accountSlice';
import { signOut } from '../../store/backup/accountThunks';
import { selectBackup, selectBackupCounts } from '../../store/backup/backupSlice';
import { requestManualBackup } from '../../store/backup/backupThunks';
import { selectSettings } from '../../store/settingsSlice';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import StatusPanel from '../common/StatusPanel';

const HEADLINES = {
  running: { icon: 'refresh-cw', title: 'Backing up…' },
  unreachable: {
    icon: 'wifi-off',
    title: 'Waiting for a connection',
    isWarning: true,
    advice: 'Could not reach the server. We will try again.',
  },
  failed: {
    icon: 'cloud-off',
    title: 'Backup failed',
    isWarning: true,
    advice: 'Nothing has been lost. We will try again.',
  },
  incomplete: {
    icon: 'cloud-off',
    title: 'Backup incomplete',
    isWarning: true,
    advice: 'A session or a deletion is not backed up. Check History and this phone’s clock, then try again.',
  },
  idle: { icon: 'cloud-check-outline', title: 'Everything is backed up' },
};

const BackupOverview = () => {
  const dispatch = useDispatch();
  const { formatDateTime } = useServices().dateFormatter;
  const { email } = useSelector(selectAccount);
  const { lastBackupAt } = useSelector(selectSettings);
  const { status, restoredCount } = useSelector(selectBackup);
  const { totalCount, syncedCount, unsyncedCount, otherAccountCount } = useSelector(selectBackupCounts);
  const isIncomplete = unsyncedCount > 0 || syncedCount < totalCount;
  const { advice, ...headline } = HEADLINES[status === 'idle' && isIncomplete ? 'incomplete' : status];

  return (
    <>
      <StatusPanel message={email} {...headline} />
      {advice && <Notice tone="warning" message={advice} />}
      <RowGroup>
        <ListRow icon="clock" title="Last backup" value={lastBackupAt ? capitalize(formatDateTime(lastBackupAt)) : 'Not yet'} />
        <ListRow icon="layers" title="Sessions backed up" value={`${syncedCount} of ${totalCount}`} />
        {restoredCount > 0 && <ListRow icon="download-cloud" title="Restored" value={formatCount(restoredCount, 'session')} />}
      </RowGroup>
      {otherAccountCount > 0 && (
        <Notice
          tone="info"
          message={`This backup leaves out ${formatCount(otherAccountCount, 'session')} from another account on this phone.`}
        />
      )}
      <Button label="Back up now" icon="refresh-cw" isBusy={status === 'running'} onPress={() => dispatch(requestManualBackup())} />
      <Button label="Sign out" variant="secondary" onPress={() => dispatch(signOut())} />
    </>
  );
};

export default BackupOverview;
