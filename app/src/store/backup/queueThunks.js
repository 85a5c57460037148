/* The steps that add sessions to the upload queue during a backup run. */
import { SYNC_STATUSES } from '../../config/syncModel';
import { assignOwner, requeueRejectedRecord } from '../../domain/sessionRecord';
import { getSyncStatus, isOwnedBy, isSynced, shouldAddToAccount } from '../../domain/sync';
import { selectAllRecords } from '../historySlice';
import { readStoredEvents } from '../historyThunks';
import { updateMatchingRecords } from '../historyWriteThunks';
import { selectIncludesLocalSessions } from './accountSlice';

export const queueMatchingRecords = (isMatch, owner) => updateMatchingRecords(isMatch, (record) => assignOwner(record, owner));

/** Ownership is stored before the first upload, so that a session never reaches two accounts. */
export const addSessionsToAccount = (owner) => (dispatch, getState) => {
  const includesLocalSessions = selectIncludesLocalSessions(getState());
  const shouldAdd = (record) => shouldAddToAccount(record, owner, { includesLocalSessions });
  return dispatch(queueMatchingRecords(shouldAdd, owner));
};

export const queueRejectedSessions = (owner) => {
  const isRejected = (record) => isOwnedBy(record, owner) && getSyncStatus(record) === SYNC_STATUSES.rejected;
  return updateMatchingRecords(isRejected, (record) => requeueRejectedRecord(record, Date.now()));
};

/** Reads the events of every synced session, and queues those that are unreadable, because the upload repairs them. */
export const queueDamagedSessions = (run) => async (dispatch, getState) => {
  const records = selectAllRecords(getState()).filter((record) => isOwnedBy(record, run.owner) && isSynced(record) && !record.deleted);
  const damagedIds = new Set();
  for (const { id } of records) {
    const events = await dispatch(readStoredEvents(id));
    run.throwIfCanceled();
    if (events === null) damagedIds.add(id);
  }
  await dispatch(queueMatchingRecords((record) => damagedIds.has(record.id), run.owner));
};
