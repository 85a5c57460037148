import { TOASTS } from '../../config/toasts';
import { addToHistory } from '../historyThunks';
import { showToast } from '../toastSlice';
import { liveActions } from './liveSlice';

const SAVE_RETRY_INTERVAL_MS = 30000;

/** Removes `session` from the store and removes its checkpoint. */
const closeSession =
  (session, returnRouteName) =>
  (dispatch, _getState, { checkpointRepository, diagnostics }) => {
    dispatch(liveActions.unloadSession({ sessionId: session.id, returnRouteName }));
    diagnostics.captureErrors('checkpoint_write_failed', () => checkpointRepository.removeCheckpoint(session));
  };

export const discardSession = (session) => closeSession(session, session.isPractice ? 'Training' : null);

/** Moves the ended `session` to History. On failure it resolves with false and keeps the checkpoint, which the next launch saves. */
export const saveSession = (session) => async (dispatch) => {
  const isSaved = await dispatch(addToHistory(session));
  if (isSaved) dispatch(closeSession(session, 'History'));
  return isSaved;
};

/** Takes the ended `session` off the screen and saves it. It retries until the save succeeds, because the checkpoint may have failed too. */
export const saveSessionInBackground = (session) => async (dispatch) => {
  dispatch(liveActions.unloadSession({ sessionId: session.id, returnRouteName: null }));
  if (await dispatch(saveSession(session))) return;
  dispatch(showToast(TOASTS.saveDelayed));
  const timer = setInterval(async () => {
    if (await dispatch(saveSession(session))) clearInterval(timer);
  }, SAVE_RETRY_INTERVAL_MS);
};
