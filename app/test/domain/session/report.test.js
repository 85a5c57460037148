import { registerTouch } from '../../../src/domain/session/activity';
import { closeAedGuide, startAnalysis } from '../../../src/domain/session/aedGuide';
import { setInputMode } from '../../../src/domain/session/input';
import { endAtLastObservation, endSession, shouldDiscardSession } from '../../../src/domain/session/lifecycle';
import { pauseSession } from '../../../src/domain/session/pause';
import { createSessionReport } from '../../../src/domain/session/report';
import { addCompressions, applyRule, buildSession, elapseTime, skipTime } from '../../support/liveSession';

const HANDS_ONLY_PRO = { viewMode: 'pro', ventilationMode: 'handsOnly' };

const buildRecord = (steps, options) => createSessionReport(buildSession([steps, endSession], options)).record;

it('includes the estimates in the totals', () => {
  expect(buildRecord([elapseTime(46000)], { viewMode: 'pro' })).toMatchObject({
    totalCompressions: 61,
    estimatedCompressions: 61,
    cyclesCompleted: 2,
    estimatedCycles: 2,
  });
});

it.each([
  ['25 s among more measured compressions', [addCompressions(100), elapseTime(25000)], {}, 0],
  ['25 s among fewer measured compressions', [addCompressions(20), elapseTime(25000)], {}, 39],
  ['35 s among more measured compressions', [addCompressions(100), elapseTime(35000)], {}, 57],
  ['35 s after a run in practice', [addCompressions(100), elapseTime(35000)], { isPractice: true }, 0],
  ['35 s after a run with a working sensor', [addCompressions(100), elapseTime(35000)], { inputMode: 'sensor' }, 0],
  [
    '35 s after the phone was lifted for an analysis',
    [addCompressions(100), startAnalysis, closeAedGuide, elapseTime(35000)],
    { inputMode: 'sensor' },
    57,
  ],
  ['35 s before any run in practice', [elapseTime(35000)], { isPractice: true }, 65],
])('estimates a paced stretch of %s', (_description, steps, options, expectedCount) => {
  expect(buildRecord(steps, { ...HANDS_ONLY_PRO, ...options }).estimatedCompressions).toBe(expectedCount);
});

it('has no rate for three quick taps in five paced minutes', () => {
  expect(buildRecord([addCompressions(3, 300), elapseTime(300000)])).toMatchObject({ avgRate: null, inTargetPct: null });
});

it('has no rate for two stray taps during the opening', () => {
  expect(buildRecord([addCompressions(2, 300), elapseTime(11000)])).toMatchObject({ avgRate: null, inTargetPct: null });
});

it('has the rate of the measured compressions', () => {
  expect(buildRecord([addCompressions(4, 600), elapseTime(2000), addCompressions(2, 400)])).toMatchObject({
    avgRate: 113,
    inTargetPct: 75,
  });
});

it('stores the input mode that counted most', () => {
  expect(buildRecord([addCompressions(5), applyRule(setInputMode, 'sensor'), addCompressions(2)]).inputMode).toBe('tap');
});

it('removes the characters that the API rejects from the note', () => {
  expect(buildRecord([], { note: 'a\0b\ud83dc🙏' }).note).toBe('abc🙏');
});

it('has no end time if the user did not end the session', () => {
  expect(buildRecord([elapseTime(20000), endAtLastObservation]).endedAt).toBeNull();
});

describe('a session without a touch for 2 hours', () => {
  const session = buildSession([elapseTime(60000), registerTouch, Array(3600).fill(skipTime(2000))], HANDS_ONLY_PRO);
  const { record, events } = createSessionReport(session);

  it('ends at the last touch, with the end not recorded', () => {
    expect(events.at(-1)).toEqual({ at: 60000, type: 'end_unrecorded', value: null });
  });

  it('has no duration or estimate for the time after that touch', () => {
    expect(record).toMatchObject({ durationSec: 60, totalCompressions: 111 });
  });
});

it.each([
  ['9.9 s of paced beats', [elapseTime(9900)], true],
  ['10 s without compressions', [elapseTime(10000)], false],
  ['one compression', [addCompressions(1)], false],
  ['a long pause only', [pauseSession, elapseTime(60000)], true],
])('decides whether to discard a session of %s', (_description, steps, expected) => {
  expect(shouldDiscardSession(buildSession(steps, { viewMode: 'pro' }))).toBe(expected);
});
