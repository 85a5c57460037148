import * as fc from 'fast-check';
import { addEventToTotals, EMPTY_TOTALS } from '../../../src/domain/metrics';
import { closeAedGuide, openAedGuide, recordShockDecision, showAedStep } from '../../../src/domain/session/aedGuide';
import { diffCues } from '../../../src/domain/session/cues';
import { confirmBreaths, setHandsOnly } from '../../../src/domain/session/cycles';
import { listEvents } from '../../../src/domain/session/eventLog';
import { recordCompression, setInputMode } from '../../../src/domain/session/input';
import { endSession, pauseSession, resumeSession, setViewMode } from '../../../src/domain/session/lifecycle';
import { showStep } from '../../../src/domain/session/narration';
import { isInBreathBreak, isPaused, isPerformingCpr, isStandingClear } from '../../../src/domain/session/phase';
import { setRescuers } from '../../../src/domain/session/rounds';
import { alignBeat } from '../../../src/domain/session/time';
import { summarizeSession } from '../../../src/domain/sessionRecord';
import { buildSession, elapseTime, skipTime } from '../../support/liveSession';

const createRuleArbitrary = (rule, argumentArbitrary) => argumentArbitrary.map((argument) => ({ rule, argument }));

const tapOnce = (session) => recordCompression(session, 'tap');
const waitFor = (session, durationMs) => elapseTime(durationMs)(session);
const suspendFor = (session, durationMs) => skipTime(durationMs)(session);

const actionArbitrary = fc.oneof(
  fc.constantFrom(pauseSession, resumeSession, resumeSession, confirmBreaths, openAedGuide, closeAedGuide).map((rule) => ({ rule })),
  createRuleArbitrary(waitFor, fc.nat(15000)),
  createRuleArbitrary(suspendFor, fc.nat(200000)),
  createRuleArbitrary(showStep, fc.integer({ min: -1, max: 4 })),
  createRuleArbitrary(showAedStep, fc.integer({ min: -1, max: 7 })),
  createRuleArbitrary(recordShockDecision, fc.record({ isShockDelivered: fc.boolean() })),
  createRuleArbitrary(setInputMode, fc.constantFrom('tap', 'tap', 'sensor', 'metronome')),
  createRuleArbitrary(setViewMode, fc.constantFrom('guided', 'pro')),
  createRuleArbitrary(setRescuers, fc.constantFrom(1, 2)),
  createRuleArbitrary(setHandsOnly, fc.boolean()),
  createRuleArbitrary(alignBeat, fc.nat(18000))
);

const tapRunArbitrary = fc
  .tuple(fc.nat(40), fc.nat(900))
  .map(([tapCount, intervalMs]) => Array(tapCount).fill([{ rule: waitFor, argument: intervalMs }, { rule: tapOnce }]));

/** Calls `check(transitions, endedSession)` for seeded random action sequences. A transition is `{ rule, before, after }`. */
const checkProperty = (check) => {
  const actionsArbitrary = fc.array(fc.oneof(actionArbitrary, actionArbitrary, tapRunArbitrary), { maxLength: 40, size: 'max' });
  const property = fc.property(fc.constantFrom('adult', 'child', 'infant'), actionsArbitrary, (ageGroup, actions) => {
    let session = buildSession([], { ageGroup });
    const transitions = [...actions.flat(2), { rule: endSession }].map(({ rule, argument }) => {
      const before = session;
      session = rule(session, argument);
      return { rule, before, after: session };
    });
    check(transitions, session);
  });
  fc.assert(property, { seed: 20270108, numRuns: 50 });
};

it('counts every accepted tap and no other', () => {
  checkProperty((transitions, session) => {
    const acceptedTaps = transitions.filter(
      ({ rule, before }) => rule === tapOnce && before.inputMode === 'tap' && isPerformingCpr(before)
    );
    const { totalCompressions, estimatedCompressions } = summarizeSession(session);

    expect(totalCompressions - estimatedCompressions).toBe(acceptedTaps.length);
  });
});

it('keeps its totals equal to those of its events', () => {
  checkProperty((_transitions, session) => {
    expect(listEvents(session).reduce(addEventToTotals, EMPTY_TOTALS)).toEqual(session.totals);
  });
});

it('excludes exactly the paused time from the duration', () => {
  checkProperty((transitions, session) => {
    const pausedMs = transitions
      .filter(({ before }) => isPaused(before))
      .reduce((sum, { before, after }) => sum + after.offsetMs - before.offsetMs, 0);

    expect(session.activeMs).toBe(session.offsetMs - pausedMs);
  });
});

it('logs events in order, at integer offsets', () => {
  checkProperty((_transitions, session) => {
    const offsetsMs = listEvents(session).map(({ at }) => at);

    expect(offsetsMs).toEqual(offsetsMs.map(Math.round).sort((first, second) => first - second));
  });
});

it('reaches the cycle target only in a breath break', () => {
  checkProperty((transitions) => {
    expect(transitions.filter(({ after }) => after.cycleCompressions >= after.cycleTarget !== isInBreathBreak(after))).toEqual([]);
  });
});

it('counts nothing while paused or standing clear', () => {
  checkProperty((transitions) => {
    const handsOffTransitions = transitions.filter(({ before }) => !isPerformingCpr(before));

    expect(handsOffTransitions.filter(({ before, after }) => after.totals.compressionCount !== before.totals.compressionCount)).toEqual([]);
  });
});

it('speaks only AED lines while standing clear', () => {
  checkProperty((transitions) => {
    const cues = transitions.filter(({ after }) => isStandingClear(after)).flatMap(({ after }) => diffCues(null, after).startedCues);

    expect(cues.filter((cue) => !/^(aed-(?!resume)|prompt-restart|prompt-stand-clear)/.test(cue.key))).toEqual([]);
  });
});

it('survives serialisation to JSON', () => {
  checkProperty((_transitions, session) => {
    expect(JSON.parse(JSON.stringify(session))).toEqual(session);
  });
});
