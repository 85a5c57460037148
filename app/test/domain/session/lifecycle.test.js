import { resumeAfterInterruption } from '../../../src/domain/session/checkpoint';
import { listEvents } from '../../../src/domain/session/eventLog';
import { pauseSession, resumeSession, shouldDiscardSession } from '../../../src/domain/session/lifecycle';
import { getRate } from '../../../src/domain/session/pace';
import { DAY_MS, START_TIME_MS } from '../../support/clock';
import { addCompressions, buildSession, elapseTime } from '../../support/liveSession';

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
