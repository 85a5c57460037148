import { COACHING_LINES } from '../../../config/coaching';
import { PROMPTS } from '../../../config/prompts';
import { STEP_IDS } from '../../../config/protocols';
import { PACES, PHASES } from '../../../config/sessionModel';
import { isListeningToCall } from '../activity';
import { isPacePromptCurrent } from '../pace';
import { isGuidedView } from '../protocol';
import { isAwaitingPlacement, shouldOfferTap } from '../sensor';
import { findStep, getStep, isCallLineDue, isStepActive } from '../steps';
import { isTechniqueDue } from './breathPrompts';
import { createCard, getVoiceLineForView } from './content';

const PACE_LINES = { [PACES.slow]: PROMPTS.faster, [PACES.good]: PROMPTS.goodPace, [PACES.fast]: PROMPTS.slower };

/** The breath technique would have no time to repeat after an interruption. */
export const getPacePrompt = (session) => {
  if (session.phase !== PHASES.compressions || !isPacePromptCurrent(session) || isTechniqueDue(session)) return null;
  return { voiceLine: PACE_LINES[session.pacePrompt.pace] };
};

export const getCallPrompt = (session) => {
  if (!isCallLineDue(session) || isStepActive(session)) return null;
  const callStep = findStep(session, STEP_IDS.call);
  return { card: createCard(session, { detail: callStep.speech }), voiceLine: callStep, prefersClip: true };
};

export const getStepPrompt = (session) => {
  if (!isStepActive(session)) return null;
  const step = getStep(session);
  return { card: createCard(session, step), voiceLine: step, prefersClip: true };
};

export const getPlacePhonePrompt = (session) => {
  if (!isGuidedView(session) || session.phase === PHASES.opening || !isAwaitingPlacement(session)) return null;
  return { voiceLine: session.isPractice ? PROMPTS.placePhoneInPractice : PROMPTS.placePhone };
};

/** During the opening the offer is only shown, so that the steps are heard. */
export const getSwitchToTapPrompt = (session) => {
  if (!shouldOfferTap(session)) return null;
  return session.phase === PHASES.opening ? {} : { voiceLine: getVoiceLineForView(session, PROMPTS.switchToTap) };
};

export const getCoachingPrompt = (session) => {
  const { current } = session.coaching;
  const voiceLine = current && COACHING_LINES.find(({ audioFile }) => audioFile === current.audioFile);
  if (!voiceLine || session.phase !== PHASES.compressions) return null;
  const card = createCard(session, { detail: voiceLine.speech });
  return isListeningToCall(session, current.startAt) ? { card } : { card, voiceLine, prefersClip: true };
};

export const getKeepPushingPrompt = (session) => ({ card: createCard(session) });
