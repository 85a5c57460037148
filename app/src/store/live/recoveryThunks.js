import { resumeAfterInterruption } from '../../domain/session/checkpoint';
import { endSession, shouldDiscardSession } from '../../domain/session/lifecycle';
import { isRunning } from '../../domain/session/phase';
import { liveActions, selectInterruptedSession, selectLiveSession } from './liveSlice';
import { discardSession, saveSessionInBackground } from './liveThunks';

const archiveSession = (session) =>
  shouldDiscardSession(session) ? discardSession(session) : saveSessionInBackground(endSession(session));

const compareByStartTime = (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt);

/** Offers the latest unfinished checkpoint for resumption, unless a new session has started. All other checkpoints go to History. */
export const recoverSessions =
  () =>
  async (dispatch, getState, { checkpointRepository, diagnostics }) => {
    const sessions = (await diagnostics.captureErrors('checkpoint_read_failed', checkpointRepository.listCheckpoints)) ?? [];
    const offeredSession = selectLiveSession(getState()) ? undefined : sessions.sort(compareByStartTime).findLast(isRunning);

    if (offeredSession) dispatch(liveActions.setInterruptedSession(offeredSession));
    sessions.filter((session) => session !== offeredSession).forEach((session) => dispatch(archiveSession(session)));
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
    shouldDiscardSession(session) ? discardSession(session) : liveActions.loadSession(endSession(session))
  );

export const archiveInterruptedSession = () => resolveInterruptedSession(archiveSession);
