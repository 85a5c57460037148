import { REJECTION_CODES } from '../../config/syncModel';
import { getUploadChange, getUploadFailureChange } from '../../domain/merge';
import { createWrite, NO_CHANGE } from '../../domain/storageChange';
import { listUploadQueue } from '../../domain/sync';
import { selectAllRecords, selectStoredRecord } from '../historySlice';
import { readStoredEvents } from '../historyThunks';
import { changeSessionInBatch, flushChangedRecords } from '../historyWriteThunks';
import { applyRemoteChange } from './mergeThunks';

/** Resolves with the events of session `id`. Unreadable events are repaired from the backup, or are null if it has none. */
const readOrRepairEvents =
  (id, token) =>
  async (dispatch, _getState, { backupApi }) => {
    const storedEvents = await dispatch(readStoredEvents(id));
    if (storedEvents !== null) return storedEvents;

    const remoteSession = await backupApi.getSession(token, id);
    if (remoteSession === null || remoteSession.record.deleted) return null;
    await dispatch(changeSessionInBatch(id, (record) => (record ? createWrite(record, remoteSession.events) : NO_CHANGE)));
    return remoteSession.events;
  };

/** Resolves with the `rejection` that prevents the backup of `uploadedRecord`, or with null. */
const sendSession =
  (uploadedRecord, token) =>
  async (dispatch, _getState, { backupApi }) => {
    const { id, deleted } = uploadedRecord;
    const events = deleted ? [] : await dispatch(readOrRepairEvents(id, token));
    if (events === null) return { code: REJECTION_CODES.eventsUnreadable, field: null };

    const { isApplied, conflictingSession } = await backupApi.putSession(token, { record: uploadedRecord, events });
    if (!isApplied && conflictingSession === null) return { code: REJECTION_CODES.unsupportedFormat, field: null };

    await dispatch(applyRemoteChange(id, (record) => getUploadChange(record, uploadedRecord, conflictingSession)));
    return null;
  };

const uploadSession =
  (id, token) =>
  async (dispatch, getState, { diagnostics }) => {
    const uploadedRecord = selectStoredRecord(getState(), id);
    const markFailed = (rejection) =>
      dispatch(changeSessionInBatch(id, (record) => getUploadFailureChange(record, uploadedRecord, rejection)));

    try {
      const rejection = await dispatch(sendSession(uploadedRecord, token));
      if (rejection) await markFailed(rejection);
    } catch (error) {
      if (error.isValidationError) {
        diagnostics.reportError('backup_rejected', error);
        await markFailed({ code: error.code, field: error.field });
        return;
      }
      if (!error.isUnauthorized) await markFailed(null);
      throw error;
    }
  };

/** Uploads the queue of the backup `run`. Rejects at the first failure that is not a validation error. */
export const uploadSessions = (run) => async (dispatch, getState) => {
  dispatch(flushChangedRecords());
  const records = selectAllRecords(getState());
  for (const { id } of listUploadQueue(records, run.owner)) {
    run.throwIfCanceled();
    await dispatch(uploadSession(id, run.token));
  }
  dispatch(flushChangedRecords());
};
