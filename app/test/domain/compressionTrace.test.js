import { concatenateTraces, generateCompressionTrace } from '../support/compressionTrace';

const IDEAL_OPTIONS = { noiseG: 0, strokeVariation: 0, spacingVariation: 0 };

/** Integrates the acceleration of `samples`, taken 1 ms apart, twice and returns the largest downward displacement. */
const measureDepthCm = (samples) => {
  let velocityCmPerSec = 0;
  let positionCm = 0;
  let depthCm = 0;
  for (const { z } of samples) {
    velocityCmPerSec += ((z - 1) * 980.665) / 1000;
    positionCm += velocityCmPerSec / 1000;
    depthCm = Math.max(depthCm, -positionCm);
  }
  return depthCm;
};

describe('generateCompressionTrace', () => {
  it('starts at timestampMs 0 and samples at sampleRateHz', () => {
    const samples = generateCompressionTrace({ ...IDEAL_OPTIONS, sampleRateHz: 25 });

    expect(samples.slice(0, 3).map(({ timestampMs }) => timestampMs)).toEqual([0, 40, 80]);
  });

  it.each(['smooth', 'sharp', 'held'])('moves a %s stroke by depthCm', (strokeShape) => {
    const samples = generateCompressionTrace({ ...IDEAL_OPTIONS, strokeShape, depthCm: 5, compressionCount: 1, sampleRateHz: 1000 });

    expect(measureDepthCm(samples)).toBeCloseTo(5, 0);
  });

  it('returns equal samples for equal seeds', () => {
    expect(generateCompressionTrace({ seed: 7 })).toEqual(generateCompressionTrace({ seed: 7 }));
  });

  it('returns different samples for different seeds', () => {
    expect(generateCompressionTrace({ seed: 7 })).not.toEqual(generateCompressionTrace({ seed: 8 }));
  });
});

describe('concatenateTraces', () => {
  it('starts each trace gapMs after the previous one', () => {
    const trace = [{ timestampMs: 0 }, { timestampMs: 10 }];

    expect(concatenateTraces([trace, trace], 100).map(({ timestampMs }) => timestampMs)).toEqual([0, 10, 110, 120]);
  });
});
