import { generateCompressionTrace } from '../../../app/test/support/compressionTrace';

const DELIVERY_INTERVAL_MS = 20;

/** Replays 30 generated compressions and a breath break, in a loop. */
export const accelerometer = {
  isAvailable: async () => true,

  subscribe(onSample) {
    const trace = generateCompressionTrace({ compressionCount: 30, restBeforeMs: 2000, restAfterMs: 4000 });
    let loopStartMs = performance.now();
    let sampleIndex = 0;

    const deliverDueSamples = () => {
      while (loopStartMs + trace[sampleIndex].timestampMs <= performance.now()) {
        const timestampMs = loopStartMs + trace[sampleIndex].timestampMs;
        onSample({ ...trace[sampleIndex], timestampMs });
        sampleIndex = (sampleIndex + 1) % trace.length;
        if (sampleIndex === 0) loopStartMs = timestampMs + DELIVERY_INTERVAL_MS;
      }
    };

    const timer = setInterval(deliverDueSamples, DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
