import { clamp } from '../../helpers/math';
import { getMagnitude } from './vector';

const SMOOTHING_TIME_CONSTANT_MS = 60;
const ORIENTATION_TIME_CONSTANT_MS = 250;
const AVERAGING_TIME_CONSTANT_MS = 2000;
const MIN_GRAVITY_G = 0.9;
const MAX_GRAVITY_G = 1.1;

/**
 * @typedef {object} Motion
 * @property {number} timestampMs The timestamp of the sample.
 * @property {number} elapsedMs The time since the previous sample.
 * @property {number} accelerationG The smoothed upward acceleration without gravity, so 0.3 is a sensor reading of 1.3 g.
 * @property {number} noiseG The mean difference between consecutive samples that slow motion does not explain.
 * @property {{ x: number, y: number, z: number }} orientation The direction of gravity on the phone's axes.
 */

const applyLowPass = (previous, input, elapsedMs, timeConstantMs) => {
  const decayFactor = Math.exp(-elapsedMs / timeConstantMs);
  return input + (previous - input) * decayFactor;
};

const applyVectorLowPass = (previous, input, elapsedMs, timeConstantMs) => ({
  x: applyLowPass(previous.x, input.x, elapsedMs, timeConstantMs),
  y: applyLowPass(previous.y, input.y, elapsedMs, timeConstantMs),
  z: applyLowPass(previous.z, input.z, elapsedMs, timeConstantMs),
});

/** Returns a function that converts each sample after `firstSample` to a `Motion`. */
export const createSampleFilter = (firstSample) => {
  let smoothedSample = firstSample;
  let orientation = firstSample;
  // Gravity is measured, because the bias of a sensor can exceed the peak of a slow compression.
  let gravityG = 1;
  let noiseG = 0;
  let previousResidualG = 0;

  return (sample, elapsedMs) => {
    const { timestampMs } = sample;
    const residualG = getMagnitude(sample) - getMagnitude(smoothedSample);
    smoothedSample = applyVectorLowPass(smoothedSample, sample, elapsedMs, SMOOTHING_TIME_CONSTANT_MS);
    orientation = applyVectorLowPass(orientation, sample, elapsedMs, ORIENTATION_TIME_CONSTANT_MS);
    const magnitudeG = getMagnitude(smoothedSample);

    // The time constant starts short, so that the initial values have no lasting effect.
    const timeConstantMs = Math.min(timestampMs - firstSample.timestampMs, AVERAGING_TIME_CONSTANT_MS);
    const meanMagnitudeG = applyLowPass(gravityG, magnitudeG, elapsedMs, timeConstantMs);
    gravityG = clamp(meanMagnitudeG, MIN_GRAVITY_G, MAX_GRAVITY_G);

    // Slow motion leaves nearly the same residual in consecutive samples. Noise does not.
    noiseG = applyLowPass(noiseG, Math.abs(residualG - previousResidualG), elapsedMs, timeConstantMs);
    previousResidualG = residualG;

    return { timestampMs, elapsedMs, accelerationG: magnitudeG - gravityG, noiseG, orientation };
  };
};
