import { createSession } from '../../domain/session/lifecycle';
import { PUSH_STEP_INDEX } from '../../domain/session/narration';
import { addToHistory } from '../historyThunks';
import { selectSettings } from '../settingsSlice';
import { liveActions, selectIsSessionRunning, selectLiveSession } from './liveSlice';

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
    diagnostics.runGuarded('checkpoint_write_failed', () => checkpointRepository.removeCheckpoint(session));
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

/** Starts a new session for the same person at the push step, and saves the ended one in the background. */
export const restartSession = () => (dispatch, getState) => {
  const endedSession = selectLiveSession(getState());
  if (endedSession.status !== 'ended') return;
  dispatch(startSession(endedSession));
  dispatch(liveActions.setInputMode(endedSession.inputMode));
  dispatch(liveActions.showStep(PUSH_STEP_INDEX));
  dispatch(saveSession(endedSession));
};
