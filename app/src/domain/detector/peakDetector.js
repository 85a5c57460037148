// A lobe is a sequence of samples on one side of gravity: negative as a push starts, positive as the chest stops it.

const CM_PER_SEC_SQUARED_PER_G = 980.665;

const HYSTERESIS_FRACTION_OF_NOISE = 0.5;
const MAX_HYSTERESIS_G = 0.02;

const MIN_VELOCITY_CHANGE_CM_PER_SEC = 7;
const STRONG_PEAK_G = 0.08;
const WEAK_PEAK_MIN_G = 0.015;
const WEAK_PEAK_MIN_DISPLACEMENT_CM = 2.5;
const DUE_PEAK_LIMIT_FACTOR = 0.5;
const REFRACTORY_MS = 250;

const CALIBRATION_PEAK_COUNT = 3;
const THRESHOLD_FRACTION_OF_MEDIAN_PEAK = 0.25;
const MAX_THRESHOLD_G = 0.3;
const CALIBRATION_TIMEOUT_MS = 2000;

const createLobe = () => ({ peakG: 0, velocityChangeCmPerSec: 0, displacementCm: 0 });

const extendLobe = (lobe, { accelerationG, elapsedMs }) => {
  const elapsedSec = elapsedMs / 1000;
  const velocityStepCmPerSec = accelerationG * CM_PER_SEC_SQUARED_PER_G * elapsedSec;
  lobe.peakG = Math.max(lobe.peakG, accelerationG);
  lobe.displacementCm += (lobe.velocityChangeCmPerSec + velocityStepCmPerSec / 2) * elapsedSec;
  lobe.velocityChangeCmPerSec += velocityStepCmPerSec;
};

const hasLobeEnded = (lobe, { accelerationG, noiseG }) => {
  // Without hysteresis, noise would split the long, low lobe of a slow compression.
  const hysteresisG = Math.min(HYSTERESIS_FRACTION_OF_NOISE * noiseG, MAX_HYSTERESIS_G);
  const hasChangedSign = Math.sign(accelerationG) !== Math.sign(lobe.velocityChangeCmPerSec);
  return hasChangedSign && Math.abs(accelerationG) >= hysteresisG;
};

const isStrongLobe = (lobe) => lobe.peakG >= STRONG_PEAK_G;

const isCompressionLobe = (lobe, noiseG, limitFactor) => {
  // A knock has a high peak but changes the velocity very little.
  if (lobe.velocityChangeCmPerSec < MIN_VELOCITY_CHANGE_CM_PER_SEC) return false;
  if (isStrongLobe(lobe)) return true;
  // A slow compression peaks no higher than an unsteady hand, but moves the phone further.
  const isAboveNoise = lobe.peakG >= Math.max(WEAK_PEAK_MIN_G, limitFactor * noiseG);
  return isAboveNoise && lobe.displacementCm >= limitFactor * WEAK_PEAK_MIN_DISPLACEMENT_CM;
};

const getThresholdG = (calibrationLobes) => {
  if (calibrationLobes.length < CALIBRATION_PEAK_COUNT) return 0;
  // The median discards one outlier, such as the impact of putting the phone down.
  const peaksG = calibrationLobes.map(({ peakG }) => peakG).sort((first, second) => first - second);
  const medianPeakG = peaksG[Math.floor(peaksG.length / 2)];
  return Math.min(THRESHOLD_FRACTION_OF_MEDIAN_PEAK * medianPeakG, MAX_THRESHOLD_G);
};

/**
 * Returns a function that takes each `Motion` and returns a peak `{ timestampMs, orientation, isStrong }` once per stroke, or null.
 * `isPeakDue` lowers the limits for the downstroke and for a weak peak.
 */
export const createPeakDetector = () => {
  let lobe = createLobe();
  let calibrationLobes = [];
  let lastPeakMs = -Infinity;
  // The largest downward velocity change since the last peak. Sampling can start after the first downstroke.
  let downstrokeCmPerSec = MIN_VELOCITY_CHANGE_CM_PER_SEC;

  return (motion, isPeakDue) => {
    const { timestampMs, noiseG, orientation } = motion;
    if (hasLobeEnded(lobe, motion)) lobe = createLobe();
    extendLobe(lobe, motion);
    downstrokeCmPerSec = Math.max(downstrokeCmPerSec, -lobe.velocityChangeCmPerSec);

    // A pause or several missed peaks can mean another rescuer, whose peaks are lower.
    const sincePeakMs = timestampMs - lastPeakMs;
    if (sincePeakMs > CALIBRATION_TIMEOUT_MS) calibrationLobes = [];

    const limitFactor = isPeakDue ? DUE_PEAK_LIMIT_FACTOR : 1;
    if (sincePeakMs < REFRACTORY_MS) return null;
    if (downstrokeCmPerSec < limitFactor * MIN_VELOCITY_CHANGE_CM_PER_SEC) return null;
    if (!isCompressionLobe(lobe, noiseG, limitFactor)) return null;
    if (lobe.peakG <= getThresholdG(calibrationLobes)) return null;

    downstrokeCmPerSec = 0;
    lastPeakMs = timestampMs;
    // The lobe is stored by reference, because its peak may still rise.
    if (calibrationLobes.length < CALIBRATION_PEAK_COUNT) calibrationLobes.push(lobe);
    return { timestampMs, orientation, isStrong: isStrongLobe(lobe) };
  };
};
