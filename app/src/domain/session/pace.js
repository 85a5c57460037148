import { PACES } from '../../config/sessionModel';
import { getMaxClipDurationMs } from '../../config/voiceLines';
import { appendToRateWindow, calculateRate, classifyRate, expireRateWindow } from '../rate';

// A pace is steady if this many of the recent intervals have it. A missed or a doubled tap changes at most two.
const RECENT_INTERVAL_COUNT = 6;
const STEADY_INTERVAL_COUNT = 4;

const MIN_PROMPT_INTERVAL_MS = 5000;
const PROMPT_LIFETIME_MS = 2000;

export const getRate = (session) => calculateRate(session.rateWindow);

/** Returns the pace of the displayed rate if the recent intervals agree with it, otherwise null. */
export const getSteadyPace = (session) => {
  const pace = classifyRate(getRate(session));
  const agreeingPaces = session.intervalPaces.filter((intervalPace) => intervalPace === pace);
  return agreeingPaces.length >= STEADY_INTERVAL_COUNT ? pace : null;
};

const getPromptAgeMs = ({ pacePrompt, offsetMs }) => (pacePrompt === null ? Infinity : offsetMs - pacePrompt.offsetMs);

/** Returns true while the last pace prompt is recent. */
export const isPacePromptCurrent = (session) => getPromptAgeMs(session) < PROMPT_LIFETIME_MS;

const isCoachingLinePlaying = ({ coaching: { current }, offsetMs }) =>
  current !== null && offsetMs - current.startAt < getMaxClipDurationMs(current);

/** A correction repeats while it applies, and "Good pace" follows it once. Only a new correction interrupts a coaching line. */
const isPromptDue = (session, pace) => {
  if (pace === null) return false;
  const previousPace = session.pacePrompt?.pace ?? PACES.good;
  const isNewCorrection = pace !== PACES.good && pace !== previousPace;
  if (!isNewCorrection && isCoachingLinePlaying(session)) return false;
  return pace === PACES.good ? previousPace !== PACES.good : getPromptAgeMs(session) >= MIN_PROMPT_INTERVAL_MS;
};

export const resetRate = (session) => ({ ...session, rateWindow: [], intervalPaces: [] });

/** Adds a measured compression at the offset `at` to the rate, and issues a pace prompt if one is due. */
export const addCompressionToPace = (session, at) => {
  const previousWindow = expireRateWindow(session.rateWindow, at);
  const rateWindow = appendToRateWindow(previousWindow, at);
  const intervalRate = calculateRate(rateWindow.slice(-2));
  const intervalPaces = intervalRate === null ? [] : [...session.intervalPaces, classifyRate(intervalRate)].slice(-RECENT_INTERVAL_COUNT);
  const ratedSession = { ...session, rateWindow, intervalPaces };

  const pace = getSteadyPace(ratedSession);
  return isPromptDue(session, pace) ? { ...ratedSession, pacePrompt: { pace, offsetMs: session.offsetMs } } : ratedSession;
};
