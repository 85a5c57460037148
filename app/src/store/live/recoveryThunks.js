import { resumeAfterInterruption } from '../../domain/session/interruption';
import { endAtLastObservation, shouldDiscardSession } from '../../domain/session/lifecycle';
import { isInProgress } from '../../domain/session/phase';
import { isOwnedByOtherEmail } from '../../domain/sync';
import { selectCurrentOwner } from '../backup/accountSlice';
import { setUnreadableCheckpointCount } from '../historySlice';
import { removeCheckpoint } from '../historyThunks';
import { liveActions, selectInterruptedSession, selectLiveSession } from './liveSlice';
import { discardSession, saveSessionInBackground } from './saveThunks';

/** `options` are those of `addToHistory`. */
const saveOrDiscardSession = (session, options) =>
  shouldDiscardSession(session) ? discardSession(session) : saveSessionInBackground(endAtLastObservation(session), options);

const compareByStartTime = (first, second) => Date.parse(first.session.startedAt) - Date.parse(second.session.startedAt);

/** A checkpoint whose removal failed outlives its session's record or tombstone, and must not bring the session back. */
const listUnsavedCheckpoints =
  () =>
  async (dispatch, _getState, { checkpointRepository, sessionRepository }) => {
    const { checkpoints, unreadableCount } = await checkpointRepository.listCheckpoints();
    dispatch(setUnreadableCheckpointCount(unreadableCount));

    const unsavedCheckpoints = [];
    for (const checkpoint of checkpoints) {
      const { id } = checkpoint.session;
      const record = await sessionRepository.readRecord(id);
      if (record === null) unsavedCheckpoints.push(checkpoint);
      else dispatch(removeCheckpoint(id));
    }
    return unsavedCheckpoints;
  };

/**
 * Offers the latest unfinished checkpoint for resumption, unless a new session has started or it is another account's.
 * All other checkpoints go to History, each in its own account.
 */
export const recoverSessions =
  () =>
  async (dispatch, getState, { diagnostics }) => {
    const unsavedCheckpoints = await diagnostics.captureErrors('checkpoint_read_failed', () => dispatch(listUnsavedCheckpoints()));
    if (unsavedCheckpoints === null) return;

    const liveSession = selectLiveSession(getState());
    const currentOwner = selectCurrentOwner(getState());
    const isResumable = (checkpoint) => isInProgress(checkpoint.session) && !isOwnedByOtherEmail(checkpoint, currentOwner);
    const checkpoints = unsavedCheckpoints.filter(({ session }) => session.id !== liveSession?.id).sort(compareByStartTime);
    const offeredCheckpoint = liveSession ? undefined : checkpoints.findLast(isResumable);
    const otherCheckpoints = checkpoints.filter((checkpoint) => checkpoint !== offeredCheckpoint);

    if (offeredCheckpoint) dispatch(liveActions.setInterruptedSession(offeredCheckpoint.session));
    for (const { session, owner } of otherCheckpoints) dispatch(saveOrDiscardSession(session, { owner }));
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
