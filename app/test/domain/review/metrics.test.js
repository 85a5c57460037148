import { registerAed, startAnalysis } from '../../../src/domain/session/aedGuide';
import { recordCirculation, recordMissedShock, recordNoShock, recordRearrest, recordShock } from '../../../src/domain/session/decisions';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { createCompressions, createEvent, createRun } from '../../support/events';
import { addCompressions, elapseTime, skipTime } from '../../support/liveSession';
import { analyzeRhythm, reviewEvents, reviewSession, TEAM_OPTIONS, undoLastDecision } from '../../support/review';

const TEN_SECONDS_OF_CPR = addCompressions(20, 500);
const CIRCULATION_MINUTE = [recordCirculation, elapseTime(60000), recordRearrest];
const PAUSED_MINUTE = [pauseSession, elapseTime(60000), resumeSession];
const UNANSWERED_ANALYSIS = [startAnalysis, elapseTime(60000)];

describe('hands-on time', () => {
  it.each([
    ['30:2', 75, 'adult'],
    ['15:2', 60, 'child'],
  ])('is, for two rescuers who follow the cues at %s, at least %i%%', (_ratio, minPercentage, ageGroup) => {
    const { metrics } = reviewSession([elapseTime(600000)], { ...TEAM_OPTIONS, ageGroup });

    expect(metrics.handsOn.percentage).toBeGreaterThanOrEqual(minPercentage);
  });

  it('counts paced breath breaks as time off the chest', () => {
    // A cycle is 29 beat intervals of compressions and 9 of breaths, and 11 cycles last 228 s.
    const { metrics } = reviewSession([elapseTime(228000)], TEAM_OPTIONS);

    expect(metrics.handsOn).toEqual({ percentage: 76, isEstimate: true });
  });

  it('starts at the first compression', () => {
    const { metrics } = reviewEvents([...createRun(10000, 7), createEvent('end', 20000)]);

    expect(metrics.handsOn).toEqual({ percentage: 30, isEstimate: false });
  });

  it('is unknown without compressions', () => {
    expect(reviewEvents([createEvent('end', 20000)]).metrics.handsOn).toBeNull();
  });

  it('ignores an event of an unknown type', () => {
    const { metrics } = reviewEvents([...createRun(0, 7), createEvent('end', 3000), createEvent('debrief', 60000)]);

    expect(metrics.handsOn.percentage).toBe(100);
  });
});

describe.each([
  ['90 s in the dialler', skipTime(90000), { handsOnPct: 97, longestPauseMs: 0 }],
  ['a minute of circulation', CIRCULATION_MINUTE, { handsOnPct: 97, longestPauseMs: 0 }],
  ['a paused minute', PAUSED_MINUTE, { handsOnPct: 24, longestPauseMs: 60500 }],
])('20 s of CPR around %s', (_description, steps, { handsOnPct, longestPauseMs }) => {
  const { metrics } = reviewSession([TEN_SECONDS_OF_CPR, steps, TEN_SECONDS_OF_CPR], { ventilationMode: 'handsOnly' });

  it(`is ${handsOnPct}% hands-on`, () => {
    expect(metrics.handsOn.percentage).toBe(handsOnPct);
  });

  it(`has a longest pause of ${longestPauseMs} ms`, () => {
    expect(metrics.longestPause.durationMs).toBe(longestPauseMs);
  });

  it('is 20 s in CPR', () => {
    expect(metrics.cprMs).toBe(20000);
  });
});

describe('the longest pause', () => {
  it('can follow the last compression', () => {
    const { metrics } = reviewEvents([...createCompressions([0, 500, 1000]), createEvent('end', 61000)]);

    expect(metrics.longestPause.durationMs).toBe(60000);
  });

  it('is unknown if the app paced without a break', () => {
    expect(reviewSession([elapseTime(120000)]).metrics.longestPause).toBeNull();
  });
});

it.each([
  ['there was no AED', false, []],
  ['an AED only arrived', true, [registerAed]],
  ['an analysis timed out', true, UNANSWERED_ANALYSIS],
  ['the analysis advised no shock', false, analyzeRhythm(8000, recordNoShock)],
  ['a shock was logged after the timeout', false, [UNANSWERED_ANALYSIS, recordMissedShock]],
  ['a shock was logged without an analysis', false, [registerAed, recordMissedShock]],
  ['the only decision was undone', true, [analyzeRhythm(8000, recordShock), undoLastDecision]],
  ['only the second of two analyses has a decision', true, [UNANSWERED_ANALYSIS, analyzeRhythm(8000, recordShock)]],
  ['the rhythm check found a pulse', false, analyzeRhythm(8000, recordCirculation)],
  ['a pulse was found long after a check without a decision', true, [UNANSWERED_ANALYSIS, recordCirculation]],
])('reports, if %s, a missing AED outcome: %s', (_description, expected, steps) => {
  const { metrics } = reviewSession([elapseTime(10000), steps], TEAM_OPTIONS);

  expect(metrics.isAedOutcomeMissing).toBe(expected);
});

it.each([
  ['150 s of CPR', false, [elapseTime(150000)], {}],
  ['151 s of CPR', true, [elapseTime(151000)], {}],
  ['151 s that were not recorded', true, [skipTime(151000)], {}],
  ['151 s of circulation', false, [recordCirculation, elapseTime(151000)], {}],
  ['151 s in the Pro view', false, [elapseTime(151000)], TEAM_OPTIONS],
])('reports, after a decision and %s, a missing AED outcome: %s', (_description, expected, steps, options) => {
  const { metrics } = reviewSession([analyzeRhythm(8000, recordNoShock), steps], options);

  expect(metrics.isAedOutcomeMissing).toBe(expected);
});
