// A run is a sequence of peaks without a long gap or a rotation of the phone. Its peaks count only once it has a regular rhythm.
import { getAngleDegrees } from './vector';

const RHYTHM_PEAK_COUNT = 4;
const MAX_RHYTHM_INTERVAL_RATIO = 1.6;
const MAX_RHYTHM_INTERVAL_MS = 2000;
const MAX_BACKDATED_PEAK_COUNT = 10;

const MAX_GAP_MS = 5000;
const MAX_ROTATION_DEGREES = 20;

// Times after a peak, as multiples of the rhythm's interval.
const DUE_START_RATIO = 0.85;
const DUE_END_RATIO = 1.3;
const MISSED_STROKE_MAX_RATIO = 2.5;

// With the 4 s that the session waits after a candidate, this covers a confirmation at 40 per minute with one missed stroke.
const CONFIRMATION_TIMEOUT_MS = 8000;

const listIntervalsMs = (timestampsMs) => timestampsMs.slice(1).map((timestampMs, index) => timestampMs - timestampsMs[index]);

/** Returns the mean interval of the last `RHYTHM_PEAK_COUNT` of `timestampsMs`, or null if they have no regular rhythm. */
const measureRhythmIntervalMs = (timestampsMs) => {
  if (timestampsMs.length < RHYTHM_PEAK_COUNT) return null;
  const recentTimestampsMs = timestampsMs.slice(-RHYTHM_PEAK_COUNT);
  const intervalsMs = listIntervalsMs(recentTimestampsMs);
  const shortestMs = Math.min(...intervalsMs);
  const longestMs = Math.max(...intervalsMs);
  if (longestMs > MAX_RHYTHM_INTERVAL_MS || longestMs > MAX_RHYTHM_INTERVAL_RATIO * shortestMs) return null;
  return (recentTimestampsMs.at(-1) - recentTimestampsMs[0]) / intervalsMs.length;
};

const exceedsMissedStroke = (gapMs, rhythmIntervalMs) => gapMs > MISSED_STROKE_MAX_RATIO * rhythmIntervalMs;

/** Returns the part of `timestampsMs` after the last gap that one missed stroke cannot explain. */
const trimToRhythm = (timestampsMs, rhythmIntervalMs) => {
  const intervalsMs = listIntervalsMs(timestampsMs);
  const gapIndex = intervalsMs.findLastIndex((intervalMs) => exceedsMissedStroke(intervalMs, rhythmIntervalMs));
  return timestampsMs.slice(gapIndex + 1);
};

/**
 * Returns `{ addPeak, isPeakDue }`. `addPeak(peak)` returns the timestamps that `peak` confirms, oldest first.
 * It calls `onCandidate` for an unconfirmed peak, unless peaks have arrived for `CONFIRMATION_TIMEOUT_MS` without a rhythm.
 */
export const createRhythmTracker = (onCandidate) => {
  let lastPeak = null;
  let runTimestampsMs = [];
  let rhythmIntervalMs = null;
  let firstCandidateMs = null;

  const isRunConfirmed = () => rhythmIntervalMs !== null;

  const isAfterGap = (peak) => lastPeak === null || peak.timestampMs - lastPeak.timestampMs > MAX_GAP_MS;

  const startsNewRun = (peak) => {
    if (isAfterGap(peak)) return true;
    if (getAngleDegrees(lastPeak.orientation, peak.orientation) > MAX_ROTATION_DEGREES) return true;
    // Once the rhythm has stopped, a weak peak is more likely a resting hand than a compression.
    const hasRhythmStopped = isRunConfirmed() && exceedsMissedStroke(peak.timestampMs - lastPeak.timestampMs, rhythmIntervalMs);
    return hasRhythmStopped && !peak.isStrong;
  };

  const addPeak = (peak) => {
    if (isAfterGap(peak) || isRunConfirmed()) firstCandidateMs = null;
    if (startsNewRun(peak)) {
      runTimestampsMs = [];
      rhythmIntervalMs = null;
    }

    const wasRunConfirmed = isRunConfirmed();
    lastPeak = peak;
    runTimestampsMs = [...runTimestampsMs, peak.timestampMs].slice(-MAX_BACKDATED_PEAK_COUNT);
    rhythmIntervalMs = measureRhythmIntervalMs(runTimestampsMs) ?? rhythmIntervalMs;

    if (wasRunConfirmed) return [peak.timestampMs];
    if (isRunConfirmed()) return trimToRhythm(runTimestampsMs, rhythmIntervalMs);

    firstCandidateMs ??= peak.timestampMs;
    if (peak.timestampMs - firstCandidateMs <= CONFIRMATION_TIMEOUT_MS) onCandidate();
    return [];
  };

  const isPeakDue = (timestampMs) => {
    if (!isRunConfirmed()) return false;
    const intervalRatio = (timestampMs - lastPeak.timestampMs) / rhythmIntervalMs;
    return intervalRatio >= DUE_START_RATIO && intervalRatio <= DUE_END_RATIO;
  };

  return { addPeak, isPeakDue };
};
