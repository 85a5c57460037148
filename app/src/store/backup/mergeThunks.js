import { TOASTS } from '../../config/toasts';
import { getDownloadChange, isUnsentNoteDeleted } from '../../domain/merge';
import { changeSessionInBatch } from '../historyWriteThunks';
import { showToast } from '../toastSlice';
import { countRestoredSession } from './backupSlice';

/** Applies a change that comes from the server, and reports its effect on the user's data. */
export const applyRemoteChange = (id, getChange) => async (dispatch) => {
  const { previousRecord, record } = await dispatch(changeSessionInBatch(id, getChange));
  if (previousRecord === null && record !== null) dispatch(countRestoredSession());
  if (isUnsentNoteDeleted(previousRecord, record)) dispatch(showToast(TOASTS.unsentNoteDeleted));
};

export const mergeRemoteSession = (remoteSession, owner) =>
  applyRemoteChange(remoteSession.record.id, (localRecord) => getDownloadChange(localRecord, remoteSession, owner));
