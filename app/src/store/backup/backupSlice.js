import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { isClaimableBy, isOwnedBy } from '../../domain/sync';
import { selectAllRecords, selectUnreadableCount } from '../historySlice';
import { selectOwner } from './accountSlice';

/** Starts a backup run as soon as one is allowed. */
export const requestBackup = createAction('backup/requestBackup');

/** `status` is 'running' or the outcome of the last run: 'idle', 'unreachable' or 'failed'. */
const backupSlice = createSlice({
  name: 'backup',
  initialState: { status: 'idle', restoredCount: 0 },
  reducers: {
    startBackupRun: () => ({ status: 'running', restoredCount: 0 }),
    countRestoredSession(state) {
      state.restoredCount += 1;
    },
    finishBackupRun(state, { payload: status }) {
      state.status = status;
    },
  },
});

export const backupReducer = backupSlice.reducer;
export const { startBackupRun, countRestoredSession, finishBackupRun } = backupSlice.actions;

export const selectBackup = (state) => state.backup;

/** Counts the phone's sessions for the signed-in account. `unsyncedCount` includes deletions that are still to be uploaded. */
export const selectBackupCounts = createSelector(
  [selectAllRecords, selectOwner, selectUnreadableCount],
  (records, owner, unreadableCount) => {
    const accountRecords = owner ? records.filter((record) => isOwnedBy(record, owner) || isClaimableBy(record, owner)) : [];
    const countVisible = (someRecords) => someRecords.filter((record) => !record.deleted).length;
    const syncedCount = accountRecords.filter((record) => record.syncState === 'synced').length;
    return {
      totalCount: countVisible(accountRecords) + unreadableCount,
      syncedCount,
      unsyncedCount: accountRecords.length - syncedCount,
      otherAccountCount: countVisible(records) - countVisible(accountRecords),
    };
  }
);
