/* Options of `generateSession` for each kind of user. The demo account and the screenshots add their own dates. */
import { requireAppModule } from '../requireAppModule.js';
import {
  analyzeRhythm,
  elapseTime,
  performCompressions,
  performCycles,
  recordCirculation,
  recordNoShock,
  recordShock,
  registerAed,
  setUpAed,
  setVentilationMode,
} from './sessionSteps.js';

const { AGE_GROUPS, DRILLS, INPUT_MODES, VENTILATION_MODES, VIEW_MODES } = requireAppModule('config/sessionModel');

const MS_PER_DAY = 86_400_000;
const PRACTICE_INTERVAL_DAYS = 3;

/** More cycles than fit in a timed drill, which ends by itself. */
const DRILL_CYCLE_COUNT = 7;

/** A lone bystander who follows the beat, and touches the phone only for the AED. */
export const PACED_EMERGENCY = {
  steps: [elapseTime(310_000), setUpAed, analyzeRhythm(16_000, recordShock), elapseTime(246_000)],
  note: 'Collapsed at the bus stop. A neighbour fetched the AED.',
};

export const MEASURED_EMERGENCY = {
  inputMode: INPUT_MODES.sensor,
  cycleCount: 17,
  ratePerMinute: 114,
  shockAfterCycle: 8,
  pauseAfterCycle: 13,
  note: 'Leisure centre. Staff brought the AED. Handed over to the ambulance crew.',
};

export const TEAM_EMERGENCY = {
  rescuers: 2,
  viewMode: VIEW_MODES.pro,
  steps: [
    performCycles(2, 116),
    registerAed,
    performCycles(1, 116),
    analyzeRhythm(7000, recordShock),
    performCycles(6, 112),
    analyzeRhythm(12_000, recordShock),
    setVentilationMode(VENTILATION_MODES.advancedAirway),
    performCompressions(220, 110),
    analyzeRhythm(6000, recordNoShock),
    performCompressions(210, 105),
    analyzeRhythm(8000, recordCirculation),
    elapseTime(90_000),
  ],
  note: 'Ward 4. Pulse back at the fourth rhythm check.',
};

/** A learner who starts too fast and settles on the target rate. */
const PRACTICES = [
  { ratePerMinute: 125, note: 'First try on the manikin. Too fast.' },
  { ratePerMinute: 122 },
  { ratePerMinute: 123, ageGroup: AGE_GROUPS.child },
  { ratePerMinute: 119 },
  { ratePerMinute: 120, inputMode: INPUT_MODES.sensor },
  { ratePerMinute: 117 },
  { ratePerMinute: 115, drill: DRILLS.holdPace },
  { ratePerMinute: 116, ageGroup: AGE_GROUPS.child },
  { ratePerMinute: 105, ageGroup: AGE_GROUPS.infant, drill: DRILLS.free },
  { ratePerMinute: 106, drill: DRILLS.holdPace },
];

/** Returns a month of improving practices, oldest first. The last one starts at the ISO time `lastStartedAt`. */
export const listPractices = (lastStartedAt) =>
  PRACTICES.map((practice, index) => {
    const ageDays = (PRACTICES.length - 1 - index) * PRACTICE_INTERVAL_DAYS;
    const startedAt = new Date(Date.parse(lastStartedAt) - ageDays * MS_PER_DAY).toISOString();
    return { startedAt, isPractice: true, drill: DRILLS.twoMinutes, cycleCount: DRILL_CYCLE_COUNT, ...practice };
  });
