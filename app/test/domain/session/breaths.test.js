import { openAedGuide } from '../../../src/domain/session/aedGuide';
import { confirmBreaths } from '../../../src/domain/session/breaths';
import { setAgeGroup, setRatio } from '../../../src/domain/session/options';
import { getBeatVolume } from '../../../src/domain/session/sound';
import { addCompressions, applyRule, buildSession, elapseTime, listCueOffsets, listPromptIds } from '../../support/liveSession';

const CYCLE = addCompressions(30);

it.each([
  ['5 more compressions', [addCompressions(5)]],
  ['9.9 s', [elapseTime(9900)]],
])('continues a measured break after %s', (_description, steps) => {
  expect(buildSession([CYCLE, steps]).phase).toBe('breaths');
});

it.each([
  ['"Breaths done"', [confirmBreaths], 0],
  ['10 s', [elapseTime(10000)], 0],
  ['6 more compressions', [addCompressions(6)], 6],
  ['a compression after "Push again"', [elapseTime(6000), addCompressions(1)], 1],
  ['overshoot and a compression after "Push again"', [addCompressions(3), elapseTime(5000), addCompressions(1)], 1],
  ['overshoot and the timeout', [addCompressions(3), elapseTime(9000)], 0],
  ['a change to hands-only', [applyRule(setRatio, { ventilationMode: 'handsOnly' })], 0],
])('starts the next cycle after %s', (_description, steps, expectedCount) => {
  expect(buildSession([CYCLE, steps])).toMatchObject({ phase: 'compressions', cycleCompressions: expectedCount });
});

it('counts overshoot in the total', () => {
  expect(buildSession([addCompressions(33)]).totals.compressionCount).toBe(33);
});

it.each([
  [5900, 0.25],
  [6100, 1],
])('has, %i ms into a break, the beat volume %d', (elapsedMs, expectedVolume) => {
  expect(getBeatVolume(buildSession([CYCLE, elapseTime(elapsedMs)]))).toBe(expectedVolume);
});

it('speaks the technique before the first break only', () => {
  expect(listCueOffsets(/^Breaths next/, [CYCLE, confirmBreaths, CYCLE])).toEqual([10900]);
});

it.each([
  ['a step', applyRule(setAgeGroup, 'infant')],
  ['the AED Guide', openAedGuide],
])('speaks the technique again before the second break if %s preempted it', (_description, preemptTechnique) => {
  const steps = [addCompressions(25), preemptTechnique, addCompressions(5), confirmBreaths, addCompressions(20)];

  expect(listPromptIds(buildSession(steps))).toContain('breathTechnique');
});

it('lets "Push again" finish after the compression that answers it', () => {
  expect(listPromptIds(buildSession([CYCLE, elapseTime(5700), addCompressions(1)]))).toContain('pushAgain');
});

it.each([
  ['rescuers', { ageGroup: 'child' }, applyRule(setRatio, { rescuers: 2 })],
  ['age group', { rescuers: 2 }, applyRule(setAgeGroup, 'child')],
])('prompts breaths at once if a change of %s puts the target below the count', (_description, options, change) => {
  expect(buildSession([addCompressions(20), change], options).phase).toBe('breaths');
});

it('counts no cycles in hands-only CPR', () => {
  expect(buildSession([addCompressions(61)], { ventilationMode: 'handsOnly' })).toMatchObject({
    cycleCompressions: 1,
    totals: { cycleCount: 0 },
  });
});

it.each([
  ['adult', [6000]],
  ['child', [3000, 6000]],
  ['infant', [2400, 4800, 7200]],
])('cues breaths through an advanced airway for %s at %j', (ageGroup, expectedOffsetsMs) => {
  const options = { ageGroup, viewMode: 'pro', ventilationMode: 'advancedAirway' };

  expect(listCueOffsets(/^Breathe/, [elapseTime(8000)], options)).toEqual(expectedOffsetsMs);
});
