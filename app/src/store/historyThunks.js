import { sanitizeNote } from '../domain/note';
import { createSessionReport } from '../domain/session/report';
import { createSavedRecord, createTombstone, editNote, removeUnsavedNote } from '../domain/sessionRecord';
import { createWrite, NO_CHANGE, REMOVAL } from '../domain/storageChange';
import { isOwnedByOtherEmail } from '../domain/sync';
import { selectCurrentOwner } from './backup/accountSlice';
import { requestBackup } from './backup/backupSlice';
import { HISTORY_STATUSES, selectHistoryStatus, setAllRecords, setHistoryStatus } from './historySlice';
import { changeSession } from './historyWriteThunks';

/** Reads the records once per launch. After that, each write keeps the slice current. */
export const loadHistory =
  () =>
  async (dispatch, getState, { diagnostics, sessionRepository }) => {
    if (selectHistoryStatus(getState()) === HISTORY_STATUSES.loaded) return;
    dispatch(setHistoryStatus(HISTORY_STATUSES.loading));
    const result = await diagnostics.captureErrors('history_read_failed', sessionRepository.listRecords);
    dispatch(result ? setAllRecords(result) : setHistoryStatus(HISTORY_STATUSES.failed));
  };

/** Resolves with null if the events are missing or unreadable, also after an I/O error. */
export const readStoredEvents =
  (id) =>
  (_dispatch, _getState, { diagnostics, sessionRepository }) =>
    diagnostics.captureErrors('history_read_failed', () => sessionRepository.readEvents(id));

/** Resolves with false if the removal failed. */
export const removeCheckpoint =
  (sessionId) =>
  async (_dispatch, _getState, { checkpointRepository, diagnostics }) => {
    try {
      await checkpointRepository.removeCheckpoint(sessionId);
      return true;
    } catch (error) {
      diagnostics.reportError('checkpoint_write_failed', error);
      return false;
    }
  };

/** Applies `getChange` and requests a backup. Resolves with false if the write failed. */
const commitUserChange =
  (id, getChange) =>
  async (dispatch, _getState, { diagnostics }) => {
    try {
      await dispatch(changeSession(id, getChange));
    } catch (error) {
      diagnostics.reportError('session_write_failed', error);
      return false;
    }
    dispatch(requestBackup());
    return true;
  };

/** Like `commitUserChange`, but changes nothing if the session is deleted, or hidden from the current account. */
const changeVisibleSession = (id, getChange) => (dispatch, getState) => {
  const isVisible = (record) => record !== null && !record.deleted && !isOwnedByOtherEmail(record, selectCurrentOwner(getState()));
  const getCheckedChange = (record) => (isVisible(record) ? getChange(record) : NO_CHANGE);
  return dispatch(commitUserChange(id, getCheckedChange));
};

/** Saves the ended live `session` for `owner`, by default the current account. A repeated call changes nothing. */
export const addToHistory = (session, options) => (dispatch, getState) => {
  const { owner = selectCurrentOwner(getState()) } = options ?? {};
  const report = createSessionReport(session);
  const record = createSavedRecord(report.record, { owner, nowMs: Date.now(), draftNote: session.note });
  const getChange = (storedRecord) => (storedRecord ? NO_CHANGE : createWrite(record, report.events));
  return dispatch(commitUserChange(session.id, getChange));
};

export const saveNote = (id, note) =>
  changeVisibleSession(id, (record) => {
    const editedRecord = editNote(record, sanitizeNote(note), Date.now());
    return createWrite(editedRecord);
  });

export const dismissUnsavedNote = (id, text) => changeVisibleSession(id, (record) => createWrite(removeUnsavedNote(record, text)));

/** Leaves a tombstone if the server or a checkpoint may still hold the session, so that neither can bring it back. */
export const deleteSession = (id) => async (dispatch) => {
  const isCheckpointRemoved = await dispatch(removeCheckpoint(id));
  const getChange = (record) => {
    const needsTombstone = Boolean(record.owner) || !isCheckpointRemoved;
    return needsTombstone ? createWrite(createTombstone(record, Date.now())) : REMOVAL;
  };
  return dispatch(changeVisibleSession(id, getChange));
};

/** Removes the checkpoint of the unsaved live `session`, or else hides it behind a tombstone. Resolves with false if both failed. */
export const deleteUnsavedSession = (session) => async (dispatch) => {
  if (await dispatch(removeCheckpoint(session.id))) return true;

  const report = createSessionReport(session);
  const record = createSavedRecord(report.record, { owner: null, nowMs: Date.now() });
  const tombstone = createTombstone(record, Date.now());
  return dispatch(commitUserChange(session.id, () => createWrite(tombstone)));
};
