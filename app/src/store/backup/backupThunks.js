import { TaskAbortError } from '@reduxjs/toolkit';
import { BACKUP_STATUSES } from '../../config/syncModel';
import { HISTORY_STATUSES, selectAllRecords, selectHistoryStatus } from '../historySlice';
import { loadHistory } from '../historyThunks';
import { flushChangedRecords } from '../historyWriteThunks';
import { updateSettings } from '../settingsSlice';
import { addKnownUserIds, expireAccount, selectOwner } from './accountSlice';
import { selectBackupCounts } from './backupSelectors';
import { finishBackupRun, finishRepair, selectBackup, startBackupRun } from './backupSlice';
import { handleAcceptedToken, handleRejectedToken } from './cloudDeletionThunks';
import { downloadSessions } from './download';
import { addSessionsToAccount, queueDamagedSessions, queueRejectedSessions } from './queueThunks';
import { readUserToken } from './storedToken';
import { uploadSessions } from './upload';

/**
 * @typedef {object} BackupRun
 * @property {{ userId: string, email: string }} owner
 * @property {string} token
 * @property {() => void} throwIfCanceled Call it after waiting, because another account may have signed in since.
 */

/** Storage format 1 kept no list of earlier accounts, so only their records identify them. */
const registerRecordOwners = () => (dispatch, getState) => {
  const ownerIds = selectAllRecords(getState()).map((record) => record.owner?.userId);
  dispatch(addKnownUserIds(ownerIds.filter(Boolean)));
};

const fillUploadQueue = (run) => async (dispatch, getState) => {
  await dispatch(addSessionsToAccount(run.owner));
  if (!selectBackup(getState()).isRepairDue) return;

  await dispatch(queueRejectedSessions(run.owner));
  await dispatch(queueDamagedSessions(run));
  run.throwIfCanceled();
  dispatch(finishRepair());
};

const transferSessions = (run) => async (dispatch) => {
  try {
    await dispatch(uploadSessions(run));
  } catch (error) {
    // A session whose upload keeps failing must not block the restore.
    if (!error.isUnauthorized && !error.retryAfterSec) await dispatch(downloadSessions(run));
    throw error;
  }
  await dispatch(downloadSessions(run));
  // The download queues the sessions that the server has lost.
  await dispatch(uploadSessions(run));
};

const syncAccount =
  (signal) =>
  async (dispatch, getState, { tokenStore }) => {
    const throwIfCanceled = () => {
      if (signal.aborted) throw new TaskAbortError('canceled');
    };

    const owner = selectOwner(getState());
    const token = await readUserToken(tokenStore, owner.userId);
    await dispatch(loadHistory());
    throwIfCanceled();
    if (token === null) {
      dispatch(expireAccount());
      return;
    }
    if (selectHistoryStatus(getState()) !== HISTORY_STATUSES.loaded) throw new Error('The session records could not be read');

    const run = { owner, token, throwIfCanceled };
    dispatch(registerRecordOwners());
    await dispatch(fillUploadQueue(run));
    await dispatch(transferSessions(run));
    throwIfCanceled();

    dispatch(handleAcceptedToken());
    const { unsentCount } = selectBackupCounts(getState());
    if (unsentCount === 0) dispatch(updateSettings({ lastBackupAt: new Date().toISOString() }));
  };

/** Uploads and downloads until the AbortSignal `signal` aborts. Resolves with `{ shouldRetry, retryAfterSec }`. */
export const runBackup =
  (signal) =>
  async (dispatch, _getState, { diagnostics }) => {
    let status = BACKUP_STATUSES.idle;
    dispatch(startBackupRun());
    try {
      await dispatch(syncAccount(signal));
      return { shouldRetry: false, retryAfterSec: 0 };
    } catch (error) {
      if (error instanceof TaskAbortError) return { shouldRetry: false, retryAfterSec: 0 };
      if (error.isUnauthorized && !signal.aborted) await dispatch(handleRejectedToken());
      if (!error.isUnreachable) diagnostics.reportError('backup_failed', error);
      status = error.isUnreachable ? BACKUP_STATUSES.unreachable : BACKUP_STATUSES.failed;
      return { shouldRetry: true, retryAfterSec: error.retryAfterSec ?? 0 };
    } finally {
      dispatch(flushChangedRecords());
      dispatch(finishBackupRun(status));
    }
  };
