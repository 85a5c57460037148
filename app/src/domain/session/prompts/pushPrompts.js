import { COACHING_LINES } from '../../../config/coaching';
import { PROMPTS } from '../../../config/prompts';
import { STEP_IDS } from '../../../config/protocols';
import { PACES, PHASES } from '../../../config/sessionModel';
import { isListeningToCall } from '../activity';
import { hasNotice, NOTICES } from '../notices';
import { isPacePromptCurrent } from '../pace';
import { isGuidedView } from '../protocol';
import { isAwaitingPlacement, shouldOfferTap } from '../sensor';
import { findStep, getStep, isStepPhase } from '../steps';
import { createCard, getVoiceLineForView } from './content';

const PACE_LINES = { [PACES.slow]: PROMPTS.faster, [PACES.good]: PROMPTS.goodPace, [PACES.fast]: PROMPTS.slower };

export const getPacePrompt = (session) =>
  session.phase === PHASES.compressions && isPacePromptCurrent(session) && { voiceLine: PACE_LINES[session.pacePrompt.pace] };

export const getCallPrompt = (session) => {
  if (!hasNotice(session, NOTICES.call) || !isGuidedView(session) || session.callPressedAt !== null) return null;
  const callStep = findStep(session, STEP_IDS.call);
  return { card: createCard(session, { detail: callStep.speech }), voiceLine: callStep, prefersClip: true };
};

export const getStepPrompt = (session) => {
  if (!isGuidedView(session) || !isStepPhase(session)) return null;
  const step = getStep(session);
  return session.stepMs < step.durationMs && { card: createCard(session, step), voiceLine: step, prefersClip: true };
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
