import { createFollowUpSession, createSession } from '../../domain/session/lifecycle';
import { addToHistory } from '../historyThunks';
import { selectSettings } from '../settingsSlice';
import { showToast } from '../toastSlice';
import { liveActions, selectIsSessionRunning, selectLiveSession } from './liveSlice';

const SAVE_RETRY_INTERVAL_MS = 30000;

/** Does nothing if a session is running, so that a double tap starts one session. */
export const startSession =
  ({ ageGroup, rescuers, isPractice }) =>
  (dispatch, getState, { createUuid }) => {
    if (selectIsSessionRunning(getState())) return;
    const { defaultInput: inputMode, defaultView: viewMode } = selectSettings(getState());
    const startedAt = new Date().toISOString();
    dispatch(liveActions.loadSession(createSession({ id: createUuid(), startedAt, ageGroup, rescuers, isPractice, inputMode, viewMode })));
  };

/** Removes `session` from the store and removes its checkpoint. */
const closeSession =
  (session, { isSaved }) =>
  (dispatch, _getState, { checkpointRepository, diagnostics }) => {
    dispatch(liveActions.unloadSession({ sessionId: session.id, isSaved }));
    diagnostics.captureErrors('checkpoint_write_failed', () => checkpointRepository.removeCheckpoint(session));
  };

export const discardSession = (session) => closeSession(session, { isSaved: false });

export const discardLiveSession = () => (dispatch, getState) => {
  const session = selectLiveSession(getState());
  if (session) dispatch(discardSession(session));
};

/** Moves the ended `session` to History. On failure it resolves with false and keeps the checkpoint, which the next launch saves. */
export const saveSession = (session) => async (dispatch) => {
  const isSaved = await dispatch(addToHistory(session));
  if (isSaved) dispatch(closeSession(session, { isSaved }));
  return isSaved;
};

/** Saves a session that no screen shows any more. It retries until the save succeeds, because the checkpoint may have failed too. */
export const saveSessionInBackground = (session) => async (dispatch) => {
  if (await dispatch(saveSession(session))) return;
  dispatch(showToast('Could not save the last session yet. We will keep trying.'));
  const timer = setInterval(async () => {
    if (await dispatch(saveSession(session))) clearInterval(timer);
  }, SAVE_RETRY_INTERVAL_MS);
};

export const restartSession =
  () =>
  (dispatch, getState, { createUuid }) => {
    const endedSession = selectLiveSession(getState());
    if (endedSession.status !== 'ended') return;
    dispatch(liveActions.loadSession(createFollowUpSession(endedSession, { id: createUuid(), startedAt: new Date().toISOString() })));
    dispatch(saveSessionInBackground(endedSession));
  };
