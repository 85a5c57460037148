import { AED_STEP_INDEXES } from '../../config/aedSteps';

export const isRunning = (session) => session !== null && session.status !== 'ended';

export const isPaused = (session) => session.status === 'paused';

/** Returns true from the stand-clear step of the AED Guide until the shock decision. */
export const isStandingClear = ({ aedGuide }) =>
  aedGuide !== null && aedGuide.stepIndex >= AED_STEP_INDEXES.standClear && aedGuide.stepIndex <= AED_STEP_INDEXES.shock;

/** Returns true while the beat runs, compressions count and CPR time accrues. Breath breaks are included. */
export const isPerformingCpr = (session) => session.status === 'active' && !isStandingClear(session);

export const isInBreathBreak = (session) => session.breathBreak !== null;
