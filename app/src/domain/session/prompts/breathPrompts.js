import { OPENING_BREATH_LINES, PROMPTS } from '../../../config/prompts';
import { PHASES } from '../../../config/sessionModel';
import { getAirwayBreath, isGivingBreaths, isInBreathBreak } from '../breaths';
import { getRemainingPushCount } from '../cycles';
import { hasNotice, NOTICES } from '../notices';
import { getProtocol, hasAdvancedAirway, isGuidedView } from '../protocol';
import { getOpeningBreathNumber, isGivingOpeningBreaths } from '../steps';
import { createCard, getVoiceLineForView } from './content';

const TECHNIQUE_LEAD_COUNT = 10;

/** Returns how many pushes before the next break the breath technique starts, or 0 if it is not needed. */
export const getTechniqueLeadCount = (session) =>
  isGuidedView(session) && session.breathBreak.ageGroup !== session.ageGroup ? TECHNIQUE_LEAD_COUNT : 0;

export const isTechniqueDue = (session) => {
  const leadCount = getTechniqueLeadCount(session);
  return session.phase === PHASES.compressions && leadCount > 0 && getRemainingPushCount(session) <= leadCount;
};

/** The lines of the guided view are too long to finish before "Push again", so they wait. */
export const getGiveBreathsPrompt = (session) =>
  isGivingBreaths(session) && {
    card: createCard(session, getProtocol(session).breathCard),
    voiceLine: getVoiceLineForView(session, PROMPTS.giveBreaths),
    isExclusive: isGuidedView(session),
  };

export const getPushAgainPrompt = (session) => {
  const isDue = isInBreathBreak(session) ? !isGivingBreaths(session) : hasNotice(session, NOTICES.pushAgain);
  return isDue && { card: createCard(session, PROMPTS.pushAgain), voiceLine: PROMPTS.pushAgain };
};

export const getConfirmBreathsPrompt = (session) => isInBreathBreak(session) && {};

export const getAirwayBreathPrompt = (session) => {
  if (!hasAdvancedAirway(session) || session.phase !== PHASES.compressions) return null;
  const { isDue, breathNumber } = getAirwayBreath(session);
  return isDue && { voiceLine: PROMPTS.airwayBreath, prefersClip: true, occurrence: breathNumber };
};

export const getOpeningBreathPrompt = (session) => {
  const voiceLine = isGivingOpeningBreaths(session) && OPENING_BREATH_LINES[getOpeningBreathNumber(session) - 1];
  return voiceLine && { voiceLine, prefersClip: true };
};

export const getBreathTechniquePrompt = (session) => {
  if (!isTechniqueDue(session)) return null;
  const voiceLine = getProtocol(session).breathTechniqueLine;
  return { card: createCard(session, { detail: voiceLine.speech }), voiceLine, prefersClip: true };
};
