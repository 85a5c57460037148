import { appendToRateWindow, calculateRate, expireRateWindow } from '../../src/domain/rate';

describe('calculateRate', () => {
  it.each([
    [[], null],
    [[1000], null],
    [[1000, 1000], null],
    [[0, 500], 120],
    [[0, 400, 1000, 1500, 2400], 100],
    [[0, 498], 120],
  ])('returns for %j the rate %s', (rateWindow, expectedRate) => {
    expect(calculateRate(rateWindow)).toBe(expectedRate);
  });
});

it('keeps the last 5 compressions in the window', () => {
  expect(appendToRateWindow([1, 2, 3, 4, 5], 6)).toEqual([2, 3, 4, 5, 6]);
});

it.each([
  [2500, [0, 500]],
  [2501, []],
])('at %i ms, expires the window [0, 500] to %j', (offsetMs, expectedWindow) => {
  expect(expireRateWindow([0, 500], offsetMs)).toEqual(expectedWindow);
});
