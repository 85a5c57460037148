const MS_PER_MINUTE = 60_000;
const FIRST_COMPRESSION_AT_MS = 3000;
const BREATHS_DURATION_MS = 5000;
const PAUSE_DURATION_MS = 15_000;
const AED_STEP_DURATION_MS = 8000;
const RATE_WINDOW_COMPRESSION_COUNT = 5;
const RATE_VARIATION_PER_MINUTE = 7;
const RATE_VARIATION_PERIOD_MS = 50_000;

/** Returns the rate at the last of `compressionTimesMs`, averaged over the rate window, or null for the first compression of a run. */
const calculateRate = (compressionTimesMs) => {
  const windowTimesMs = compressionTimesMs.slice(-RATE_WINDOW_COMPRESSION_COUNT);
  if (windowTimesMs.length < 2) return null;
  const averageIntervalMs = (windowTimesMs.at(-1) - windowTimesMs[0]) / (windowTimesMs.length - 1);
  return Math.round(MS_PER_MINUTE / averageIntervalMs);
};

/** Returns the interval between compressions at `timeMs`, for a rate that oscillates around `ratePerMinute`. */
const calculateIntervalMs = (ratePerMinute, timeMs) => {
  const variation = RATE_VARIATION_PER_MINUTE * Math.sin((2 * Math.PI * timeMs) / RATE_VARIATION_PERIOD_MS);
  return Math.round(MS_PER_MINUTE / (ratePerMinute + variation));
};

/** Returns the `{ at, type, value }` events of a session. `pauseAfterCycle` and `shockAfterCycle` are optional and count from 1. */
export const generateEvents = ({ cycleCount, compressionsPerCycle, ratePerMinute, pauseAfterCycle, shockAfterCycle }) => {
  const events = [];
  let timeMs = FIRST_COMPRESSION_AT_MS;

  const addEvent = (type, { delayMs = 0, value = null } = {}) => {
    timeMs += delayMs;
    events.push({ at: timeMs, type, value });
  };

  const addCycle = () => {
    const compressionTimesMs = [];
    while (compressionTimesMs.length < compressionsPerCycle) {
      const delayMs = calculateIntervalMs(ratePerMinute, timeMs);
      compressionTimesMs.push(timeMs + delayMs);
      addEvent('compression', { delayMs, value: calculateRate(compressionTimesMs) });
    }
    addEvent('cycle_end');
    addEvent('breaths_done', { delayMs: BREATHS_DURATION_MS });
  };

  for (let cycleNumber = 1; cycleNumber <= cycleCount; cycleNumber += 1) {
    addCycle();
    if (cycleNumber === shockAfterCycle) {
      addEvent('aed_arrived');
      addEvent('aed_analyse', { delayMs: AED_STEP_DURATION_MS });
      addEvent('shock', { delayMs: AED_STEP_DURATION_MS });
    }
    if (cycleNumber === pauseAfterCycle) {
      addEvent('pause');
      addEvent('resume', { delayMs: PAUSE_DURATION_MS });
    }
  }
  addEvent('end');
  return events;
};
