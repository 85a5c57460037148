// A physical model of a phone on a chest, shared by the tests and the detector's benchmark. The app does not import it.

const CM_PER_SEC_SQUARED_PER_G = 980.665;
const WOBBLE_FREQUENCIES_HZ = { x: 1.3, y: 2.3, z: 3.7 };

/**
 * A stroke is a list of phases. `duration` is a fraction of the stroke and `travel` a fraction of the depth, positive upwards.
 * A stroke lasts one compression interval or `maxDurationMs`, whichever is shorter; the chest then rests until the next one.
 */
const STROKE_SHAPES = {
  // A sinusoid: the weakest acceleration peak of the three shapes.
  smooth: {
    maxDurationMs: Infinity,
    phases: [
      { duration: 0.5, travel: -1 },
      { duration: 0.5, travel: 1 },
    ],
  },
  // A quick push, and a release that overshoots and rebounds.
  sharp: {
    maxDurationMs: 600,
    phases: [
      { duration: 0.3, travel: -1 },
      { duration: 0.35, travel: 1.1 },
      { duration: 0.2, travel: -0.1 },
      { duration: 0.15, travel: 0 },
    ],
  },
  // A stop at full depth, which splits the acceleration peak in two.
  held: {
    maxDurationMs: 900,
    phases: [
      { duration: 0.3, travel: -1 },
      { duration: 0.25, travel: 0 },
      { duration: 0.35, travel: 1 },
      { duration: 0.1, travel: 0 },
    ],
  },
};

const DEFAULT_OPTIONS = {
  ratePerMinute: 110,
  depthCm: 5,
  compressionCount: 30,
  strokeShape: 'smooth',
  strokeVariation: 0.03, // Largest relative deviation of one stroke's interval and depth.
  restBeforeMs: 200,
  restAfterMs: 200,
  sampleRateHz: 50,
  spacingVariation: 0.2, // Largest relative deviation of the time between two samples.
  tiltDegrees: 0, // 0 puts gravity on +z and 180 on -z.
  wobbleG: 0, // Amplitude of hand movement on each axis.
  noiseG: 0.005, // Standard deviation on each axis.
  biasG: 0, // Constant offset on each axis.
  scaleError: 0, // 0.03 reads 3% high.
  seed: 1,
};

/** Returns a seeded linear congruential generator, with the constants from Numerical Recipes. */
const createRandom = (seed) => {
  let state = seed;
  const drawUniform = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
  return {
    drawFactor: (variation) => 1 + variation * (2 * drawUniform() - 1),
    drawGaussian: () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform()),
  };
};

/** Returns the `{ durationMs, travelCm }` segments of one compression interval. */
const planCompression = ({ ratePerMinute, depthCm, strokeShape, strokeVariation }, random) => {
  const { maxDurationMs, phases } = STROKE_SHAPES[strokeShape];
  const intervalMs = (60000 / ratePerMinute) * random.drawFactor(strokeVariation);
  const strokeDepthCm = depthCm * random.drawFactor(strokeVariation);
  const strokeDurationMs = Math.min(intervalMs, maxDurationMs);
  return [
    ...phases.map(({ duration, travel }) => ({ durationMs: duration * strokeDurationMs, travelCm: travel * strokeDepthCm })),
    { durationMs: intervalMs - strokeDurationMs, travelCm: 0 },
  ];
};

/** Returns the upward acceleration `elapsedMs` into a segment whose position follows half a cosine. */
const getAccelerationG = ({ durationMs, travelCm }, elapsedMs) => {
  const radiansPerSec = Math.PI / (durationMs / 1000);
  const amplitudeG = ((travelCm / 2) * radiansPerSec ** 2) / CM_PER_SEC_SQUARED_PER_G;
  return amplitudeG * Math.cos((Math.PI * elapsedMs) / durationMs);
};

const readSensor = (timestampMs, verticalG, { tiltDegrees, wobbleG, noiseG, biasG, scaleError }, random) => {
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const upDirection = { x: 0.6 * Math.sin(tiltRadians), y: 0.8 * Math.sin(tiltRadians), z: Math.cos(tiltRadians) };
  const readAxis = (axis) => {
    const wobblePhase = 2 * Math.PI * WOBBLE_FREQUENCIES_HZ[axis] * (timestampMs / 1000);
    const exactG = verticalG * upDirection[axis] + wobbleG * Math.sin(wobblePhase);
    return exactG * (1 + scaleError) + biasG + noiseG * random.drawGaussian();
  };
  return { timestampMs, x: readAxis('x'), y: readAxis('y'), z: readAxis('z') };
};

/**
 * Returns the accelerometer samples `{ timestampMs, x, y, z }` of a phone on a chest, in g with gravity, from `timestampMs` 0.
 * `overrides` replaces any of `DEFAULT_OPTIONS`. Equal options give equal samples.
 */
export const generateCompressionTrace = (overrides) => {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandom(options.seed);
  const segments = [
    { durationMs: options.restBeforeMs, travelCm: 0 },
    ...Array.from({ length: options.compressionCount }).flatMap(() => planCompression(options, random)),
    { durationMs: options.restAfterMs, travelCm: 0 },
  ];

  const samples = [];
  let timestampMs = 0;
  let segmentStartMs = 0;
  for (const segment of segments) {
    while (timestampMs < segmentStartMs + segment.durationMs) {
      const verticalG = 1 + getAccelerationG(segment, timestampMs - segmentStartMs);
      samples.push(readSensor(timestampMs, verticalG, options, random));
      timestampMs += (1000 / options.sampleRateHz) * random.drawFactor(options.spacingVariation);
    }
    segmentStartMs += segment.durationMs;
  }
  return samples;
};
