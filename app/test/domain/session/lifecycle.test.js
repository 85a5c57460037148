import { openAedGuide } from '../../../src/domain/session/aedGuide';
import { resumeAfterInterruption } from '../../../src/domain/session/checkpoint';
import { setHandsOnly } from '../../../src/domain/session/cycles';
import { listEvents } from '../../../src/domain/session/eventLog';
import {
  createFollowUpSession,
  endSession,
  pauseSession,
  resumeSession,
  shouldDiscardSession,
} from '../../../src/domain/session/lifecycle';
import { getStep } from '../../../src/domain/session/narration';
import { getRate } from '../../../src/domain/session/pace';
import { DAY_MS, START_TIME_MS } from '../../support/clock';
import { applyRule, skipTime, addCompressions, buildSession, elapseTime } from '../../support/liveSession';

it.each([
  ['9.9 s without compressions', [elapseTime(9900)], true],
  ['10 s without compressions', [elapseTime(10000)], false],
  ['one compression', [addCompressions(1)], false],
  ['a long pause only', [pauseSession, elapseTime(60000)], true],
])('decides whether to discard a session of %s', (_description, steps, expected) => {
  expect(shouldDiscardSession(buildSession(steps))).toBe(expected);
});

it('includes paused time in event offsets', () => {
  const session = buildSession([pauseSession, elapseTime(5000), resumeSession, addCompressions(1, 500)]);

  expect(listEvents(session).at(-1)).toEqual({ at: 5500, type: 'compression', value: null });
});

it('measures no rate across a short pause', () => {
  expect(getRate(buildSession([addCompressions(5), pauseSession, elapseTime(500), resumeSession, addCompressions(1)]))).toBeNull();
});

it('resumes at the offset of the checkpoint if the clock was set back', () => {
  const session = resumeAfterInterruption(buildSession([elapseTime(5000)]), START_TIME_MS - DAY_MS);

  expect(session).toMatchObject({ status: 'active', offsetMs: 5000 });
});

it('skips no opening step while the dialler is open', () => {
  expect(getStep(buildSession([elapseTime(6000), skipTime(55000), elapseTime(5000)])).id).toBe('hands');
});

it('keeps the AED and the modes in a follow-up session', () => {
  const endedSession = buildSession([openAedGuide, applyRule(setHandsOnly, true), endSession], { viewMode: 'pro' });

  expect(createFollowUpSession(endedSession, { id: 'next' })).toMatchObject({
    status: 'active',
    hasAed: true,
    isHandsOnly: true,
    viewMode: 'pro',
  });
});
