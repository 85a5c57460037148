import { SENSOR_STATUSES } from '../config/sessionModel';
import { createCompressionDetector } from '../domain/compressionDetector';

// Shorter than the confirmation of a rhythm at 170 per minute, so the first status precedes the first compressions.
const STATUS_INTERVAL_MS = 1000;
const MIN_SAMPLE_RATE_HZ = 12;

const classifySampleRate = (timestampsMs) => {
  if (timestampsMs.length < 2) return SENSOR_STATUSES.missing;
  const durationMs = timestampsMs.at(-1) - timestampsMs[0];
  const sampleRateHz = (1000 * (timestampsMs.length - 1)) / durationMs;
  return sampleRateHz < MIN_SAMPLE_RATE_HZ ? SENSOR_STATUSES.slow : SENSOR_STATUSES.ok;
};

/** Subscribes a new detector to `accelerometer` and returns the stop function. */
const startSampling = (accelerometer, { onCompressions, onCandidate, onStatus }) => {
  const detector = createCompressionDetector({ onCandidate });
  let sampleTimestampsMs = [];

  const unsubscribe = accelerometer.subscribe((sample) => {
    sampleTimestampsMs.push(sample.timestampMs);
    const compressionTimestampsMs = detector.addSample(sample);
    const agesMs = compressionTimestampsMs.map((timestampMs) => Math.round(sample.timestampMs - timestampMs));
    if (agesMs.length > 0) onCompressions(agesMs);
  });

  const timer = setInterval(() => {
    onStatus(classifySampleRate(sampleTimestampsMs));
    sampleTimestampsMs = [];
  }, STATUS_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};

export const createCompressionSensor = ({ accelerometer, diagnostics }) => ({
  /**
   * Starts counting compressions and returns the stop function. `listeners` has three functions:
   * - `onCompressions(agesMs)` receives the compressions that one sample confirmed, oldest first, as whole ms before that sample.
   * - `onCandidate()` is called for a peak that a later sample may confirm.
   * - `onStatus(status)` receives the measured status every `STATUS_INTERVAL_MS`, or `missing` at once if sampling cannot start.
   */
  start(listeners) {
    let isStopped = false;
    let stopSampling = null;

    const startIfAvailable = async () => {
      const isAvailable = await accelerometer.isAvailable();
      if (isAvailable && !isStopped) stopSampling = startSampling(accelerometer, listeners);
    };

    diagnostics.captureErrors('sensor_failed', startIfAvailable).then(() => {
      if (stopSampling === null && !isStopped) listeners.onStatus(SENSOR_STATUSES.missing);
    });

    return () => {
      isStopped = true;
      stopSampling?.();
    };
  },
});
