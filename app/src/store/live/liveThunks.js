import { getCountryGuideline } from '../../domain/guideline';
import { reopenSession } from '../../domain/session/interruption';
import { createSession, shouldDiscardSession } from '../../domain/session/lifecycle';
import { selectLastCallPressMs } from '../callSlice';
import { selectResolvedCountry } from '../countrySlice';
import { selectSettings } from '../settingsSlice';
import { liveActions, selectEndedSession, selectIsSessionInProgress, selectLiveSession } from './liveSlice';
import { discardSession } from './saveThunks';

const selectGuideline = (state) => selectSettings(state).guideline ?? getCountryGuideline(selectResolvedCountry(state).country);

/**
 * `setup` holds `ageGroup`, `rescuers` and `isPractice`, and for a practice also `drill` and `inputMode`.
 * Does nothing if a session is in progress, so that a double tap starts one session.
 */
export const startSession =
  (setup) =>
  (dispatch, getState, { clock, createUuid }) => {
    const state = getState();
    if (selectIsSessionInProgress(state)) return;

    const settings = selectSettings(state);
    const session = createSession({
      id: createUuid(),
      startedAt: new Date().toISOString(),
      guideline: selectGuideline(state),
      inputMode: settings.defaultInput,
      viewMode: settings.defaultView,
      sound: { isVoiceOn: settings.voiceOn, isBeatOn: settings.metronomeOn },
      callAgeMs: clock.getMonotonicMs() - (selectLastCallPressMs(state) ?? -Infinity),
      ...setup,
    });
    dispatch(liveActions.loadSession(session));
  };

/** Ends the session in progress, or discards it if it was started by accident. */
export const endLiveSession = () => (dispatch, getState) => {
  if (!selectIsSessionInProgress(getState())) return;
  const session = selectLiveSession(getState());
  dispatch(shouldDiscardSession(session) ? discardSession(session) : liveActions.endSession());
};

/** Continues the ended session on the Summary, in the same record. */
export const reopenLiveSession = () => (dispatch, getState) => {
  const session = selectEndedSession(getState());
  if (session === null) return;
  dispatch(liveActions.loadSession(reopenSession(session, Date.now())));
};
