import * as fc from 'fast-check';
import { listEffectiveEvents } from '../../../src/domain/effectiveEvents';
import { listEvents } from '../../../src/domain/session/eventLog';
import { recordTap } from '../../../src/domain/session/input';
import { resumeSession } from '../../../src/domain/session/pause';
import { isPaused, isPerformingCpr } from '../../../src/domain/session/phase';
import { hasBreathCycles } from '../../../src/domain/session/protocol';
import { createSessionReport } from '../../../src/domain/session/report';
import { liveSessionSchema } from '../../../src/domain/session/schema';
import { getBeatVolume, setSound } from '../../../src/domain/session/sound';
import { listPromptIds, skipTime } from '../../support/liveSession';
import { runArbitrary } from '../../support/sessionArbitraries';

/** Calls `check({ transitions, session })` for seeded random action sequences. */
const checkProperty = (check) => fc.assert(fc.property(runArbitrary, check), { seed: 20270108, numRuns: 150 });

/** Returns the states of `session`, resumed and with its sound on, while it is left alone for `durationMs`. */
const listUntouchedStates = (session, durationMs) => {
  const states = [setSound(resumeSession(session), { isBeatOn: true, isVoiceOn: true })];
  while (states.length <= durationMs / 250) states.push(skipTime(250)(states.at(-1)));
  return states;
};

it('has the full beat back within 45 s when it is left alone outside circulation', () => {
  checkProperty(({ session }) => {
    fc.pre(session.phase !== 'circulation');

    expect(listUntouchedStates(session, 45000).map(getBeatVolume)).toContain(1);
  });
});

it('prompts breaths for a child or an infant within 70 s when it is left alone outside circulation', () => {
  checkProperty(({ session }) => {
    fc.pre(session.phase !== 'circulation' && session.ageGroup !== 'adult' && hasBreathCycles(session));

    expect(listUntouchedStates(session, 70000).flatMap(listPromptIds)).toContain('giveBreaths');
  });
});

it('counts every accepted tap and no other', () => {
  checkProperty(({ transitions, session }) => {
    const acceptedTaps = transitions.filter(
      ({ rule, before }) => rule === recordTap && before.inputMode === 'tap' && isPerformingCpr(before)
    );

    expect(session.countsByMode.tap).toBe(acceptedTaps.length);
  });
});

it('reports the counts of its effective events', () => {
  checkProperty(({ session }) => {
    const { record, events } = createSessionReport(session);
    const listOfType = (type) => listEffectiveEvents(events).filter((event) => event.type === type);
    const pacedBeatCount = listOfType('paced').reduce((sum, event) => sum + event.value, 0);

    expect(record).toMatchObject({
      shocks: listOfType('shock').length,
      totalCompressions: listOfType('compression').length + pacedBeatCount,
    });
  });
});

it('estimates no beat during a pause, an interruption, an analysis or circulation', () => {
  checkProperty(({ transitions, session }) => {
    const intervals = createSessionReport(session).events.filter((event) => event.type === 'paced');
    const isUnpaced = ({ before, after }) => (!isPerformingCpr(before) ? !isPerformingCpr(after) : after.offsetMs - before.offsetMs > 3000);
    const isEstimated = ({ before, after }) =>
      intervals.some(({ at, endAt }) => Math.max(at, before.offsetMs) < Math.min(endAt, after.offsetMs));

    expect(transitions.filter((transition) => isUnpaced(transition) && isEstimated(transition))).toHaveLength(0);
  });
});

it('excludes exactly the paused time from the duration', () => {
  checkProperty(({ transitions, session }) => {
    const pausedMs = transitions
      .filter(({ before }) => isPaused(before))
      .reduce((sum, { before, after }) => sum + after.offsetMs - before.offsetMs, 0);

    expect(session.activeMs).toBe(session.offsetMs - pausedMs);
  });
});

it('logs events at integer offsets within the session', () => {
  checkProperty(({ session }) => {
    expect(listEvents(session).filter(({ at }) => !Number.isInteger(at) || at < 0 || at > session.offsetMs)).toEqual([]);
  });
});

it('gives no prompt to push while standing clear', () => {
  checkProperty(({ transitions }) => {
    const promptIds = transitions.filter(({ after }) => after.phase === 'analysis').flatMap(({ after }) => listPromptIds(after));

    expect(promptIds.filter((id) => !['aedStep', 'awaitRestart', 'handsOffAlarm', 'swap', 'paused'].includes(id))).toEqual([]);
  });
});

it('survives a checkpoint unchanged', () => {
  checkProperty(({ session }) => {
    expect(liveSessionSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session);
  });
});
