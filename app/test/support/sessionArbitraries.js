import * as fc from 'fast-check';
import { registerCallPress, registerTouch } from '../../src/domain/session/activity';
import { closeAedGuide, moveAedStep, openAedGuide, pushWhileCharging, registerAed, startAnalysis } from '../../src/domain/session/aedGuide';
import { confirmBreaths } from '../../src/domain/session/breaths';
import {
  recordCirculation,
  recordMissedShock,
  recordNoShock,
  recordRearrest,
  recordShock,
  undoDecision,
} from '../../src/domain/session/decisions';
import { recordSensorCompressions, recordTap, setInputMode } from '../../src/domain/session/input';
import { setAgeGroup, setRatio, setViewMode } from '../../src/domain/session/options';
import { pauseSession, resumeSession } from '../../src/domain/session/pause';
import { setSensorStatus } from '../../src/domain/session/sensor';
import { toggleMute } from '../../src/domain/session/sound';
import { moveStep, setInBackground } from '../../src/domain/session/steps';
import { advanceSession, alignBeat } from '../../src/domain/session/time';
import { buildSession } from './liveSession';

/* An action is `{ rule, argument }`. Each arbitrary below generates an array of actions. */

const advanceBy = (session, durationMs) => advanceSession(session, session.offsetMs + durationMs);
const undoLastDecision = (session) => undoDecision(session, session.decisions.at(-1) ?? {});

// prettier-ignore
const RULES_WITHOUT_ARGUMENT = [
  closeAedGuide, confirmBreaths, openAedGuide, pauseSession, pushWhileCharging, recordCirculation, recordMissedShock, recordNoShock,
  recordRearrest, recordRearrest, recordShock, recordTap, registerAed, registerCallPress, registerTouch, resumeSession, resumeSession,
  startAnalysis, toggleMute, undoLastDecision,
];

const createRuleArbitrary = (rule, argumentArbitrary) => argumentArbitrary.map((argument) => [{ rule, argument }]);

const directionArbitrary = fc.constantFrom(1, -1);

const pressArbitrary = fc.constantFrom(...RULES_WITHOUT_ARGUMENT).map((rule) => [{ rule }]);

const waitArbitrary = fc.nat(60).map((tickCount) => Array(tickCount).fill({ rule: advanceBy, argument: 450 }));

const tapRunArbitrary = fc
  .tuple(fc.nat(40), fc.nat(2500))
  .map(([tapCount, intervalMs]) => Array(tapCount).fill([{ rule: advanceBy, argument: intervalMs }, { rule: recordTap }]));

const otherActionArbitrary = fc.oneof(
  createRuleArbitrary(advanceBy, fc.nat(200000)),
  createRuleArbitrary(alignBeat, fc.nat(18000)),
  createRuleArbitrary(moveAedStep, directionArbitrary),
  createRuleArbitrary(moveStep, directionArbitrary),
  createRuleArbitrary(recordSensorCompressions, fc.constantFrom([0], [1635, 1090, 545, 0])),
  createRuleArbitrary(setAgeGroup, fc.constantFrom('adult', 'child', 'infant')),
  createRuleArbitrary(setInBackground, fc.boolean()),
  createRuleArbitrary(setInputMode, fc.constantFrom('tap', 'sensor')),
  createRuleArbitrary(setRatio, fc.record({ rescuers: fc.constantFrom(1, 2) })),
  createRuleArbitrary(setRatio, fc.record({ ventilationMode: fc.constantFrom('cycles', 'handsOnly', 'advancedAirway') })),
  createRuleArbitrary(setSensorStatus, fc.constantFrom('ok', 'slow', 'missing', 'stopped')),
  createRuleArbitrary(setViewMode, fc.constantFrom('guided', 'pro'))
);

const actionsArbitrary = fc.array(fc.oneof(pressArbitrary, waitArbitrary, tapRunArbitrary, otherActionArbitrary), {
  maxLength: 50,
  size: 'max',
});

const optionsArbitrary = fc.record({
  ageGroup: fc.constantFrom('adult', 'child', 'infant'),
  rescuers: fc.constantFrom(1, 2),
  guideline: fc.constantFrom('aha', 'erc'),
  viewMode: fc.constantFrom('guided', 'pro'),
});

const runActions = ([options, actions]) => {
  let session = buildSession([], options);
  const transitions = actions.flat(2).map(({ rule, argument }) => {
    const before = session;
    session = rule(session, argument);
    return { rule, before, after: session };
  });
  const describeRun = () => JSON.stringify([options, actions.flat(2).map(({ rule, argument }) => [rule.name, argument])]);
  return { transitions, session, [fc.toStringMethod]: describeRun };
};

/** Generates the final `session` of a random emergency, and its `transitions`, each `{ rule, before, after }`. */
export const runArbitrary = fc.tuple(optionsArbitrary, actionsArbitrary).map(runActions);
