import { createRhythmTracker } from '../../../src/domain/detector/rhythmTracker';

let onCandidate;
let tracker;

const addPeak = (timestampMs, { tiltDegrees = 0, isStrong = true } = {}) => {
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const orientation = { x: Math.sin(tiltRadians), y: 0, z: Math.cos(tiltRadians) };
  return tracker.addPeak({ timestampMs, orientation, isStrong });
};

/** Returns every timestamp that the peaks at `timestampsMs` confirm. */
const addPeaks = (timestampsMs, options) => timestampsMs.flatMap((timestampMs) => addPeak(timestampMs, options));

beforeEach(() => {
  onCandidate = jest.fn();
  tracker = createRhythmTracker(onCandidate);
});

describe('before a rhythm is confirmed', () => {
  it('confirms four regular peaks together, each with its own timestamp', () => {
    addPeaks([0, 500, 1050]);

    expect(addPeak(1600)).toEqual([0, 500, 1050, 1600]);
  });

  it.each([
    ['the longest interval is 1.6 times the shortest', [0, 500, 1000, 1800]],
    ['the intervals are 2 s', [0, 2000, 4000, 6000]],
    ['the first ones are irregular', [0, 900, 1200, 1700, 2200, 2700]],
    ['the fourth stroke at 40 per minute is missed', [0, 1500, 3000, 6100, 7600, 9100, 10600]],
  ])('confirms every peak if %s', (_condition, timestampsMs) => {
    expect(addPeaks(timestampsMs)).toEqual(timestampsMs);
  });

  it.each([
    ['there are only three', [0, 500, 1000]],
    ['the longest interval is over 1.6 times the shortest', [0, 500, 1000, 1801]],
    ['an interval is over 2 s', [0, 2000, 4000, 6001]],
  ])('confirms no peak if %s', (_condition, timestampsMs) => {
    expect(addPeaks(timestampsMs)).toEqual([]);
  });

  it('omits a peak that precedes the rhythm by over 2.5 intervals', () => {
    expect(addPeaks([0, 1300, 1800, 2300, 2800])).toEqual([1300, 1800, 2300, 2800]);
  });

  it('omits the peaks before a rotation of over 20 degrees', () => {
    addPeaks([0, 500], { tiltDegrees: 21 });

    expect(addPeaks([1000, 1500, 2000, 2500])).toEqual([1000, 1500, 2000, 2500]);
  });

  it('confirms at most ten peaks together', () => {
    addPeaks([0, 300, 1300, 1600, 2600, 2900, 3900, 4200, 5200, 5700, 6200]);

    expect(addPeak(6700)).toHaveLength(10);
  });

  it('has no due peak', () => {
    addPeaks([0, 500, 1000]);

    expect(tracker.isPeakDue(1500)).toBe(false);
  });
});

describe('after a rhythm of 500 ms is confirmed at 1500 ms', () => {
  beforeEach(() => {
    addPeaks([0, 500, 1000, 1500]);
  });

  it.each([
    ['an irregular peak', 1800, {}],
    ['a peak after a gap of 5 s', 6500, {}],
    ['a peak after a rotation of 19 degrees', 2000, { tiltDegrees: 19 }],
    ['a weak peak after one missed stroke', 2500, { isStrong: false }],
  ])('confirms %s at once', (_description, timestampMs, options) => {
    expect(addPeak(timestampMs, options)).toEqual([timestampMs]);
  });

  it.each([
    ['a peak after a gap of over 5 s', 6501, {}],
    ['a peak after a rotation of 21 degrees', 2000, { tiltDegrees: 21 }],
    ['a weak peak after two missed strokes', 3000, { isStrong: false }],
  ])('does not confirm %s', (_description, timestampMs, options) => {
    expect(addPeak(timestampMs, options)).toEqual([]);
  });

  it('repeats no timestamp when it confirms the next run', () => {
    expect(addPeaks([2000, 2500, 3000, 3500], { tiltDegrees: 30 })).toEqual([2000, 2500, 3000, 3500]);
  });

  it.each([
    [1900, false],
    [1950, true],
    [2150, true],
    [2200, false],
  ])('isPeakDue(%d) returns %p', (timestampMs, expected) => {
    expect(tracker.isPeakDue(timestampMs)).toBe(expected);
  });

  it('follows a change of rate', () => {
    addPeaks([2500, 3500, 4500]);

    expect(tracker.isPeakDue(5500)).toBe(true);
  });

  it('keeps its interval through a missed stroke', () => {
    addPeak(2500);

    expect(tracker.isPeakDue(3000)).toBe(true);
  });
});

describe('onCandidate', () => {
  const IRREGULAR_TIMESTAMPS_MS = [0, 2500, 3000, 5500, 8000];

  it('is called for the three peaks before a confirmation only', () => {
    addPeaks([0, 500, 1000, 1500, 2000]);

    expect(onCandidate).toHaveBeenCalledTimes(3);
  });

  it('is not called once peaks have arrived for 8 s without a rhythm', () => {
    addPeaks([...IRREGULAR_TIMESTAMPS_MS, 8500, 11000]);

    expect(onCandidate).toHaveBeenCalledTimes(5);
  });

  it('is called again after 5 s without a peak', () => {
    addPeaks(IRREGULAR_TIMESTAMPS_MS);
    onCandidate.mockClear();

    addPeak(13001);

    expect(onCandidate).toHaveBeenCalledTimes(1);
  });

  it('is called again for the run after a confirmed one', () => {
    addPeaks([...IRREGULAR_TIMESTAMPS_MS, 8500, 9000, 9500]);
    onCandidate.mockClear();

    addPeak(10000, { tiltDegrees: 30 });

    expect(onCandidate).toHaveBeenCalledTimes(1);
  });
});
