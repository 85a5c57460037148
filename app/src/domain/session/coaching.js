import { DEFAULT_REPEAT_INTERVAL_MS, PRIORITY_LINES, ROTATING_LINES } from '../../config/coaching';
import { PHASES } from '../../config/sessionModel';
import { getMaxClipDurationMs } from '../../config/voiceLines';
import { BEATS_PER_MINUTE } from '../beat';
import { isListeningToCall } from './activity';
import { getRemainingPushCount } from './cycles';
import { isTimedDrill } from './drills';
import { getRate } from './pace';
import { getActivePrompts, PROMPT_IDS } from './prompts';
import { getTechniqueLeadCount } from './prompts/breathPrompts';
import { getVentilationMode, hasAdvancedAirway, isGuidedView } from './protocol';

const LINE_INTERVAL_MS = 20000;
const LINE_DISPLAY_MS = 10000;
const MS_PER_MINUTE = 60000;

// These are spoken once but can stay active for the whole session.
const PERSISTENT_PROMPT_IDS = [PROMPT_IDS.placePhone, PROMPT_IDS.switchToTap];

/** Returns the values that the `conditions` of a coaching line can name. */
const getCoachingContext = (session) => ({
  ageGroup: session.ageGroup,
  elapsedMinutes: Math.floor(session.activeMs / MS_PER_MINUTE),
  hasAed: session.hasAed,
  hasPressedCall: session.callPressedAt !== null,
  isListeningToCall: isListeningToCall(session, session.offsetMs),
  isPractice: session.isPractice,
  ventilationMode: getVentilationMode(session),
});

/** Returns the time until the next breath break, or until the breath technique that precedes the first one. */
const getAvailableMs = (session) => {
  const pushCount = getRemainingPushCount(session) - getTechniqueLeadCount(session) - 1;
  return (pushCount * MS_PER_MINUTE) / Math.max(getRate(session) ?? 0, BEATS_PER_MINUTE);
};

/** Returns the first priority line that is due, or else the rotating line that has waited longest. */
const findNextLine = (session) => {
  const context = getCoachingContext(session);
  const getLastStartAt = (voiceLine) => session.coaching.startAtByAudioFile[voiceLine.audioFile];

  const isDue = (voiceLine) => {
    const { conditions = {}, repeatIntervalMs = DEFAULT_REPEAT_INTERVAL_MS } = voiceLine;
    const canRepeat = getLastStartAt(voiceLine) === undefined || session.offsetMs - getLastStartAt(voiceLine) >= repeatIntervalMs;
    return canRepeat && Object.entries(conditions).every(([name, value]) => context[name] === value);
  };
  const compareByLastStart = (first, second) => (getLastStartAt(first) ?? 0) - (getLastStartAt(second) ?? 0);

  return PRIORITY_LINES.find(isDue) ?? ROTATING_LINES.filter(isDue).sort(compareByLastStart)[0];
};

const isCoachingAllowed = (session) =>
  session.phase === PHASES.compressions && isGuidedView(session) && !hasAdvancedAirway(session) && !isTimedDrill(session);

const isLineDue = ({ coaching, offsetMs }) =>
  Object.values(coaching.startAtByAudioFile).every((startAt) => offsetMs - startAt >= LINE_INTERVAL_MS);

const isVoiceFree = (session) =>
  getActivePrompts(session).every((prompt) => !prompt.voiceLine || PERSISTENT_PROMPT_IDS.includes(prompt.id));

const startLine = (session, { audioFile }) => ({
  ...session,
  coaching: {
    current: { audioFile, startAt: session.offsetMs },
    startAtByAudioFile: { ...session.coaching.startAtByAudioFile, [audioFile]: session.offsetMs },
  },
});

/** Ends the current coaching line when its time is up, and starts the next when one is due and can finish before the breaths. */
export const advanceCoaching = (session) => {
  const { current } = session.coaching;
  if (current !== null) {
    const isOver = !isCoachingAllowed(session) || session.offsetMs - current.startAt >= LINE_DISPLAY_MS;
    return isOver ? { ...session, coaching: { ...session.coaching, current: null } } : session;
  }
  if (!isCoachingAllowed(session) || !isLineDue(session) || !isVoiceFree(session)) return session;

  const voiceLine = findNextLine(session);
  return voiceLine && getMaxClipDurationMs(voiceLine) <= getAvailableMs(session) ? startLine(session, voiceLine) : session;
};
