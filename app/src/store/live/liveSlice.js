import { createSlice, original } from '@reduxjs/toolkit';
import { closeAedGuide, openAedGuide, recordShockDecision, registerAedGuideTouch, showAedStep } from '../../domain/session/aedGuide';
import { confirmBreaths, setHandsOnly } from '../../domain/session/cycles';
import { recordCompression, setInputMode } from '../../domain/session/input';
import { endSession, pauseSession, resumeSession, setViewMode } from '../../domain/session/lifecycle';
import { showStep } from '../../domain/session/narration';
import { isPerformingCpr, isRunning } from '../../domain/session/phase';
import { setRescuers } from '../../domain/session/rounds';
import { dismissTapOffer, setSensorStatus } from '../../domain/session/sensor';
import { advanceSession, alignBeat } from '../../domain/session/time';

/** Returns a reducer that advances a running session to the time of the action and then calls `applyRule(session, payload)`. */
const createRuleReducer = (applyRule) => (state, action) => {
  // The rules are pure functions, so they receive the plain state and not Immer's draft.
  const { session, clockOriginMs } = original(state);
  if (isRunning(session)) state.session = applyRule(advanceSession(session, action.meta.monotonicMs - clockOriginMs), action.payload);
};

const liveSlice = createSlice({
  name: 'live',
  // `clockOriginMs` is the reading of the monotonic clock at offset 0 of `session`.
  initialState: { session: null, clockOriginMs: 0, isAudioFailing: false, shouldOpenHistory: false, interruptedSession: null },
  reducers: {
    loadSession(state, { payload: session, meta }) {
      state.session = session;
      state.clockOriginMs = meta.monotonicMs - session.offsetMs;
    },
    unloadSession(state, { payload: { sessionId, isSaved } }) {
      if (state.session?.id !== sessionId) return;
      state.session = null;
      state.shouldOpenHistory = isSaved;
    },
    resetShouldOpenHistory(state) {
      state.shouldOpenHistory = false;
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
    recordCompression: createRuleReducer(recordCompression),
    confirmBreaths: createRuleReducer(confirmBreaths),
    showStep: createRuleReducer(showStep),

    pauseSession: createRuleReducer(pauseSession),
    resumeSession: createRuleReducer(resumeSession),
    endSession: createRuleReducer(endSession),

    setHandsOnly: createRuleReducer(setHandsOnly),
    setInputMode: createRuleReducer(setInputMode),
    setMuted: createRuleReducer((session, isMuted) => ({ ...session, isMuted })),
    setRescuers: createRuleReducer(setRescuers),
    setViewMode: createRuleReducer(setViewMode),

    dismissTapOffer: createRuleReducer(dismissTapOffer),
    setSensorStatus: createRuleReducer(setSensorStatus),

    openAedGuide: createRuleReducer(openAedGuide),
    showAedStep: createRuleReducer(showAedStep),
    registerAedGuideTouch: createRuleReducer(registerAedGuideTouch),
    recordShockDecision: createRuleReducer(recordShockDecision),
    closeAedGuide: createRuleReducer(closeAedGuide),
  },
});

export const liveReducer = liveSlice.reducer;
export const liveActions = liveSlice.actions;

export const selectLiveSession = (state) => state.live.session;
export const selectIsSessionRunning = (state) => isRunning(state.live.session);
export const selectShouldOpenHistory = (state) => state.live.shouldOpenHistory;
export const selectInterruptedSession = (state) => state.live.interruptedSession;
export const selectIsAudioFailing = (state) => state.live.isAudioFailing;

/** Returns the reading of the monotonic clock at beat 0, or null while there is no beat. */
export const selectBeatOriginMs = ({ live }) => (isPerformingCpr(live.session) ? live.clockOriginMs + live.session.beatOriginMs : null);
