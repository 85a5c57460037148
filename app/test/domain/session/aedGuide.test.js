import { AED_STEP_INDEXES } from '../../../src/config/aedSteps';
import {
  closeAedGuide,
  getAedStep,
  getRestartPromptCount,
  openAedGuide,
  recordShockDecision,
  registerAedGuideTouch,
  showAedStep,
} from '../../../src/domain/session/aedGuide';
import { resumeAfterInterruption } from '../../../src/domain/session/checkpoint';
import { listEvents } from '../../../src/domain/session/eventLog';
import { pauseSession } from '../../../src/domain/session/lifecycle';
import { isStandingClear } from '../../../src/domain/session/phase';
import { isAnalysisDue, isSwapDue, setRescuers } from '../../../src/domain/session/rounds';
import { isAwaitingPlacement } from '../../../src/domain/session/sensor';
import { START_TIME_MS } from '../../support/clock';
import { addCompressions, applyRule, buildSession, elapseTime } from '../../support/liveSession';

const STAND_CLEAR = applyRule(showAedStep, AED_STEP_INDEXES.standClear);
const SHOW_PADS = applyRule(showAedStep, AED_STEP_INDEXES.pads);
const SHOW_SHOCK = applyRule(showAedStep, AED_STEP_INDEXES.shock);
const DELIVER_SHOCK = applyRule(recordShockDecision, { isShockDelivered: true });

it.each([
  ['opening the guide twice', [closeAedGuide, openAedGuide], []],
  ['going back from "stand clear"', [STAND_CLEAR, SHOW_PADS], []],
  ['closing from "stand clear"', [STAND_CLEAR, closeAedGuide], []],
  ['visiting the analysis twice', [SHOW_SHOCK, STAND_CLEAR, SHOW_SHOCK], ['aed_analyse']],
  ['two analyses with CPR between them', [SHOW_SHOCK, SHOW_PADS, elapseTime(120000), SHOW_SHOCK], ['aed_analyse', 'aed_analyse']],
  ['"No shock advised"', [SHOW_SHOCK, applyRule(recordShockDecision, { isShockDelivered: false })], ['aed_analyse']],
  ['a double tap on "Shock delivered"', [SHOW_SHOCK, DELIVER_SHOCK, DELIVER_SHOCK], ['aed_analyse', 'shock']],
  ['compressions while standing clear', [STAND_CLEAR, addCompressions(3)], []],
])('logs the events of %s', (_description, steps, expectedTypes) => {
  const session = buildSession([openAedGuide, ...steps]);

  expect(listEvents(session).map(({ type }) => type)).toEqual(['aed_arrived', ...expectedTypes]);
});

it('does not pass the shock step without a decision', () => {
  expect(getAedStep(buildSession([openAedGuide, applyRule(showAedStep, AED_STEP_INDEXES.resume)])).id).toBe('shock');
});

it('closes its last step after 10 s', () => {
  expect(buildSession([openAedGuide, SHOW_SHOCK, DELIVER_SHOCK, elapseTime(10000)]).aedGuide).toBeNull();
});

it('says to leave the pads on when it is reopened after an analysis', () => {
  expect(getAedStep(buildSession([openAedGuide, SHOW_SHOCK, closeAedGuide, openAedGuide])).text).toBe('Leave the pads on');
});

it('asks for the phone to be put back after an analysis in sensor mode', () => {
  expect(isAwaitingPlacement(buildSession([addCompressions(5), openAedGuide, SHOW_SHOCK, DELIVER_SHOCK], { inputMode: 'sensor' }))).toBe(
    true
  );
});

it.each([
  [10000, true],
  [31000, false],
])('after a force-quit of %i ms, restores standing clear: %s', (gapMs, expected) => {
  expect(isStandingClear(resumeAfterInterruption(buildSession([openAedGuide, STAND_CLEAR]), START_TIME_MS + gapMs))).toBe(expected);
});

it('postpones the restart prompt after a touch', () => {
  const session = buildSession([openAedGuide, STAND_CLEAR, elapseTime(20000), registerAedGuideTouch, elapseTime(29000)]);

  expect(getRestartPromptCount(session)).toBe(0);
});

describe('an analysis', () => {
  it.each([
    ['2 minutes since arrival', [openAedGuide, elapseTime(120000)]],
    ['2 minutes that include a breath break', [openAedGuide, addCompressions(30, 500), elapseTime(105000)]],
    ['2 minutes since the last decision', [openAedGuide, SHOW_SHOCK, DELIVER_SHOCK, elapseTime(120000)]],
  ])('is due after %s', (_description, steps) => {
    expect(isAnalysisDue(buildSession(steps))).toBe(true);
  });

  it.each([
    ['2 minutes without an AED', [elapseTime(120000)]],
    ['2 minutes that began before arrival', [elapseTime(60000), openAedGuide, elapseTime(119900)]],
    ['2 paused minutes', [openAedGuide, pauseSession, elapseTime(120000)]],
    ['2 minutes of standing clear', [openAedGuide, STAND_CLEAR, elapseTime(120000), SHOW_PADS]],
    ['an analysis', [openAedGuide, elapseTime(120000), SHOW_SHOCK, DELIVER_SHOCK]],
  ])('is not due after %s', (_description, steps) => {
    expect(isAnalysisDue(buildSession(steps))).toBe(false);
  });
});

it.each([
  ['two rescuers at 4 minutes', 2, [elapseTime(240000)], true],
  ['two rescuers at 3 minutes', 2, [elapseTime(180000)], false],
  ['one rescuer', 1, [elapseTime(120000)], false],
  ['two rescuers with an AED', 2, [openAedGuide, elapseTime(120000)], false],
  ['a second rescuer who has just arrived', 1, [elapseTime(119000), applyRule(setRescuers, 2), elapseTime(1000)], false],
])('decides whether a swap is due for %s', (_description, rescuers, steps, expected) => {
  expect(isSwapDue(buildSession(steps, { rescuers }))).toBe(expected);
});
