import { PAUSED_CARD, PROMPTS } from '../../../config/prompts';
import { RECOVERY_CARDS } from '../../../config/recovery';
import { getPauseAnnouncementMs } from '../pause';
import { isGuidedView } from '../protocol';
import { createCard } from './content';

export const getPausePrompt = (session) => {
  const card = createCard(session, PAUSED_CARD);
  const announcementMs = getPauseAnnouncementMs(session);
  return announcementMs > 0 && !session.isPractice ? { card, voiceLine: PROMPTS.paused, occurrence: announcementMs } : { card };
};

export const getRecoveryPrompt = (session) => isGuidedView(session) && { voiceLine: RECOVERY_CARDS[session.ageGroup], prefersClip: true };
