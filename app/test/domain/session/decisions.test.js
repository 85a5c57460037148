import { listEffectiveEvents } from '../../../src/domain/effectiveEvents';
import { startAnalysis } from '../../../src/domain/session/aedGuide';
import {
  recordCirculation,
  recordMissedShock,
  recordNoShock,
  recordRearrest,
  recordShock,
  undoDecision,
} from '../../../src/domain/session/decisions';
import { listEvents } from '../../../src/domain/session/eventLog';
import { hasBeat } from '../../../src/domain/session/sound';
import { addCompressions, buildSession, elapseTime, listEventsOfType } from '../../support/liveSession';

const SHOCK = [startAnalysis, elapseTime(6000), recordShock];

const undoDecisionAt = (index) => (session) => undoDecision(session, session.decisions.at(index));

it.each([
  [1400, 0],
  [1500, 1],
])('counts a shock that is pressed %i ms into the analysis %i times', (elapsedMs, expectedCount) => {
  expect(buildSession([startAnalysis, elapseTime(elapsedMs), recordShock]).totals.shockCount).toBe(expectedCount);
});

it.each([
  ['shock', recordShock],
  ['no_shock', recordNoShock],
])('logs %s with its hands-off time', (type, recordDecision) => {
  const session = buildSession([elapseTime(1000), startAnalysis, elapseTime(6000), recordDecision]);

  expect(listEventsOfType(session, type)).toEqual([{ at: 7000, type, value: 6000 }]);
});

it('logs the analysis of a decision that is made at "Stand clear"', () => {
  expect(buildSession([startAnalysis, elapseTime(2000), recordNoShock]).totals.analysisCount).toBe(1);
});

it('starts a fresh cycle after a decision', () => {
  expect(buildSession([addCompressions(12), SHOCK])).toMatchObject({ phase: 'compressions', cycleCompressions: 0 });
});

describe('undo', () => {
  it('corrects the shock count', () => {
    expect(buildSession([SHOCK, SHOCK, undoDecisionAt(0)]).totals.shockCount).toBe(1);
  });

  it('removes only its target from the effective events', () => {
    const events = listEffectiveEvents(listEvents(buildSession([SHOCK, SHOCK, undoDecisionAt(0)])));

    expect(events.filter((event) => ['shock', 'undo'].includes(event.type))).toMatchObject([{ type: 'shock', at: 12000 }]);
  });

  it('removes one of two shocks that were logged at the same offset', () => {
    const events = listEffectiveEvents(listEvents(buildSession([recordMissedShock, recordMissedShock, undoDecisionAt(-1)])));

    expect(events).toMatchObject([{ type: 'shock' }]);
  });

  it('does nothing the second time', () => {
    const undoFirstShock = (session) => undoDecision(session, { at: 6000, type: 'shock' });

    expect(buildSession([SHOCK, undoFirstShock, undoFirstShock]).totals.shockCount).toBe(0);
  });

  it.each([
    ['a shock', SHOCK],
    ['the current return of circulation', [recordCirculation]],
    ['an earlier return of circulation', [recordCirculation, elapseTime(1000), recordRearrest]],
  ])('leaves the beat running after it withdraws %s', (_description, steps) => {
    expect(hasBeat(buildSession([steps, undoDecisionAt(-1)]))).toBe(true);
  });
});

it('has no beat while there is circulation, however long', () => {
  expect(hasBeat(buildSession([recordCirculation, elapseTime(300000)]))).toBe(false);
});
