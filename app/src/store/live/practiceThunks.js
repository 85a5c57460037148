import { selectEndedSession } from './liveSlice';
import { startSession } from './liveThunks';
import { saveSessionInBackground } from './saveThunks';

/** Saves the practice on the Summary, and starts another with the same setup. A double tap starts one. */
export const saveAndRepeatPractice = () => (dispatch, getState) => {
  const session = selectEndedSession(getState());
  if (session === null) return;

  const { ageGroup, rescuers, isPractice, drill, inputMode } = session;
  dispatch(saveSessionInBackground(session));
  dispatch(startSession({ ageGroup, rescuers, isPractice, drill, inputMode }));
};
