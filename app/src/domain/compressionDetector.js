// Counts chest compressions in accelerometer samples. docs/phone-on-chest.md explains the method and its limits.
// A lobe is a run of samples on one side of gravity: negative as a push starts, positive as the chest stops it.
// Peaks and thresholds are relative to gravity, so 0.3 g here is a sensor reading of 1.3 g.

const CM_PER_SEC_SQUARED_PER_G = 980.665;

const SMOOTHING_TIME_CONSTANT_MS = 60;
const AVERAGING_TIME_CONSTANT_MS = 2000;
const MAX_GRAVITY_ERROR_G = 0.1;
const MAX_SAMPLE_GAP_MS = 500;

const MIN_VELOCITY_CHANGE_CM_PER_SEC = 7;
const STRONG_PEAK_G = 0.08;
const WEAK_PEAK_MIN_G = 0.015;
const WEAK_PEAK_MIN_NOISE_RATIO = 2;
const WEAK_PEAK_MIN_DISPLACEMENT_CM = 2.5;
const REFRACTORY_MS = 250;

const CALIBRATION_PEAK_COUNT = 3;
const THRESHOLD_FRACTION_OF_MEDIAN_PEAK = 0.25;
const MAX_THRESHOLD_G = 0.3;
const CALIBRATION_TIMEOUT_MS = 2000;

const lowPass = (previous, input, elapsedMs, timeConstantMs) => input + (previous - input) * Math.exp(-elapsedMs / timeConstantMs);

const getMagnitude = ({ x, y, z }) => Math.hypot(x, y, z);

const clampGravity = (gravityG) => Math.min(Math.max(gravityG, 1 - MAX_GRAVITY_ERROR_G), 1 + MAX_GRAVITY_ERROR_G);

/** Returns a function that reduces each further sample to its smoothed upward acceleration and the current noise level. */
const createSampleFilter = (firstSample) => {
  const smoothed = { x: firstSample.x, y: firstSample.y, z: firstSample.z };
  // Gravity is measured, because the bias of a sensor can exceed the peak of a slow compression.
  let gravityG = 1;
  let noiseG = 0;
  let previousResidualG = 0;

  return (sample, elapsedMs) => {
    const residualG = getMagnitude(sample) - getMagnitude(smoothed);
    smoothed.x = lowPass(smoothed.x, sample.x, elapsedMs, SMOOTHING_TIME_CONSTANT_MS);
    smoothed.y = lowPass(smoothed.y, sample.y, elapsedMs, SMOOTHING_TIME_CONSTANT_MS);
    smoothed.z = lowPass(smoothed.z, sample.z, elapsedMs, SMOOTHING_TIME_CONSTANT_MS);
    const magnitudeG = getMagnitude(smoothed);

    // The time constant starts short, so that the initial values have no lasting effect.
    const timeConstantMs = Math.min(sample.timestampMs - firstSample.timestampMs, AVERAGING_TIME_CONSTANT_MS);
    gravityG = clampGravity(lowPass(gravityG, magnitudeG, elapsedMs, timeConstantMs));
    // Slow motion leaves nearly the same residual in consecutive samples. Noise does not.
    noiseG = lowPass(noiseG, Math.abs(residualG - previousResidualG), elapsedMs, timeConstantMs);
    previousResidualG = residualG;

    return { accelerationG: magnitudeG - gravityG, noiseG };
  };
};

const createLobe = () => ({ peakG: 0, velocityChangeCmPerSec: 0, displacementCm: 0 });

const extendLobe = (lobe, accelerationG, elapsedMs) => {
  const elapsedSec = elapsedMs / 1000;
  const velocityStepCmPerSec = accelerationG * CM_PER_SEC_SQUARED_PER_G * elapsedSec;
  lobe.peakG = Math.max(lobe.peakG, accelerationG);
  lobe.displacementCm += (lobe.velocityChangeCmPerSec + velocityStepCmPerSec / 2) * elapsedSec;
  lobe.velocityChangeCmPerSec += velocityStepCmPerSec;
};

const isDownstroke = (lobe) => lobe.velocityChangeCmPerSec <= -MIN_VELOCITY_CHANGE_CM_PER_SEC;

const isCompressionPeak = (lobe, noiseG) => {
  // A knock has a high peak but changes the velocity very little.
  if (lobe.velocityChangeCmPerSec < MIN_VELOCITY_CHANGE_CM_PER_SEC) return false;
  if (lobe.peakG >= STRONG_PEAK_G) return true;
  // A slow compression peaks no higher than an unsteady hand, but moves the phone further.
  const isAboveNoise = lobe.peakG >= Math.max(WEAK_PEAK_MIN_G, WEAK_PEAK_MIN_NOISE_RATIO * noiseG);
  return isAboveNoise && lobe.displacementCm >= WEAK_PEAK_MIN_DISPLACEMENT_CM;
};

const getThresholdG = (calibrationLobes) => {
  if (calibrationLobes.length < CALIBRATION_PEAK_COUNT) return 0;
  // The median discards one outlier, such as the impact of putting the phone down.
  const peaksG = calibrationLobes.map(({ peakG }) => peakG).sort((first, second) => first - second);
  const medianPeakG = peaksG[Math.floor(peaksG.length / 2)];
  return Math.min(THRESHOLD_FRACTION_OF_MEDIAN_PEAK * medianPeakG, MAX_THRESHOLD_G);
};

/** Returns a function that takes each further sample of one uninterrupted stream and returns true for a compression. */
const createStreamDetector = (firstSample) => {
  const filterSample = createSampleFilter(firstSample);
  let lobe = createLobe();
  let calibrationLobes = [];
  let isArmed = true;
  let lastCompressionMs = -Infinity;

  return (sample, elapsedMs) => {
    const { accelerationG, noiseG } = filterSample(sample, elapsedMs);
    if (Math.sign(accelerationG) !== Math.sign(lobe.velocityChangeCmPerSec)) lobe = createLobe();
    extendLobe(lobe, accelerationG, elapsedMs);

    // A pause or a run of missed peaks can mean another rescuer, whose peaks are lower.
    const sinceCompressionMs = sample.timestampMs - lastCompressionMs;
    if (sinceCompressionMs > CALIBRATION_TIMEOUT_MS) calibrationLobes = [];

    if (isDownstroke(lobe)) isArmed = true;
    if (!isArmed || sinceCompressionMs < REFRACTORY_MS) return false;
    if (!isCompressionPeak(lobe, noiseG) || lobe.peakG <= getThresholdG(calibrationLobes)) return false;

    isArmed = false;
    lastCompressionMs = sample.timestampMs;
    // The lobe is stored by reference, because its peak may still rise.
    if (calibrationLobes.length < CALIBRATION_PEAK_COUNT) calibrationLobes.push(lobe);
    return true;
  };
};

/**
 * Returns `{ addSample }`. `addSample({ timestampMs, x, y, z })` takes a reading in g, gravity included, and returns true
 * once for each compression. It ignores a sample that is not finite, repeats a timestamp or arrives out of order.
 * A timestamp more than `MAX_SAMPLE_GAP_MS` from the previous one, in either direction, restarts detection.
 */
export const createCompressionDetector = () => {
  let detectCompression = null;
  let previousTimestampMs = -Infinity;

  const addSample = (sample) => {
    if (![sample.timestampMs, sample.x, sample.y, sample.z].every(Number.isFinite)) return false;

    const elapsedMs = sample.timestampMs - previousTimestampMs;
    if (Math.abs(elapsedMs) > MAX_SAMPLE_GAP_MS) {
      previousTimestampMs = sample.timestampMs;
      detectCompression = createStreamDetector(sample);
      return false;
    }
    if (elapsedMs <= 0) return false;

    previousTimestampMs = sample.timestampMs;
    return detectCompression(sample, elapsedMs);
  };

  return { addSample };
};
