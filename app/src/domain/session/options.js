import { STEP_IDS } from '../../config/protocols';
import { AGE_GROUPS, INPUT_MODES, VIEW_MODES } from '../../config/sessionModel';
import { isInAnalysis } from './aedGuide';
import { endBreathBreakWithPrompt, isInBreathBreak } from './breaths';
import { completeCycleIfDue } from './cycles';
import { isInputModeAllowed, setInputMode } from './input';
import { hasBreathCycles, logProtocolChange } from './protocol';
import { isGivingOpeningBreaths, showHandsStep, skipSteps } from './steps';

/** Applies `changes` at once: a count at or past the new target prompts breaths, and a mode without breaks ends the current one. */
const changeProtocol = (session, changes) => {
  const changedSession = logProtocolChange({ ...session, ...changes });
  const isBreakObsolete = isInBreathBreak(changedSession) && !hasBreathCycles(changedSession);
  return isBreakObsolete ? endBreathBreakWithPrompt(changedSession) : completeCycleIfDue(changedSession);
};

/** Changes `rescuers`, `ventilationMode` or both. A change of rescuers restarts the swap timer, but not the analysis timer. */
export const setRatio = (session, { rescuers = session.rescuers, ventilationMode = session.ventilationMode }) => {
  const roundMs = rescuers === session.rescuers || session.hasAed ? session.roundMs : 0;
  return changeProtocol(session, { rescuers, ventilationMode, roundMs });
};

/** Hand placement differs by age group, so its step is shown again unless it is still to come. */
export const setAgeGroup = (session, ageGroup) => {
  if (ageGroup === session.ageGroup) return session;
  const allowedSession = isInputModeAllowed(ageGroup, session.inputMode) ? session : setInputMode(session, INPUT_MODES.tap);
  const changedSession = changeProtocol(allowedSession, { ageGroup });
  if ([STEP_IDS.check, STEP_IDS.call].includes(session.stepId)) return changedSession;
  const keepsOpeningBreaths = isGivingOpeningBreaths(session) && ageGroup !== AGE_GROUPS.adult;
  return keepsOpeningBreaths ? changedSession : showHandsStep(changedSession);
};

/** The Pro view has neither steps nor the first three steps of the AED Guide. */
export const setViewMode = (session, viewMode) => {
  const changedSession = changeProtocol(session, { viewMode });
  if (viewMode === VIEW_MODES.guided) return changedSession;
  return skipSteps({ ...changedSession, aedGuide: isInAnalysis(session) ? session.aedGuide : null });
};
