// Counts chest compressions in accelerometer samples. docs/phone-on-chest.md explains the method and its limits.
import { createPeakDetector } from './detector/peakDetector';
import { createRhythmTracker } from './detector/rhythmTracker';
import { createSampleFilter } from './detector/sampleFilter';

const MAX_SAMPLE_GAP_MS = 500;

/** Returns a function that takes each further sample of one uninterrupted stream and returns the timestamps that it confirms. */
const createStreamDetector = (firstSample, onCandidate) => {
  const filterSample = createSampleFilter(firstSample);
  const detectPeak = createPeakDetector();
  const rhythmTracker = createRhythmTracker(onCandidate);

  return (sample, elapsedMs) => {
    const motion = filterSample(sample, elapsedMs);
    const isPeakDue = rhythmTracker.isPeakDue(sample.timestampMs);
    const peak = detectPeak(motion, isPeakDue);
    return peak === null ? [] : rhythmTracker.addPeak(peak);
  };
};

/**
 * Returns `{ addSample }`. `addSample({ timestampMs, x, y, z })` takes a reading in g, gravity included,
 * and returns the timestamps of the compressions that it confirms, oldest first.
 * It calls `onCandidate` for a peak that a later sample may confirm.
 *
 * It ignores a sample that is not finite, repeats a timestamp or arrives out of order.
 * A timestamp more than `MAX_SAMPLE_GAP_MS` from the previous one, in either direction, restarts detection.
 */
export const createCompressionDetector = ({ onCandidate = () => {} } = {}) => {
  let detectCompressions = null;
  let previousTimestampMs = -Infinity;

  const addSample = (sample) => {
    if (![sample.timestampMs, sample.x, sample.y, sample.z].every(Number.isFinite)) return [];

    const elapsedMs = sample.timestampMs - previousTimestampMs;
    if (Math.abs(elapsedMs) > MAX_SAMPLE_GAP_MS) {
      previousTimestampMs = sample.timestampMs;
      detectCompressions = createStreamDetector(sample, onCandidate);
      return [];
    }
    if (elapsedMs <= 0) return [];

    previousTimestampMs = sample.timestampMs;
    return detectCompressions(sample, elapsedMs);
  };

  return { addSample };
};
