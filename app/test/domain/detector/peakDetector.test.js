import { createPeakDetector } from '../../../src/domain/detector/peakDetector';
import { createSampleFilter } from '../../../src/domain/detector/sampleFilter';
import { generateCompressionTrace } from '../../support/compressionTrace';

const STEP_SAMPLE_INTERVAL_MS = 10;

const detectPeaks = (samples, { isPeakDue = false } = {}) => {
  const filterSample = createSampleFilter(samples[0]);
  const detectPeak = createPeakDetector();
  const motions = samples.slice(1).map((sample, index) => filterSample(sample, sample.timestampMs - samples[index].timestampMs));
  return motions.map((motion) => detectPeak(motion, isPeakDue)).filter((peak) => peak !== null);
};

/** Returns one second at rest followed by `steps`, each a constant reading given as `[magnitudeG, durationMs]`. */
const generateSteps = (steps) =>
  [[1, 1000], ...steps]
    .flatMap(([magnitudeG, durationMs]) => Array(durationMs / STEP_SAMPLE_INTERVAL_MS).fill(magnitudeG))
    .map((z, index) => ({ timestampMs: index * STEP_SAMPLE_INTERVAL_MS, x: 0, y: 0, z }));

/** Returns one square-wave stroke a second, peaking at each reading of `peaksG`. */
const generatePeaks = (peaksG) =>
  generateSteps(
    peaksG.flatMap((peakG) => {
      const troughG = 1 - (peakG - 1) / 4;
      return [
        [troughG, 400],
        [peakG, 200],
        [troughG, 400],
      ];
    })
  );

it('finds no peak in a sensor drift of 0.01 g', () => {
  const samples = generateSteps([
    [1, 5000],
    [1.01, 5000],
  ]);

  expect(detectPeaks(samples)).toEqual([]);
});

it('finds no peak in a knock of 1.5 g', () => {
  const samples = generateSteps([
    [1.5, 20],
    [0.5, 20],
    [1, 1000],
  ]);

  expect(detectPeaks(samples)).toEqual([]);
});

it('finds no peak in the chest movement of rescue breaths', () => {
  const samples = generateCompressionTrace({ compressionCount: 2, ratePerMinute: 30, depthCm: -2 });

  expect(detectPeaks(samples)).toEqual([]);
});

it.each([
  [110, true],
  [40, false],
])('reports a 5 cm stroke at %d per minute with isStrong %p', (ratePerMinute, isStrong) => {
  const samples = generateCompressionTrace({ compressionCount: 1, ratePerMinute });

  expect(detectPeaks(samples)).toMatchObject([{ isStrong }]);
});

it.each([
  [false, 1],
  [true, 2],
])('with isPeakDue %p, finds %d of two peaks that only a small downstroke separates', (isPeakDue, expectedCount) => {
  const samples = generateSteps([
    [1, 2000],
    [1.3, 100],
    [0.93, 200],
    [1.3, 100],
  ]);

  expect(detectPeaks(samples, { isPeakDue })).toHaveLength(expectedCount);
});

it.each([
  [1, 150],
  [2, 300],
])('finds %d of two peaks %d ms apart', (expectedCount, peakIntervalMs) => {
  const stroke = [
    [2, 50],
    [0.3, 70],
    [1, peakIntervalMs - 120],
  ];
  const samples = generateSteps([...stroke, ...stroke, [1, 1000]]);

  expect(detectPeaks(samples)).toHaveLength(expectedCount);
});

it.each([
  [-0.009, 1],
  [-0.011, 0],
])('with a noiseG of 0.02 and a dip to %d g inside a weak peak, finds %d peaks', (dipG, expectedCount) => {
  const detectPeak = createPeakDetector();
  const accelerationsG = [0.025, 0.025, 0.025, dipG, 0.025, 0.025, 0.025];
  const motions = accelerationsG.map((accelerationG, index) => ({ timestampMs: 100 * index, elapsedMs: 100, accelerationG, noiseG: 0.02 }));

  const peaks = motions.map((motion) => detectPeak(motion, false)).filter((peak) => peak !== null);

  expect(peaks).toHaveLength(expectedCount);
});

describe('calibration', () => {
  it.each([
    ['accepts a low peak among the first three', [1.8, 1.8, 1.15], 3],
    ['rejects a peak under a quarter of the first three', [1.8, 1.8, 1.8, 1.15], 3],
    ['accepts a peak over a quarter of the first three', [1.8, 1.8, 1.8, 1.25], 4],
    ['never raises the threshold above 1.3 g', [3, 3, 3, 1.33], 4],
    ['does not take the threshold from one impact among the first three peaks', [3, 1.15, 1.15, 1.15], 4],
  ])('%s', (_description, peaksG, expectedCount) => {
    const samples = generatePeaks(peaksG);

    expect(detectPeaks(samples)).toHaveLength(expectedCount);
  });
});
