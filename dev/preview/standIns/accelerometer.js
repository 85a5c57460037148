const SAMPLE_INTERVAL_MS = 20;
const STROKE_DURATION_MS = 60000 / 110;
const STROKE_PEAK_G = 0.35;
const COMPRESSIONS_DURATION_MS = 30 * STROKE_DURATION_MS;
const REST_BEFORE_MS = 2000;
const REST_AFTER_MS = 4000;
const CYCLE_DURATION_MS = REST_BEFORE_MS + COMPRESSIONS_DURATION_MS + REST_AFTER_MS;

const getUpwardAccelerationG = (elapsedMs) => {
  const sinceFirstStrokeMs = (elapsedMs % CYCLE_DURATION_MS) - REST_BEFORE_MS;
  if (sinceFirstStrokeMs < 0 || sinceFirstStrokeMs >= COMPRESSIONS_DURATION_MS) return 0;
  return -STROKE_PEAK_G * Math.cos((2 * Math.PI * sinceFirstStrokeMs) / STROKE_DURATION_MS);
};

/** Simulates a phone that lies flat through 30 sinusoidal compressions at 110 per minute and a breath break, in a loop. */
export const accelerometer = {
  isAvailable: async () => true,

  subscribe(onSample) {
    const startMs = performance.now();
    let timestampMs = startMs;

    // Like a real sensor, it loses no sample while the main thread is busy.
    const deliverDueSamples = () => {
      while (timestampMs <= performance.now()) {
        onSample({ timestampMs, x: 0, y: 0, z: 1 + getUpwardAccelerationG(timestampMs - startMs) });
        timestampMs += SAMPLE_INTERVAL_MS;
      }
    };

    const timer = setInterval(deliverDueSamples, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
