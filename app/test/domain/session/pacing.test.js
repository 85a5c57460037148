import { getCounters } from '../../../src/domain/session/counters';
import { recordSensorCompressions } from '../../../src/domain/session/input';
import { endSession } from '../../../src/domain/session/lifecycle';
import { isPacing } from '../../../src/domain/session/pacing';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { getVentilationMode } from '../../../src/domain/session/protocol';
import { alignBeat } from '../../../src/domain/session/time';
import {
  addCompressions,
  applyRule,
  buildSession,
  elapseTime,
  listCueOffsets,
  listEventsOfType,
  skipTime,
} from '../../support/liveSession';

// The Pro view has no opening, so its first paced beat is at offset 0 and its 30th at 15,818 ms.
const PRO = { viewMode: 'pro' };

it.each([
  ['after two taps', [addCompressions(2)], true],
  ['after three taps over 2 s apart', [addCompressions(3, 2100)], true],
  ['after a run', [addCompressions(3)], false],
  ['3.9 s after a run', [addCompressions(3), elapseTime(3900)], false],
  ['at the first beat 4 s after a run', [addCompressions(3), elapseTime(4400)], true],
])('decides whether to pace %s', (_description, steps, expected) => {
  expect(isPacing(buildSession(steps, PRO))).toBe(expected);
});

it('counts on from the measured count', () => {
  expect(getCounters(buildSession([addCompressions(11), elapseTime(4400)], PRO)).count).toBe(12);
});

it.each([
  [1, 22909],
  [2, 20727],
])('starts the second cycle of %i rescuers at %i ms', (rescuers, expectedOffsetMs) => {
  const session = buildSession([elapseTime(25000), endSession], { ...PRO, rescuers });

  expect(listEventsOfType(session, 'paced').map((event) => event.at)).toEqual([0, expectedOffsetMs]);
});

it('says "Push again" once, two beats before the cycle', () => {
  expect(listCueOffsets(/^Push again/, [elapseTime(25000)], PRO)).toEqual([21900]);
});

it('logs a paced cycle as one interval', () => {
  const session = buildSession([elapseTime(17000), endSession], PRO);

  expect(listEventsOfType(session, 'paced')).toEqual([{ at: 0, type: 'paced', value: 30, endAt: 15818, stretchAt: 0, isCycle: true }]);
});

it.each([0, 5000, 15000, 17000, 22000, 40000])('shows 30 of 30 in cycle 1 after %i ms of pacing and 30 taps', (pacedMs) => {
  const session = buildSession([elapseTime(pacedMs), addCompressions(30)], PRO);

  expect(getCounters(session)).toEqual({ count: 30, target: 30, cycleNumber: 1, total: 30, isEstimate: false });
});

it.each([
  [2, 'breaths'],
  [3, 'compressions'],
])('is, after %i taps in a paced break, in the phase %s', (tapCount, expectedPhase) => {
  expect(buildSession([elapseTime(16000), addCompressions(tapCount)], PRO).phase).toBe(expectedPhase);
});

it.each([
  [2000, { count: 1, isEstimate: false }],
  [2100, { count: 15, isEstimate: true }],
])('shows, %i ms after a stray tap, %j', (elapsedMs, expectedCounters) => {
  expect(getCounters(buildSession([elapseTime(5000), addCompressions(1), elapseTime(elapsedMs)], PRO))).toMatchObject(expectedCounters);
});

it('keeps the measured figures in the guided view after the first run', () => {
  expect(getCounters(buildSession([addCompressions(5), elapseTime(60000)]))).toMatchObject({ count: 5, cycleNumber: 1, total: 5 });
});

it('shortens the paced interval to before back-dated sensor compressions', () => {
  const session = buildSession([elapseTime(6000), applyRule(recordSensorCompressions, [1636, 1091, 545, 0])], {
    ...PRO,
    inputMode: 'sensor',
  });

  expect(listEventsOfType(session, 'paced')).toMatchObject([{ value: 8, endAt: 3818 }]);
});

it('continues the paced count after a pause', () => {
  expect(getCounters(buildSession([elapseTime(5000), pauseSession, elapseTime(9000), resumeSession], PRO)).count).toBe(10);
});

it('counts no beats during a suspension', () => {
  expect(getCounters(buildSession([elapseTime(5000), skipTime(60000)], PRO)).total).toBe(10);
});

it('counts 110 beats in a minute of alternating phase corrections', () => {
  const shiftTrack = (errorMs) => (session) => alignBeat(session, session.offsetMs + errorMs);
  const corrections = Array(30).fill([shiftTrack(-100), elapseTime(1000), shiftTrack(100), elapseTime(990)]);

  expect(getCounters(buildSession(corrections, { ...PRO, ventilationMode: 'handsOnly' })).total).toBe(110);
});

it.each([
  ['a lone bystander with an adult', [elapseTime(15000)], {}, 'handsOnly'],
  ['the same after a run', [elapseTime(15000), addCompressions(3)], {}, 'cycles'],
  ['two bystanders', [elapseTime(15000)], { rescuers: 2 }, 'cycles'],
  ['a child', [elapseTime(15000)], { ageGroup: 'child' }, 'cycles'],
  ['the Pro view', [], PRO, 'cycles'],
])('resolves the ventilation mode for %s', (_description, steps, options, expectedMode) => {
  expect(getVentilationMode(buildSession(steps, options))).toBe(expectedMode);
});
