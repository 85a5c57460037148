import { PACES } from '../config/sessionModel';

export const TARGET_RATE = { min: 100, max: 120 };

/** A longer interval between two compressions is an interruption. */
const MAX_COMPRESSION_INTERVAL_MS = 2000;

/** Fewer consecutive compressions can be stray touches, which never change the guidance. */
export const MIN_RUN_LENGTH = 3;

const RATE_WINDOW_SIZE = 5;
const MS_PER_MINUTE = 60000;

/** Returns true if a compression at `offsetMs` continues a run whose last compression was at `previousOffsetMs`. */
export const isSameRun = (previousOffsetMs, offsetMs) =>
  previousOffsetMs !== null && offsetMs - previousOffsetMs <= MAX_COMPRESSION_INTERVAL_MS;

/** `rateWindow` holds the offsets of the last 5 compressions of the current run. Returns it empty if the run ended before `offsetMs`. */
export const expireRateWindow = (rateWindow, offsetMs) => (isSameRun(rateWindow.at(-1) ?? null, offsetMs) ? rateWindow : []);

export const appendToRateWindow = (rateWindow, offsetMs) => [...rateWindow, offsetMs].slice(-RATE_WINDOW_SIZE);

/** Returns compressions per minute, rounded to an integer, or null if `rateWindow` spans no time. */
export const calculateRate = (rateWindow) => {
  const spanMs = rateWindow.at(-1) - rateWindow[0];
  const intervalCount = rateWindow.length - 1;
  return spanMs > 0 ? Math.round((MS_PER_MINUTE * intervalCount) / spanMs) : null;
};

/** Returns a value of PACES, or null if `rate` is null. */
export const classifyRate = (rate) => {
  if (rate === null) return null;
  if (rate < TARGET_RATE.min) return PACES.slow;
  return rate > TARGET_RATE.max ? PACES.fast : PACES.good;
};
