import { BACKUP_STATUSES } from '../../config/syncModel';

const createWarning = (icon, title, advice) => ({ icon, title, advice, isWarning: true });

const HEADLINES = {
  running: { icon: 'refresh-cw', title: 'Backing up…' },
  restoring: { icon: 'download-cloud', title: 'Restoring…' },
  complete: { icon: 'cloud-check-outline', title: 'Everything is backed up' },
  accountComplete: { icon: 'cloud-check-outline', title: 'This account is backed up' },
  unreachable: createWarning('wifi-off', 'Waiting for a connection', 'Could not reach the server. We will try again.'),
  failed: createWarning('cloud-off', 'Backup failed', 'Nothing has been lost. We will try again.'),
  incomplete: createWarning(
    'cloud-off',
    'Backup incomplete',
    'A session or a deletion is not backed up. Check History and this phone’s clock, then try again.'
  ),
  quotaExceeded: createWarning('cloud-off', 'Your backup is full', 'Delete sessions that you no longer need, then tap “Back up now”.'),
  deletionUnconfirmed: createWarning(
    'help-circle',
    'Deletion not confirmed',
    'Your cloud data may or may not be deleted. We will keep checking with the server.'
  ),
};

/** Returns the props of the StatusPanel, and `advice` if something is wrong. `counts` is the result of `selectBackupCounts`. */
export const getBackupHeadline = ({ status, counts, hiddenCount, isDeletionUnconfirmed, isRestoreIncomplete }) => {
  if (isDeletionUnconfirmed) return HEADLINES.deletionUnconfirmed;
  if (status === BACKUP_STATUSES.running) return counts.missingCount > 0 ? HEADLINES.restoring : HEADLINES.running;
  if (status === BACKUP_STATUSES.unreachable) return HEADLINES.unreachable;
  if (status === BACKUP_STATUSES.failed) return HEADLINES.failed;
  if (counts.overQuotaCount > 0) return HEADLINES.quotaExceeded;
  if (isRestoreIncomplete || counts.unsentCount > 0 || counts.syncedCount < counts.totalCount) return HEADLINES.incomplete;
  return counts.localCount + hiddenCount > 0 ? HEADLINES.accountComplete : HEADLINES.complete;
};
