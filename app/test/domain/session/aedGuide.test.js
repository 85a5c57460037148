import { registerTouch } from '../../../src/domain/session/activity';
import {
  closeAedGuide,
  getAedStep,
  moveAedStep,
  openAedGuide,
  pushWhileCharging,
  registerAed,
  startAnalysis,
} from '../../../src/domain/session/aedGuide';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { isAnalysisDue } from '../../../src/domain/session/rounds';
import { addCompressions, applyRule, buildSession, elapseTime, getCard, listCueOffsets, listCueTexts } from '../../support/liveSession';

const NEXT = applyRule(moveAedStep, 1);
const BACK = applyRule(moveAedStep, -1);

it.each([
  ['59.9 s at step 1', [openAedGuide, elapseTime(59900)], 'power'],
  ['60 s at step 1', [openAedGuide, elapseTime(60000)], undefined],
  ['60 s with a touch in between', [openAedGuide, elapseTime(30000), registerTouch, elapseTime(30000)], 'power'],
  ['5.4 s of standing clear', [startAnalysis, elapseTime(5400)], 'analyze'],
  ['39.9 s of standing clear', [startAnalysis, elapseTime(39900)], 'shock'],
  ['40 s of standing clear', [startAnalysis, elapseTime(40000)], undefined],
  ['a swipe past the shock step', [startAnalysis, NEXT, NEXT, NEXT], 'shock'],
])('shows the expected step after %s', (_description, steps, expectedStepId) => {
  expect(getAedStep(buildSession(steps))?.id).toBe(expectedStepId);
});

it('says at the pads step to stand clear when the AED says so', () => {
  expect(listCueTexts([elapseTime(20000), openAedGuide, NEXT, NEXT])).toContain('Stand clear when the AED says so.');
});

it('speaks a step that was opened during the opening after the push step', () => {
  expect(listCueTexts([openAedGuide, elapseTime(14200)]).slice(3)).toEqual([
    'Push hard and fast, with the beat.',
    'Switch the AED on, and follow its voice.',
  ]);
});

it('does not interrupt the call line with a step', () => {
  expect(listCueTexts([addCompressions(3), openAedGuide]).at(-1)).toBe('Call for help on speaker. Do as they say.');
});

it.each([
  ['the first analysis', 'Place the pads', [startAnalysis, NEXT, BACK]],
  ['a later analysis', 'Leave the pads on', [startAnalysis, elapseTime(40000), startAnalysis]],
])('goes back from %s to "%s"', (_description, expectedText, steps) => {
  expect(getAedStep(buildSession([steps, BACK])).text).toBe(expectedText);
});

it('says every 10 s from the shock step to push when the AED says so', () => {
  expect(listCueOffsets(/^Push again when/, [startAnalysis, elapseTime(45000)])).toEqual([20000, 30000]);
});

it('says to lift the phone at every stand-clear step in sensor mode', () => {
  expect(listCueOffsets(/^Lift the phone/, [startAnalysis, elapseTime(12000)], { inputMode: 'sensor' })).toEqual([0, 5400, 10000]);
});

it('tells two rescuers to swap at an analysis', () => {
  expect(listCueTexts([startAnalysis], { rescuers: 2 })).toContain('Swap if you can');
});

it('does not tell two rescuers to swap back after pushing while charging', () => {
  const steps = [startAnalysis, pushWhileCharging, elapseTime(8000), startAnalysis];

  expect(listCueOffsets(/^Swap/, steps, { rescuers: 2, viewMode: 'pro' })).toEqual([0]);
});

it.each([
  ['closing the guide at "Stand clear"', [startAnalysis, closeAedGuide], {}, 0],
  ['going back to the pads and forward again', [startAnalysis, NEXT, BACK, BACK, NEXT, NEXT], {}, 1],
  ['two timeouts', [startAnalysis, elapseTime(41000), startAnalysis, elapseTime(41000)], {}, 2],
  ['pushing while charging', [startAnalysis, pushWhileCharging, elapseTime(8000), startAnalysis], { viewMode: 'pro' }, 1],
  [
    'pushing for a whole round after charging',
    [startAnalysis, pushWhileCharging, elapseTime(120000), startAnalysis],
    { viewMode: 'pro' },
    2,
  ],
])('counts the analyses after %s', (_description, steps, options, expectedCount) => {
  expect(buildSession(steps, options).totals.analysisCount).toBe(expectedCount);
});

describe('the analysis reminder', () => {
  it.each([
    ['2 minutes without an AED', [elapseTime(120000)], false],
    ['119.9 s with an AED', [elapseTime(30000), registerAed, elapseTime(119900)], false],
    ['2 minutes with an AED', [elapseTime(30000), registerAed, elapseTime(120000)], true],
    ['2 minutes that include a pause', [registerAed, pauseSession, elapseTime(60000), resumeSession, elapseTime(60000)], false],
    ['an analysis', [registerAed, elapseTime(120000), startAnalysis, elapseTime(40000)], false],
  ])('is due or not after %s', (_description, steps, expected) => {
    expect(isAnalysisDue(buildSession(steps))).toBe(expected);
  });

  it.each([
    [149900, 'Let AED analyse'],
    [150000, 'Push hard and fast'],
    [240000, 'Let AED analyse'],
  ])('leaves, at %i ms, the card with "%s"', (elapsedMs, expectedText) => {
    expect(getCard(buildSession([registerAed, elapseTime(elapsedMs)])).text).toBe(expectedText);
  });

  it('gives way to breaths', () => {
    expect(getCard(buildSession([registerAed, elapseTime(110000), addCompressions(30)])).text).toBe('Give 2 breaths');
  });

  it('says to lift the phone in sensor mode', () => {
    expect(getCard(buildSession([registerAed, elapseTime(120000)], { inputMode: 'sensor' })).detail).toMatch(/^Lift the phone/);
  });
});
