export const BEATS_PER_MINUTE = 110;
export const BEAT_INTERVAL_MS = 60000 / BEATS_PER_MINUTE;

/** Returns the signed distance from `elapsedMs` to the nearest beat, where beat 0 is at 0 ms. It is positive after the beat. */
export const getBeatPhaseMs = (elapsedMs) => elapsedMs - Math.round(elapsedMs / BEAT_INTERVAL_MS) * BEAT_INTERVAL_MS;
