import { TOASTS } from '../../config/toasts';
import { selectCurrentOwner } from '../backup/accountSlice';
import { addToHistory, deleteUnsavedSession, removeCheckpoint } from '../historyThunks';
import { showToast } from '../toastSlice';
import { liveActions } from './liveSlice';

const RETRY_INTERVAL_MS = 30000;

/** Dispatches `thunk` until it resolves with true, and shows `toast` after its first failure. */
const retryUntilSuccess = (thunk, toast) => async (dispatch) => {
  if (await dispatch(thunk)) return;
  dispatch(showToast(toast));
  const timer = setInterval(async () => {
    if (await dispatch(thunk)) clearInterval(timer);
  }, RETRY_INTERVAL_MS);
};

export const discardSession = (session) => (dispatch) => {
  const deleteThunk = deleteUnsavedSession(session);
  dispatch(liveActions.unloadSession({ sessionId: session.id, returnRouteName: session.isPractice ? 'Training' : null }));
  dispatch(retryUntilSuccess(deleteThunk, TOASTS.deleteDelayed));
};

/**
 * Moves the ended `session` to History. `options` are those of `addToHistory`.
 * On failure it resolves with false and keeps the checkpoint, which the next launch saves.
 */
export const saveSession = (session, options) => async (dispatch) => {
  const isSaved = await dispatch(addToHistory(session, options));
  if (!isSaved) return false;
  dispatch(liveActions.unloadSession({ sessionId: session.id, returnRouteName: 'History' }));
  dispatch(removeCheckpoint(session.id));
  return true;
};

/** Like `saveSession`, but unloads `session` at once. It retries until the save succeeds, because the checkpoint may have failed too. */
export const saveSessionInBackground = (session, options) => (dispatch, getState) => {
  // Another account may sign in before a retry succeeds.
  const saveThunk = saveSession(session, { owner: selectCurrentOwner(getState()), ...options });
  dispatch(liveActions.unloadSession({ sessionId: session.id, returnRouteName: null }));
  return dispatch(retryUntilSuccess(saveThunk, TOASTS.saveDelayed));
};
