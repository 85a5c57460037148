import { resumeAfterInterruption } from '../../domain/session/interruption';
import { endAtLastObservation, shouldDiscardSession } from '../../domain/session/lifecycle';
import { isInProgress } from '../../domain/session/phase';
import { setUnreadableCheckpointCount } from '../historySlice';
import { removeCheckpoint } from '../historyThunks';
import { liveActions, selectInterruptedSession, selectLiveSession } from './liveSlice';
import { discardSession, saveSessionInBackground } from './saveThunks';

const saveOrDiscardSession = (session) =>
  shouldDiscardSession(session) ? discardSession(session) : saveSessionInBackground(endAtLastObservation(session));

const compareByStartTime = (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt);

/** A checkpoint whose removal failed outlives its session's record or tombstone, and must not bring the session back. */
const listUnsavedSessions =
  () =>
  async (dispatch, _getState, { checkpointRepository, sessionRepository }) => {
    const { sessions, unreadableCount } = await checkpointRepository.listCheckpoints();
    dispatch(setUnreadableCheckpointCount(unreadableCount));

    const unsavedSessions = [];
    for (const session of sessions) {
      const record = await sessionRepository.readRecord(session.id);
      if (record === null) unsavedSessions.push(session);
      else dispatch(removeCheckpoint(session.id));
    }
    return unsavedSessions;
  };

/** Offers the latest unfinished checkpoint for resumption, unless a new session has started. All other checkpoints go to History. */
export const recoverSessions =
  () =>
  async (dispatch, getState, { diagnostics }) => {
    const unsavedSessions = await diagnostics.captureErrors('checkpoint_read_failed', () => dispatch(listUnsavedSessions()));
    if (unsavedSessions === null) return;

    const liveSession = selectLiveSession(getState());
    const sessions = unsavedSessions.filter((session) => session.id !== liveSession?.id).sort(compareByStartTime);
    const offeredSession = liveSession ? undefined : sessions.findLast(isInProgress);

    if (offeredSession) dispatch(liveActions.setInterruptedSession(offeredSession));
    sessions.filter((session) => session !== offeredSession).forEach((session) => dispatch(saveOrDiscardSession(session)));
  };

/** Returns a thunk that withdraws the offer and dispatches `createAction(interruptedSession)`. */
const resolveInterruptedSession = (createAction) => (dispatch, getState) => {
  const session = selectInterruptedSession(getState());
  if (session === null) return;
  dispatch(liveActions.setInterruptedSession(null));
  dispatch(createAction(session));
};

export const resumeInterruptedSession = () =>
  resolveInterruptedSession((session) => liveActions.loadSession(resumeAfterInterruption(session, Date.now())));

export const endInterruptedSession = () =>
  resolveInterruptedSession((session) =>
    shouldDiscardSession(session) ? discardSession(session) : liveActions.loadSession(endAtLastObservation(session))
  );

export const saveInterruptedSession = () => resolveInterruptedSession(saveOrDiscardSession);
