import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { registerCallPress, registerTouch } from '../../domain/session/activity';
import { closeAedGuide, moveAedStep, openAedGuide, pushWhileCharging, registerAed, startAnalysis } from '../../domain/session/aedGuide';
import { confirmBreaths } from '../../domain/session/breaths';
import {
  recordCirculation,
  recordMissedShock,
  recordNoShock,
  recordRearrest,
  recordShock,
  undoDecision,
} from '../../domain/session/decisions';
import { recordSensorCompressions, recordTap, setInputMode } from '../../domain/session/input';
import { isStale } from '../../domain/session/interruption';
import { endSession } from '../../domain/session/lifecycle';
import { setAgeGroup, setRatio, setViewMode } from '../../domain/session/options';
import { pauseSession, resumeSession } from '../../domain/session/pause';
import { isInProgress } from '../../domain/session/phase';
import { getActivePrompts } from '../../domain/session/prompts';
import { dismissTapOffer, postponeTapOffer, setSensorStatus } from '../../domain/session/sensor';
import { hasBeat, setSound, toggleMute } from '../../domain/session/sound';
import { moveStep, setInBackground } from '../../domain/session/steps';
import { advanceSession, alignBeat } from '../../domain/session/time';
import { recordCallPress } from '../callSlice';
import { setForeground } from '../lifecycleSlice';

/** Returns a reducer that advances a session in progress to the time of the action, and then calls `applyRule(session, payload)`. */
const createRuleReducer = (applyRule) => (state, action) => {
  // The rules are pure functions, so they receive the plain state and not Immer's draft.
  const { session, clockOriginMs } = original(state);
  if (!isInProgress(session)) return;

  const offsetMs = action.meta.monotonicMs - clockOriginMs;
  if (isStale(session, offsetMs)) {
    state.interruptedSession = session;
    state.session = null;
    return;
  }

  const currentSession = advanceSession(session, offsetMs);
  state.session = isInProgress(currentSession) ? applyRule(currentSession, action.payload) : currentSession;
};

/** Like `createRuleReducer`, for an action that comes from a touch on a control. */
const createControlReducer = (applyRule) => createRuleReducer((session, payload) => applyRule(registerTouch(session), payload));

const liveSlice = createSlice({
  name: 'live',
  // `clockOriginMs` is the reading of the monotonic clock at offset 0 of `session`.
  // `returnRouteName` is the screen to open above Home after the session is unloaded, or null.
  initialState: { session: null, clockOriginMs: 0, isAudioFailing: false, returnRouteName: null, interruptedSession: null },
  reducers: {
    loadSession(state, { payload: session, meta }) {
      state.session = session;
      state.clockOriginMs = meta.monotonicMs - session.offsetMs;
    },
    unloadSession(state, { payload: { sessionId, returnRouteName } }) {
      if (state.session?.id !== sessionId) return;
      state.session = null;
      state.returnRouteName = returnRouteName;
    },
    clearReturnRoute(state) {
      state.returnRouteName = null;
    },
    setInterruptedSession(state, { payload: session }) {
      state.interruptedSession = session;
    },
    setAudioFailing(state, { payload: isAudioFailing }) {
      state.isAudioFailing = isAudioFailing;
    },
    setNote(state, { payload: note }) {
      state.session.note = note;
    },

    advanceClock: createRuleReducer((session) => session),
    alignBeat: createRuleReducer(alignBeat),
    recordTap: createRuleReducer(recordTap),
    recordSensorCompressions: createRuleReducer(recordSensorCompressions),
    postponeTapOffer: createRuleReducer(postponeTapOffer),
    setSensorStatus: createRuleReducer(setSensorStatus),
    registerTouch: createRuleReducer(registerTouch),

    confirmBreaths: createControlReducer(confirmBreaths),
    dismissTapOffer: createControlReducer(dismissTapOffer),
    moveStep: createControlReducer(moveStep),
    pauseSession: createControlReducer(pauseSession),
    resumeSession: createControlReducer(resumeSession),
    endSession: createControlReducer(endSession),

    setAgeGroup: createControlReducer(setAgeGroup),
    setInputMode: createControlReducer(setInputMode),
    setRatio: createControlReducer(setRatio),
    setSound: createControlReducer(setSound),
    setViewMode: createControlReducer(setViewMode),
    toggleMute: createControlReducer(toggleMute),

    registerAed: createControlReducer(registerAed),
    openAedGuide: createControlReducer(openAedGuide),
    moveAedStep: createControlReducer(moveAedStep),
    closeAedGuide: createControlReducer(closeAedGuide),
    startAnalysis: createControlReducer(startAnalysis),
    pushWhileCharging: createControlReducer(pushWhileCharging),

    recordShock: createControlReducer(recordShock),
    recordNoShock: createControlReducer(recordNoShock),
    recordMissedShock: createControlReducer(recordMissedShock),
    recordCirculation: createControlReducer(recordCirculation),
    recordRearrest: createControlReducer(recordRearrest),
    undoDecision: createControlReducer(undoDecision),
  },
  extraReducers: (builder) => {
    builder.addCase(recordCallPress, createControlReducer(registerCallPress));
    builder.addCase(
      setForeground,
      createRuleReducer((session, isForeground) => setInBackground(session, !isForeground))
    );
  },
});

export const liveReducer = liveSlice.reducer;
export const liveActions = liveSlice.actions;

export const selectLiveSession = (state) => state.live.session;
export const selectIsSessionInProgress = (state) => isInProgress(state.live.session);
export const selectEndedSession = (state) => (selectIsSessionInProgress(state) ? null : selectLiveSession(state));
export const selectReturnRouteName = (state) => state.live.returnRouteName;
export const selectInterruptedSession = (state) => state.live.interruptedSession;
export const selectIsAudioFailing = (state) => state.live.isAudioFailing;
export const selectActivePrompts = createSelector([selectLiveSession], getActivePrompts);

/** Returns the reading of the monotonic clock at beat 0, or null while there is no beat. */
export const selectBeatOriginMs = ({ live }) => (hasBeat(live.session) ? live.clockOriginMs + live.session.beatOriginMs : null);
