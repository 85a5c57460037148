import { STEP_IDS } from '../../../config/protocols';
import { getProtocol, isGuidedView } from '../protocol';
import { isAnalysisDue } from '../rounds';
import { findStep } from '../steps';

/** Returns the card of `content`, a step or a prompt of config/. The push step supplies the fields that it lacks. */
export const createCard = (session, content = {}) => {
  const pushStep = findStep(session, STEP_IDS.push);
  const arePadsOn = session.totals.analysisCount > 0 || isAnalysisDue(session);
  const pushImage = arePadsOn ? getProtocol(session).pushImageWithPads : pushStep.image;
  const { text = pushStep.text, detail = pushStep.detail, image = pushImage, backgroundColor } = content;
  return { text, detail, image, backgroundColor };
};

/** Returns the brief variant of `prompt` in the Pro view, if it has one. */
export const getVoiceLineForView = (session, prompt) => (isGuidedView(session) ? prompt : (prompt.brief ?? prompt));
