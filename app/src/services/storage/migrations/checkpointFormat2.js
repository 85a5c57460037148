/* A migration describes two fixed formats, so it uses literals and imports no rule that could change. */

const STEP_IDS = ['check', 'call', 'hands', 'push'];
const STEP_DURATION_MS = 4900;
const AED_STEP_IDS = ['power', 'expose', 'pads', 'standClear', 'analyze', 'shock'];
const STAND_CLEAR_STEP_IDS = ['standClear', 'analyze', 'shock'];

// prettier-ignore
const UNCHANGED_FIELDS = [
  'id', 'startedAt', 'ageGroup', 'rescuers', 'isPractice', 'viewMode', 'status', 'note', 'offsetMs', 'activeMs', 'pauseMs',
  'beatOriginMs', 'nextBeatIndex', 'rateWindow', 'sensor', 'hasAed', 'roundMs',
];

const derivePhase = (state, stepId, aedStepId) => {
  if (STAND_CLEAR_STEP_IDS.includes(aedStepId)) return 'analysis';
  if (state.breathBreak !== null) return 'breaths';
  return stepId === 'push' ? 'compressions' : 'opening';
};

/** Format 1 counted the beats of "Count for me" as compressions. They become paced beats, with their share of the cycles. */
const migrateTotals = ({ totals, countsByMode }) => {
  const { handsOnMs, longestPauseMs, firstCompressionMs, firstShockMs, ...keptTotals } = totals;
  const pacedBeatCount = countsByMode.metronome;
  const pacedCycleCount = pacedBeatCount === 0 ? 0 : Math.round((totals.cycleCount * pacedBeatCount) / totals.compressionCount);
  return {
    ...keptTotals,
    compressionCount: totals.compressionCount - pacedBeatCount,
    cycleCount: totals.cycleCount - pacedCycleCount,
    pacedBeatCount,
    pacedCycleCount,
  };
};

const migrateState = (state) => {
  const isCountingBeats = state.inputMode === 'metronome';
  const stepId = STEP_IDS[Math.floor(state.narrationMs / STEP_DURATION_MS)] ?? 'push';
  const aedStepId = AED_STEP_IDS[state.aedGuide?.stepIndex];
  const phase = derivePhase(state, stepId, aedStepId);
  const { tap, sensor } = state.countsByMode;

  return {
    ...Object.fromEntries(UNCHANGED_FIELDS.map((field) => [field, state[field]])),
    phase,
    phaseMs: state.breathBreak?.elapsedMs ?? 0,
    stepId: phase === 'opening' ? stepId : 'push',
    ventilationMode: state.isHandsOnly ? 'handsOnly' : 'cycles',
    inputMode: isCountingBeats ? 'tap' : state.inputMode,
    sound: { isVoiceOn: !state.isMuted, isBeatOn: !state.isMuted },
    lastActivity: { offsetMs: state.offsetMs, activeMs: state.activeMs },
    cycleCompressions: isCountingBeats ? 0 : state.cycleCompressions,
    hasMeasuredRun: state.totals.ratedCount >= 2,
    pacing: isCountingBeats || tap + sensor === 0 ? { count: state.cycleCompressions } : null,
    breathBreak: { isPaced: isCountingBeats },
    aedGuide: aedStepId ? { stepId: aedStepId, idleMs: state.aedGuide.idleMs, isReopened: state.aedGuide.isReopened } : null,
    isAnalysisOpen: phase === 'analysis' && state.aedGuide.isAnalysisLogged,
    countsByMode: { tap, sensor },
    totals: migrateTotals(state),
  };
};

export const migrateCheckpointToFormat2 = (checkpoint) => ({ ...checkpoint, state: migrateState(checkpoint.state) });
