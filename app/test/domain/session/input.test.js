import { openAedGuide, showAedStep } from '../../../src/domain/session/aedGuide';
import { setHandsOnly } from '../../../src/domain/session/cycles';
import { listEvents } from '../../../src/domain/session/eventLog';
import { recordCompression, setInputMode } from '../../../src/domain/session/input';
import { pauseSession } from '../../../src/domain/session/lifecycle';
import { getStep, PUSH_STEP_INDEX, showStep } from '../../../src/domain/session/narration';
import { dismissTapOffer, shouldOfferTap } from '../../../src/domain/session/sensor';
import { alignBeat } from '../../../src/domain/session/time';
import { addCompressions, applyRule, buildSession, elapseTime, skipTime } from '../../support/liveSession';

describe('counting the beat', () => {
  const countBeats = (steps) => buildSession(steps, { inputMode: 'metronome' }).totals.compressionCount;

  // The push step starts at 14.7 s, and the 30th beat after it is at 30.55 s.
  it.each([
    ['before the push step', 14600, 0],
    ['at the end of the cycle', 30600, 30],
    ['just before "Push again"', 37500, 30],
    ['just after "Push again"', 37700, 31],
  ])('has, %s at %i ms, a count of %i', (_description, durationMs, expectedCount) => {
    expect(countBeats([elapseTime(durationMs)])).toBe(expectedCount);
  });

  it('does not start before the push step after a single sensor peak', () => {
    const session = buildSession([addCompressions(1), applyRule(setInputMode, 'metronome'), elapseTime(5000)], { inputMode: 'sensor' });

    expect(session.countsByMode.metronome).toBe(0);
  });

  it('adds no counts for time in the background', () => {
    expect(countBeats([elapseTime(15000), skipTime(60000)])).toBe(1);
  });

  it('counts 110 beats in a minute of alternating phase corrections', () => {
    const shiftTrack = (errorMs) => (session) => alignBeat(session, session.offsetMs + errorMs);
    const corrections = Array(30)
      .fill([shiftTrack(-100), elapseTime(1000), shiftTrack(100), elapseTime(1000)])
      .flat();

    expect(countBeats([applyRule(setHandsOnly, true), elapseTime(14500), applyRule(showStep, PUSH_STEP_INDEX), ...corrections])).toBe(110);
  });

  it('logs no rate', () => {
    const session = buildSession([elapseTime(16000)], { inputMode: 'metronome' });

    expect(listEvents(session).map(({ value }) => value)).toEqual([null, null, null]);
  });
});

it.each(['sensor', 'metronome'])('ignores taps in %s mode', (inputMode) => {
  expect(buildSession([applyRule(recordCompression, 'tap')], { inputMode }).totals.compressionCount).toBe(0);
});

describe('"Switch to tap?"', () => {
  const isTapOfferedAfter = (steps) => shouldOfferTap(buildSession(steps, { inputMode: 'sensor' }));

  it.each([
    ['4 s after a peak', [addCompressions(2), elapseTime(4000)]],
    ['4 s into the push step', [elapseTime(18700)]],
    ['again after a dismissal and a peak', [dismissTapOffer, addCompressions(2), elapseTime(4000)]],
  ])('appears %s', (_description, steps) => {
    expect(isTapOfferedAfter(steps)).toBe(true);
  });

  it.each([
    ['3.9 s after a peak', [addCompressions(2), elapseTime(3900)]],
    ['during the opening steps', [elapseTime(14000)]],
    ['during breaths', [addCompressions(30), elapseTime(9000)]],
    ['just after breaths', [addCompressions(30), elapseTime(11000)]],
    ['during a pause', [addCompressions(2), pauseSession, elapseTime(9000)]],
    ['while standing clear', [addCompressions(2), openAedGuide, applyRule(showAedStep, 3), elapseTime(9000)]],
    ['after suspended timers', [addCompressions(2), skipTime(9000)]],
  ])('does not appear %s', (_description, steps) => {
    expect(isTapOfferedAfter(steps)).toBe(false);
  });
});

it.each([
  [1, 'check'],
  [2, 'push'],
])('shows, after %i sensor peaks, the %s step', (peakCount, expectedStepId) => {
  expect(getStep(buildSession([addCompressions(peakCount)], { inputMode: 'sensor' })).id).toBe(expectedStepId);
});
