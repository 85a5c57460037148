import { getWallClockOffsetMs, isStale } from '../../domain/session/interruption';
import { setForeground } from '../lifecycleSlice';
import { createChangeListener } from '../listenerOptions';
import { selectEndedSession, selectLiveSession } from './liveSlice';
import { saveSessionInBackground } from './saveThunks';

const selectUnattendedSession = (state) => {
  const session = selectLiveSession(state);
  return session?.isUnattended ? session : null;
};

const hasEndedLongAgo = (session) => isStale(session, getWallClockOffsetMs(session, Date.now()));

/** Saves a session that was left running, or left on its Summary. Whoever opens the app next needs Start CPR. */
export const addUnattendedSessionListeners = (startListening) => {
  startListening(
    createChangeListener(selectUnattendedSession, (session, { dispatch }) => {
      if (session) dispatch(saveSessionInBackground(session));
    })
  );

  startListening({
    actionCreator: setForeground,
    effect: ({ payload: isForeground }, { dispatch, getState }) => {
      const session = selectEndedSession(getState());
      if (isForeground && session !== null && hasEndedLongAgo(session)) dispatch(saveSessionInBackground(session));
    },
  });
};
