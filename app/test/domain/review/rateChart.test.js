import { buildRateChart } from '../../../src/domain/review/rateChart';
import { recordMissedShock } from '../../../src/domain/session/decisions';
import { DAY_MS } from '../../support/clock';
import { createEvent, createRun } from '../../support/events';
import { addCompressions, elapseTime } from '../../support/liveSession';
import { reviewEvents, reviewSession } from '../../support/review';

const chartEvents = (events) => buildRateChart(reviewEvents(events));

it('has no rate plot for three quick taps in five paced minutes', () => {
  const review = reviewSession([addCompressions(3, 300), elapseTime(300000)]);

  expect(buildRateChart(review).ratePlot).toBeNull();
});

it.each([
  [99, false],
  [100, true],
  [120, true],
  [200, false],
])('draws a steady rate of %i as in target: %s', (rate, expected) => {
  const { ratePlot } = chartEvents(createRun(0, 2, rate));

  expect(ratePlot.lines).toMatchObject([{ isInTarget: expected }]);
});

it('splits a line where it crosses the limits of the target', () => {
  const { ratePlot } = chartEvents([createEvent('compression', 0, 130), createEvent('compression', 400, 90)]);

  expect(ratePlot.lines).toMatchObject([
    { to: { plotMs: 100, rate: 120 }, isInTarget: false },
    { to: { plotMs: 300, rate: 100 }, isInTarget: true },
    { to: { plotMs: 400, rate: 90 }, isInTarget: false },
  ]);
});

describe('a chart of 6,600 compressions', () => {
  const events = [...createRun(0, 3300), ...createRun(1652000, 3300)];
  events[1000].value = 171;
  events[1001].value = 64;
  const { lines, axisMin, axisMax } = chartEvents(events).ratePlot;

  it('is downsampled', () => {
    expect(lines.length).toBeLessThan(310);
  });

  it('keeps single peaks', () => {
    expect(lines.map((line) => line.to.rate)).toEqual(expect.arrayContaining([171, 64]));
  });

  it('draws no line across a short gap', () => {
    expect(lines.filter(({ from, to }) => from.plotMs <= 1649500 && to.plotMs >= 1652000)).toEqual([]);
  });

  it('extends the rate axis to the peaks', () => {
    expect([axisMin, axisMax]).toEqual([60, 180]);
  });
});

it('plots a gap of a day as 5 minutes', () => {
  const chart = chartEvents([...createRun(0, 3), createEvent('interruption', 1000, DAY_MS), createEvent('shock', DAY_MS + 2000)]);

  expect(chart.shockPositionsMs).toEqual([302000]);
});

it('has no marker for a shock whose time is unknown', () => {
  const review = reviewSession([addCompressions(20), recordMissedShock]);

  expect(buildRateChart(review).shockPositionsMs).toEqual([]);
});
