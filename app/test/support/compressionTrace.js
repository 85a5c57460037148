import { generateCompressionTrace } from '../../simulation/compressionTrace';

export { generateCompressionTrace };

export const generateRestTrace = (durationMs, options) =>
  generateCompressionTrace({ compressionCount: 0, restBeforeMs: 0, restAfterMs: durationMs, ...options });

/** Returns `traces` as one trace, each starting `gapMs` after the last sample of the one before. */
export const concatenateTraces = (traces, gapMs = 20) =>
  traces.reduce((joinedTrace, trace) => {
    const offsetMs = joinedTrace.at(-1).timestampMs + gapMs;
    return joinedTrace.concat(trace.map((sample) => ({ ...sample, timestampMs: sample.timestampMs + offsetMs })));
  });
