import { resumeAfterInterruption } from '../../domain/session/interruption';
import { endAtLastObservation, shouldDiscardSession } from '../../domain/session/lifecycle';
import { isInProgress } from '../../domain/session/phase';
import { liveActions, selectInterruptedSession, selectLiveSession } from './liveSlice';
import { discardSession, saveSessionInBackground } from './saveThunks';

const saveOrDiscardSession = (session) =>
  shouldDiscardSession(session) ? discardSession(session) : saveSessionInBackground(endAtLastObservation(session));

const compareByStartTime = (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt);

/** Offers the latest unfinished checkpoint for resumption, unless a new session has started. All other checkpoints go to History. */
export const recoverSessions =
  () =>
  async (dispatch, getState, { checkpointRepository, diagnostics }) => {
    const checkpointedSessions = (await diagnostics.captureErrors('checkpoint_read_failed', checkpointRepository.listCheckpoints)) ?? [];
    const liveSession = selectLiveSession(getState());
    const sessions = checkpointedSessions.filter((session) => session.id !== liveSession?.id).sort(compareByStartTime);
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
