import { getRequeueChange, getSyncStatus } from '../../domain/sync';
import { selectHistoryStatus } from '../historySlice';
import { changeMatchingSessions, loadHistory } from '../historyThunks';
import { updateSettings } from '../settingsSlice';
import { expireAccount, selectOwner } from './accountSlice';
import { finishBackupRun, requestBackup, selectBackupCounts, startBackupRun } from './backupSlice';
import { downloadSessions } from './download';
import { readUserToken } from './storedToken';
import { uploadSessions } from './upload';

const syncSessions =
  (isCancelled) =>
  async (dispatch, getState, { tokenStore }) => {
    const owner = selectOwner(getState());
    const run = { owner, token: await readUserToken(tokenStore, owner.userId), isCancelled };
    if (isCancelled()) return;
    if (run.token === null) {
      dispatch(expireAccount());
      return;
    }

    await dispatch(loadHistory());
    if (selectHistoryStatus(getState()) !== 'loaded') throw new Error('The session records could not be read');

    try {
      await dispatch(uploadSessions(run));
    } finally {
      // A session whose upload keeps failing must not block the restore.
      await dispatch(downloadSessions(run));
    }
    const isComplete = !isCancelled() && selectBackupCounts(getState()).unsyncedCount === 0;
    if (isComplete) dispatch(updateSettings({ lastBackupAt: new Date().toISOString() }));
  };

/** Uploads and then downloads, until `isCancelled()` returns true. Resolves with false if the run should be retried. */
export const runBackup =
  (isCancelled) =>
  async (dispatch, _getState, { diagnostics }) => {
    dispatch(startBackupRun());
    try {
      await dispatch(syncSessions(isCancelled));
      dispatch(finishBackupRun('idle'));
      return true;
    } catch (error) {
      if (error.isUnauthorized && !isCancelled()) dispatch(expireAccount());
      if (!error.isUnreachable) diagnostics.reportError('backup_failed', error);
      dispatch(finishBackupRun(error.isUnreachable ? 'unreachable' : 'failed'));
      return false;
    }
  };

/** Unlike an automatic run, a manual one also retries rejected sessions. */
export const requestManualBackup = () => async (dispatch) => {
  const isRejected = (record) => getSyncStatus(record) === 'rejected';
  await dispatch(changeMatchingSessions(isRejected, (record) => getRequeueChange(record, Date.now())));
  dispatch(requestBackup());
};
