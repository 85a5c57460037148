import { sanitizeNote } from '../domain/note';
import { createSessionReport } from '../domain/session/report';
import { createSavedRecord, editSessionRecord } from '../domain/sessionRecord';
import { getDeletionChange } from '../domain/sync';
import { selectOwner } from './backup/accountSlice';
import { requestBackup } from './backup/backupSlice';
import { removeRecord, selectAllRecords, selectHistoryStatus, setAllRecords, setHistoryStatus, setRecord } from './historySlice';

/** Reads the records once per launch. After that, `changeSession` keeps the slice current. */
export const loadHistory =
  () =>
  async (dispatch, getState, { diagnostics, sessionRepository }) => {
    if (selectHistoryStatus(getState()) === 'loaded') return;
    dispatch(setHistoryStatus('loading'));
    const result = await diagnostics.captureErrors('history_read_failed', sessionRepository.listRecords);
    dispatch(result ? setAllRecords(result) : setHistoryStatus('failed'));
  };

/** Calls `changeSession` of the session repository and mirrors the result in the slice. */
export const changeSession =
  (id, getChange) =>
  async (dispatch, _getState, { sessionRepository }) => {
    const record = await sessionRepository.changeSession(id, getChange);
    dispatch(record ? setRecord(record) : removeRecord(id));
  };

/** Like `changeSession`, but does nothing if the session no longer exists. */
export const changeExistingSession = (id, getChange) => changeSession(id, (record) => record && getChange(record));

/** Applies `getChange` to each loaded session for which `isMatch(record)` is true. A failed write is reported and does not reject. */
export const changeMatchingSessions =
  (isMatch, getChange) =>
  (dispatch, getState, { diagnostics }) => {
    const records = selectAllRecords(getState()).filter(isMatch);
    return diagnostics.captureErrors('session_write_failed', () =>
      Promise.all(records.map(({ id }) => dispatch(changeExistingSession(id, getChange))))
    );
  };

/** Dispatches `changeThunk` and requests a backup. Resolves with false if the write failed. */
const commitUserChange =
  (changeThunk) =>
  async (dispatch, _getState, { diagnostics }) => {
    try {
      await dispatch(changeThunk);
    } catch (error) {
      diagnostics.reportError('session_write_failed', error);
      return false;
    }
    dispatch(requestBackup());
    return true;
  };

/** Saves the ended live `session`. It is idempotent, because a kill after the save leaves the checkpoint to be saved again. */
export const addToHistory = (session) => (dispatch, getState) => {
  const report = createSessionReport(session);
  const record = createSavedRecord(report.record, { owner: selectOwner(getState()), nowMs: Date.now() });
  const getChange = (storedRecord) => (storedRecord ? null : { record, events: report.events });
  return dispatch(commitUserChange(changeSession(session.id, getChange)));
};

export const saveNote = (id, note) =>
  commitUserChange(
    changeExistingSession(id, (record) => ({ record: editSessionRecord(record, { note: sanitizeNote(note) }, Date.now()) }))
  );

export const deleteSession = (id) => commitUserChange(changeExistingSession(id, (record) => getDeletionChange(record, Date.now())));
