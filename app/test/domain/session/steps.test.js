import { registerCallPress } from '../../../src/domain/session/activity';
import { confirmBreaths } from '../../../src/domain/session/breaths';
import { setAgeGroup } from '../../../src/domain/session/options';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { getBeatVolume } from '../../../src/domain/session/sound';
import { moveStep, setInBackground } from '../../../src/domain/session/steps';
import { addCompressions, applyRule, buildSession, elapseTime, listCueOffsets, listCueTexts, skipTime } from '../../support/liveSession';

const CALL_LINE = 'Call for help on speaker. Do as they say.';
const ERC_INFANT = { ageGroup: 'infant', guideline: 'erc' };

it.each([
  ['by default', {}, 14200],
  ['after a call 10 minutes ago', { callAgeMs: 600000 }, 9600],
  ['after a call 11 minutes ago', { callAgeMs: 660000 }, 14200],
  ['for an adult under ERC', { guideline: 'erc' }, 14200],
  ['for an infant under ERC', ERC_INFANT, 26200],
])('says to push, %s, at the expected offset', (_description, options, expectedOffsetMs) => {
  expect(listCueOffsets(/^Push (hard|with)/, [elapseTime(30000)], options)).toEqual([expectedOffsetMs]);
});

it('leaves out the call step if Call is pressed before it', () => {
  expect(listCueTexts([elapseTime(1000), registerCallPress, elapseTime(15000)])).not.toContain(CALL_LINE);
});

it('does not tell a learner to call', () => {
  expect(listCueTexts([elapseTime(5000)], { isPractice: true }).at(-1)).toBe('In an emergency, you would call now.');
});

it.each([
  [2, 'opening'],
  [3, 'compressions'],
])('is, after %i compressions, in the phase %s', (count, expectedPhase) => {
  expect(buildSession([addCompressions(count)]).phase).toBe(expectedPhase);
});

it('speaks the call line after a run ends the opening', () => {
  expect(listCueTexts([addCompressions(3)]).at(-1)).toBe(CALL_LINE);
});

it('does not repeat the call line after a run during the hands step', () => {
  expect(listCueOffsets(/^Call for help/, [elapseTime(9000), addCompressions(3)])).toEqual([4200]);
});

describe('the opening breaths', () => {
  it('are counted aloud', () => {
    expect(listCueTexts([elapseTime(20700)], ERC_INFANT).slice(3)).toEqual(['One', 'Two', 'Three', 'Four', 'Five']);
  });

  it('have a quiet beat', () => {
    expect(getBeatVolume(buildSession([elapseTime(12000)], ERC_INFANT))).toBe(0.25);
  });

  it('end if the age group changes to adult', () => {
    expect(buildSession([elapseTime(12000), applyRule(setAgeGroup, 'adult')], ERC_INFANT).stepId).toBe('hands');
  });

  it('continue if the age group changes to child', () => {
    expect(buildSession([elapseTime(12000), applyRule(setAgeGroup, 'child')], ERC_INFANT).stepId).toBe('openingBreaths');
  });
});

it.each([
  ['a pause', [elapseTime(10000), pauseSession, resumeSession]],
  ['a breath break', [addCompressions(27), applyRule(moveStep, -1), addCompressions(3), confirmBreaths]],
])('restarts a step whose line %s interrupted', (_description, steps) => {
  expect(buildSession(steps)).toMatchObject({ stepId: 'hands', stepMs: 0 });
});

it('does not repeat a step whose line finished before a pause', () => {
  expect(buildSession([elapseTime(13500), pauseSession, resumeSession]).stepId).toBe('push');
});

it('keeps pacing while an earlier step is shown again', () => {
  expect(buildSession([elapseTime(15000), applyRule(moveStep, -1)])).toMatchObject({ stepId: 'hands', phase: 'compressions' });
});

it('holds the step during a short suspension', () => {
  expect(buildSession([elapseTime(6000), skipTime(25000)]).stepId).toBe('call');
});

it('shows the hands step with compressions after a long suspension', () => {
  expect(buildSession([elapseTime(6000), skipTime(55000)])).toMatchObject({ stepId: 'hands', phase: 'compressions' });
});

it('speaks a call line that a long suspension skipped after the hands and push steps', () => {
  expect(listCueOffsets(/^Call for help/, [skipTime(50000), elapseTime(15000)])).toEqual([59400]);
});

describe('in the background', () => {
  const BACKGROUND_STEPS = [applyRule(setInBackground, true), elapseTime(20000)];

  it('continues to the push step', () => {
    expect(buildSession(BACKGROUND_STEPS).stepId).toBe('push');
  });

  it('repeats the hands step on return', () => {
    expect(buildSession([BACKGROUND_STEPS, applyRule(setInBackground, false)]).stepId).toBe('hands');
  });

  it('does not repeat a hands step that was seen', () => {
    expect(buildSession([elapseTime(15000), BACKGROUND_STEPS, applyRule(setInBackground, false)]).stepId).toBe('push');
  });
});
