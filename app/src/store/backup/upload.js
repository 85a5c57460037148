import { getOwnerChange, getUploadChange, getUploadFailureChange, isClaimableBy, listUploadQueue } from '../../domain/sync';
import { selectAllRecords, selectRecord } from '../historySlice';
import { changeExistingSession } from '../historyThunks';

/** Ownership is stored before the first upload, so that a session never reaches two accounts. */
const claimLocalSessions =
  ({ owner, isCancelled }) =>
  async (dispatch, getState) => {
    for (const { id } of selectAllRecords(getState()).filter((record) => isClaimableBy(record, owner))) {
      if (isCancelled()) return;
      await dispatch(changeExistingSession(id, (record) => getOwnerChange(record, owner)));
    }
  };

const uploadSession =
  (id, token) =>
  async (dispatch, getState, { backupApi, diagnostics, sessionRepository }) => {
    const storedEvents = await diagnostics.captureErrors('history_read_failed', () => sessionRepository.readEvents(id));
    const uploadedRecord = selectRecord(getState(), id);
    const events = uploadedRecord.deleted ? [] : storedEvents;
    const markFailed = (rejection) =>
      dispatch(changeExistingSession(id, (record) => getUploadFailureChange(record, uploadedRecord, rejection)));

    // An upload without the events would erase the server's intact copy of them.
    if (events === null) {
      await markFailed({ code: 'events_unreadable', field: null });
      return;
    }

    try {
      const winner = await backupApi.putSession(token, { record: uploadedRecord, events });
      await dispatch(changeExistingSession(id, (record) => getUploadChange(record, uploadedRecord, winner)));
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
  await dispatch(claimLocalSessions(run));
  for (const { id } of listUploadQueue(selectAllRecords(getState()), run.owner)) {
    if (run.isCancelled()) return;
    await dispatch(uploadSession(id, run.token));
  }
};
