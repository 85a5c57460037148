import { appendToRateWindow, calculateRate, classifyRate } from '../rate';

const OFF_TARGET_RUN_LENGTH = 4;
const MIN_PROMPT_INTERVAL_MS = 5000;
const PROMPT_LIFETIME_MS = 3000;

export const getRate = (session) => calculateRate(session.rateWindow);

export const getPace = (session) => classifyRate(getRate(session));

const getPromptAgeMs = ({ pacePrompt, offsetMs }) => (pacePrompt === null ? Infinity : offsetMs - pacePrompt.offsetMs);

/** Returns true while the last pace prompt is recent and still describes the pace. */
export const isPacePromptCurrent = (session) =>
  getPromptAgeMs(session) < PROMPT_LIFETIME_MS && session.pacePrompt.pace === getPace(session);

/** Adds a measured compression at the current offset to the rate, and issues a pace prompt if one is due. */
export const addCompressionToPace = (session) => {
  const rateWindow = appendToRateWindow(session.rateWindow, session.offsetMs);
  const pace = classifyRate(calculateRate(rateWindow));
  const offTargetCount = pace === 'slow' || pace === 'fast' ? session.offTargetCount + 1 : 0;
  const isPromptDue = offTargetCount >= OFF_TARGET_RUN_LENGTH && getPromptAgeMs(session) >= MIN_PROMPT_INTERVAL_MS;
  return { ...session, rateWindow, offTargetCount, pacePrompt: isPromptDue ? { pace, offsetMs: session.offsetMs } : session.pacePrompt };
};
