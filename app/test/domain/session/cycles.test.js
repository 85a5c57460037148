import { confirmBreaths, getCycleTarget, setHandsOnly } from '../../../src/domain/session/cycles';
import { pauseSession, resumeSession } from '../../../src/domain/session/lifecycle';
import { isInBreathBreak } from '../../../src/domain/session/phase';
import { setRescuers } from '../../../src/domain/session/rounds';
import { addCompressions, applyRule, buildSession, elapseTime } from '../../support/liveSession';

const COMPLETE_CYCLE = addCompressions(30);

it.each([
  ['adult', 1, 30],
  ['adult', 2, 30],
  ['child', 1, 30],
  ['child', 2, 15],
  ['infant', 1, 30],
  ['infant', 2, 15],
])('targets, for %s with %i rescuers, %i compressions', (ageGroup, rescuers, expectedTarget) => {
  expect(getCycleTarget({ ageGroup, rescuers })).toBe(expectedTarget);
});

it('completes a cycle when its target is reached', () => {
  expect(buildSession([COMPLETE_CYCLE]).totals.cycleCount).toBe(1);
});

describe('a breath break', () => {
  it.each([
    ['9.9 s', [elapseTime(9900)]],
    ['two extra compressions', [addCompressions(2)]],
    ['three compressions with a gap over 2 s', [addCompressions(2), addCompressions(1, 2001)]],
    ['a long pause', [pauseSession, elapseTime(60000), resumeSession]],
  ])('continues after %s', (_description, steps) => {
    expect(isInBreathBreak(buildSession([COMPLETE_CYCLE, ...steps]))).toBe(true);
  });

  it.each([
    ['10 s', 0, [elapseTime(10000)]],
    ['an extra compression and then 10 s', 0, [addCompressions(1), elapseTime(10000)]],
    ['an extra compression and "Breaths done"', 0, [addCompressions(1), confirmBreaths]],
    ['three compressions in a row', 3, [addCompressions(3)]],
    ['two compressions just before the timeout', 2, [elapseTime(8700), addCompressions(2), elapseTime(300)]],
    ['switching to hands-only', 0, [applyRule(setHandsOnly, true)]],
  ])('ends after %s, with the next cycle at %i', (_description, expectedCount, steps) => {
    expect(buildSession([COMPLETE_CYCLE, ...steps])).toMatchObject({ breathBreak: null, cycleCompressions: expectedCount });
  });

  it('counts extra compressions in the total', () => {
    expect(buildSession([COMPLETE_CYCLE, addCompressions(2)]).totals.compressionCount).toBe(32);
  });
});

it('ignores "Breaths done" outside a breath break', () => {
  expect(buildSession([addCompressions(5), confirmBreaths]).cycleCompressions).toBe(5);
});

describe('a second rescuer for a child', () => {
  const ADD_RESCUER = [addCompressions(10), applyRule(setRescuers, 2)];

  it('leaves the current cycle at 30', () => {
    expect(buildSession(ADD_RESCUER, { ageGroup: 'child' }).cycleTarget).toBe(30);
  });

  it('sets the next cycle to 15', () => {
    expect(buildSession([...ADD_RESCUER, addCompressions(20), confirmBreaths], { ageGroup: 'child' }).cycleTarget).toBe(15);
  });
});
