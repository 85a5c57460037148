import { createSelector } from '@reduxjs/toolkit';
import { REJECTION_CODES } from '../../config/syncModel';
import { isOwnedBy, isSynced, shouldAddToAccount } from '../../domain/sync';
import { selectAllRecords, selectRecordsById, selectUnreadableIds } from '../historySlice';
import { selectAccount, selectCurrentOwner, selectIncludesLocalSessions, selectIsSignedIn } from './accountSlice';

const countUndeleted = (records) => records.filter((record) => !record.deleted).length;

/** Counts the sessions that the server is known to hold and the phone has not restored yet. */
const selectMissingCount = createSelector(
  [(state) => state.backup.missingIds, selectRecordsById],
  (missingIds, recordsById) => missingIds.filter((id) => !(id in recordsById)).length
);

/** Counts the sessions of the current account. `unsentCount` includes deletions, and `localCount` is what the account leaves out. */
export const selectBackupCounts = createSelector(
  [selectAllRecords, selectCurrentOwner, selectIncludesLocalSessions, selectUnreadableIds, selectMissingCount],
  (records, owner, includesLocalSessions, unreadableIds, missingCount) => {
    const isInAccount = (record) => isOwnedBy(record, owner) || shouldAddToAccount(record, owner, { includesLocalSessions });
    const accountRecords = owner ? records.filter(isInAccount) : [];
    const syncedRecords = accountRecords.filter((record) => isOwnedBy(record, owner) && isSynced(record));
    const localRecords = includesLocalSessions ? [] : records.filter((record) => !record.owner);
    return {
      totalCount: countUndeleted(accountRecords) + unreadableIds.length + missingCount,
      syncedCount: countUndeleted(syncedRecords),
      unsentCount: accountRecords.length - syncedRecords.length,
      localCount: countUndeleted(localRecords),
      overQuotaCount: accountRecords.filter((record) => record.rejection?.code === REJECTION_CODES.quotaExceeded).length,
      missingCount,
    };
  }
);

export const selectIsRestoreIncomplete = (state) =>
  selectIsSignedIn(state) && (selectAccount(state).hasPendingDownloads || selectMissingCount(state) > 0);
