import { createChangeListener } from '../listenerOptions';
import { selectLiveSession } from './liveSlice';
import { saveSessionInBackground } from './saveThunks';

const selectUnattendedSession = (state) => {
  const session = selectLiveSession(state);
  return session?.isUnattended ? session : null;
};

/** Nobody is there to press Save, and whoever opens the app next needs Start CPR. */
export const addUnattendedSessionListener = (startListening) =>
  startListening(
    createChangeListener(selectUnattendedSession, (session, { dispatch }) => {
      if (session) dispatch(saveSessionInBackground(session));
    })
  );
