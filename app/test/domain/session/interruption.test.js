import { startAnalysis } from '../../../src/domain/session/aedGuide';
import { recordCirculation } from '../../../src/domain/session/decisions';
import { reopenSession, resumeAfterInterruption } from '../../../src/domain/session/interruption';
import { endSession, getDurationSec } from '../../../src/domain/session/lifecycle';
import { pauseSession } from '../../../src/domain/session/pause';
import { DAY_MS, START_TIME_MS } from '../../support/clock';
import { addCompressions, buildSession, elapseTime, listEventsOfType, skipTime } from '../../support/liveSession';

const resumeAfter = (durationMs) => (session) => resumeAfterInterruption(session, START_TIME_MS + session.offsetMs + durationMs);

it.each([
  ['a suspension', skipTime(64000)],
  ['a force-quit', resumeAfter(64000)],
])('logs %s as an interruption', (_description, step) => {
  expect(listEventsOfType(buildSession([elapseTime(5000), step]), 'interruption')).toEqual([
    { at: 5000, type: 'interruption', value: 64000 },
  ]);
});

it.each([
  ['30 minutes', [resumeAfter(1800000)], 1805],
  ['31 minutes', [resumeAfter(1860000)], 5],
  ['a minute within a pause', [pauseSession, resumeAfter(60000)], 5],
])('has the expected duration after an interruption of %s', (_description, steps, expectedSec) => {
  expect(getDurationSec(buildSession([elapseTime(5000), steps]))).toBe(expectedSec);
});

it.each([
  ['30 s in an analysis', [startAnalysis, resumeAfter(30000)], 'analysis'],
  ['31 s in an analysis', [startAnalysis, resumeAfter(31000)], 'compressions'],
  ['a day in a breath break', [addCompressions(30), resumeAfter(DAY_MS)], 'compressions'],
  ['a day with circulation', [recordCirculation, resumeAfter(DAY_MS)], 'circulation'],
])('resumes in the expected phase after %s', (_description, steps, expectedPhase) => {
  expect(buildSession(steps).phase).toBe(expectedPhase);
});

it('stops the clock of a timed drill during an interruption', () => {
  const session = buildSession([elapseTime(40000), resumeAfter(600000)], { isPractice: true, drill: 'twoMinutes' });

  expect(getDurationSec(session)).toBe(40);
});

it('restarts a step whose line a force-quit interrupted', () => {
  expect(buildSession([elapseTime(11000), resumeAfter(8000)])).toMatchObject({ stepId: 'hands', stepMs: 0 });
});

it('starts no paced interval inside an interruption', () => {
  const session = buildSession([addCompressions(4, 500), skipTime(60000), elapseTime(6000), endSession]);

  expect(listEventsOfType(session, 'paced')).toMatchObject([{ at: 62000 }]);
});

it('resumes at the offset of the checkpoint if the clock was set back', () => {
  expect(buildSession([elapseTime(5000), resumeAfter(-DAY_MS)])).toMatchObject({ status: 'active', offsetMs: 5000 });
});

it.each([
  ['the opening', []],
  ['a pause', [pauseSession]],
  ['an analysis', [startAnalysis]],
  ['circulation', [recordCirculation]],
])('reopens a session that was ended in %s with compressions', (_description, steps) => {
  const session = reopenSession(buildSession([steps, endSession]), START_TIME_MS + 5000);

  expect(session).toMatchObject({ status: 'active', phase: 'compressions', aedGuide: null });
});
