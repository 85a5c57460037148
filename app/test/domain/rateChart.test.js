import { buildRateChart } from '../../src/domain/rateChart';
import { DAY_MS } from '../support/clock';
import { createCompressions, createEvent } from '../support/events';

const createSteadyRun = (startMs, count) =>
  createCompressions(
    Array.from({ length: count }, (_, index) => startMs + index * 500),
    120
  );

it('returns null if no compression has a rate', () => {
  expect(buildRateChart(createCompressions([0, 500]))).toBeNull();
});

describe('a chart of 6,600 compressions', () => {
  const events = [...createSteadyRun(0, 3300), ...createSteadyRun(1652000, 3300)];
  events[1000].value = 171;
  events[1001].value = 64;
  const { runs, axisMin, axisMax } = buildRateChart(events);

  it('is downsampled', () => {
    expect(runs.flat().length).toBeLessThan(310);
  });

  it('keeps single peaks', () => {
    expect(runs.flat().map((point) => point.value)).toEqual(expect.arrayContaining([171, 64]));
  });

  it('keeps both edges of a short gap', () => {
    expect([runs[0].at(-1).at, runs[1][0].at]).toEqual([1649500, 1652000]);
  });

  it('extends the rate axis to the peaks', () => {
    expect([axisMin, axisMax]).toEqual([60, 180]);
  });
});

it('plots a gap of a day as 5 minutes', () => {
  const chart = buildRateChart([...createSteadyRun(0, 3), createEvent('shock', DAY_MS)]);

  expect(chart.shocks).toMatchObject([{ at: DAY_MS, plotMs: 301000 }]);
});
